import type { PaymentToken, PaymentTokenState } from '@fuel-card/server/features/fuel/contract';
import { useHolder } from '../../platform/holder.ts';
import { LONG_POLL_SECONDS, useLongPoll } from '../../platform/use-long-poll.ts';

function isFinal({ status, request }: PaymentTokenState): boolean {
  return request ? request.status !== 'pending' : status !== 'active';
}

/** Follows the token until it lapses, or until the request that used it is closed. */
export function useTokenState({ id, expiresInSeconds }: PaymentToken): PaymentTokenState {
  const { api } = useHolder();
  const { data } = useLongPoll<PaymentTokenState>({
    queryKey: ['payment-token', id],
    isFinal,
    waitForState: (known, signal) =>
      api.request('GET /payment-tokens/:id', {
        params: { id },
        query: { wait: LONG_POLL_SECONDS, knownStatus: known?.request ? 'pending' : 'active' },
        signal,
      }),
  });
  return data ?? { status: 'active', expiresInSeconds };
}
