import { isRefusal } from '@fuel-card/domain/refusal';
import type { Recipient } from '@fuel-card/server/features/transfers/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useHolder } from '../../platform/holder.ts';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { useStrings } from './strings.ts';

interface RecipientLookup {
  recipient: Recipient | undefined;
  isLoading: boolean;
  errorMessage: string | undefined;
  /** Waits for the look-up, or repeats a failed one. Resolves with undefined if it fails. */
  resolveRecipient: () => Promise<Recipient | undefined>;
}

/** Looks `phone` up as soon as it is a complete number, in E.164. */
export function useRecipient(phone: string | undefined): RecipientLookup {
  const t = useStrings();
  const { api } = useHolder();
  const { describeError } = useErrorMessages(({ fields }) =>
    fields?.phone === 'own_number' ? t('ownNumber') : undefined,
  );
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['recipient', phone],
    queryFn: phone ? () => api.request('POST /recipients/lookup', { body: { phone } }) : skipToken,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  // A failed refetch keeps the earlier data, although the account may have been deleted since.
  const recipient = isRefusal(error, 'unknown_recipient') ? undefined : data;

  async function resolveRecipient(): Promise<Recipient | undefined> {
    if (recipient) return recipient;
    const result = await refetch({ cancelRefetch: false });
    return result.isSuccess ? result.data : undefined;
  }

  const errorMessage = error && !recipient ? describeError(error) : undefined;
  return { recipient, isLoading, errorMessage, resolveRecipient };
}
