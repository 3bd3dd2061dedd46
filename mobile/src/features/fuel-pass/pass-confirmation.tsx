import { MAX_OPEN_PASSES, PASS_LIFETIME_DAYS } from '@fuel-card/domain/pass';
import type { Refusal } from '@fuel-card/domain/refusal';
import type { OperationOutcome } from '@fuel-card/client/operation-client';
import type { CreatedPass } from '@fuel-card/server/features/fuel-pass/contract';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useServices } from '../../platform/services.tsx';
import { Banner } from '../../ui/banner.tsx';
import { DebitSequence } from '../../wallet/debit-sequence.tsx';
import { useFormatPhone } from '../../wallet/use-format-phone.ts';
import type { SubmitOptions } from '../../wallet/use-operation.ts';
import { addKeptPass } from './kept-passes.ts';
import { cachePass, PASSES_QUERY_KEY } from './pass-queries.ts';
import { useStrings } from './strings.ts';

export interface PassDraft {
  amountUv: number;
  /** Absent for a pass that the holder keeps. */
  phone?: string;
}

interface PassConfirmationProps {
  draft: PassDraft;
  onClose: () => void;
}

export function PassConfirmation({ draft, onClose }: PassConfirmationProps): ReactElement {
  const t = useStrings();
  const formatPhone = useFormatPhone();
  const holder = useHolder();
  const { analytics } = useServices();
  const [createdPassId, setCreatedPassId] = useState<string>();
  const { phone } = draft;

  // An effect, so that a holder who left during "Checking…" is not taken from another screen.
  useEffect(() => {
    if (createdPassId) router.replace(`/passes/${createdPassId}`);
  }, [createdPassId]);

  async function createPass(
    pin: string,
    options: SubmitOptions,
  ): Promise<OperationOutcome<CreatedPass>> {
    const { operations, queryClient } = holder;
    const outcome = await operations.submit('POST /passes', { body: { ...draft, pin } }, options);
    if (outcome.outcome !== 'done') return outcome;
    // A list that was read before the pass existed must not remove it from the keychain.
    await queryClient.cancelQueries({ queryKey: PASSES_QUERY_KEY });
    await addKeptPass(outcome.result, holder).catch((error: unknown) =>
      analytics.trackError('storage_failed', error),
    );
    const smsStatus = phone ? 'pending' : undefined;
    cachePass(queryClient, { ...outcome.result, status: 'open', recipientPhone: phone, smsStatus });
    return outcome;
  }

  function describeRefusal({ reason }: Refusal): string | undefined {
    if (reason === 'open_passes') return t('tooManyOpen', { limit: MAX_OPEN_PASSES });
    return reason === 'phone_missing' ? t('phoneMissing') : undefined;
  }

  return (
    <DebitSequence
      title={t('confirmTitle')}
      amountUv={draft.amountUv}
      details={[
        { label: t('bearer'), value: phone ? formatPhone(phone) : t('me') },
        { label: t('validity'), value: t('dayCount', { days: PASS_LIFETIME_DAYS }) },
      ]}
      submit={createPass}
      describeRefusal={describeRefusal}
      onDone={({ id }) => setCreatedPassId(id)}
      onClose={onClose}
    >
      <Banner tone="warning" message={t('bearerWarning')} />
    </DebitSequence>
  );
}
