import type { PaymentToken, PaymentTokenState } from '@fuel-card/server/features/fuel/contract';
import { useHolder } from '../../platform/holder.ts';
import { LONG_POLL_SECONDS, useLongPoll } from '../../platform/use-long-poll.ts';

const OPEN_STATUSES = ['active', 'pending', 'authorized'] as const;

function findOpenStatus({
  status,
  request,
}: PaymentTokenState): (typeof OPEN_STATUSES)[number] | undefined {
  return OPEN_STATUSES.find((openStatus) => openStatus === (request?.status ?? status));
}

/** Follows the token until it lapses, or until the request that used it is closed. */
export function useTokenState({ id, expiresInSeconds }: PaymentToken): PaymentTokenState {
  const { api } = useHolder();
  const { data } = useLongPoll<PaymentTokenState>({
    queryKey: ['payment-token', id],
    isFinal: (state) => findOpenStatus(state) === undefined,
    waitForState: (known, signal) =>
      api.request('GET /payment-tokens/:id', {
        params: { id },
        query: { wait: LONG_POLL_SECONDS, knownStatus: known && findOpenStatus(known) },
        signal,
      }),
  });
  return data ?? { status: 'active', expiresInSeconds };
}
