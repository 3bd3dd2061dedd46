import type { Refusal } from '@fuel-card/domain/refusal';
import type { RefundRequest } from '@fuel-card/server/features/settings/contract';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { ConfirmSequence } from '../../wallet/confirm-sequence.tsx';
import { useStrings } from './strings.ts';

const CONFLICT_REASONS = ['refund_approved', 'refund_paid', 'refund_cancelled'] as const;

export function RefundCancellation({
  refund,
  onClose,
}: {
  refund: RefundRequest;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const { formatUv } = useFormatters();
  const { operations } = useHolder();

  function describeRefusal(refusal: Refusal): string | undefined {
    const reason = CONFLICT_REASONS.find((known) => known === refusal.reason);
    return reason && t(reason);
  }

  return (
    <ConfirmSequence
      title={t('cancelRefundTitle')}
      message={t('cancelRefundAdvice', { amount: formatUv(refund.amountUv) })}
      confirmLabel={t('confirmCancelRefund')}
      submit={(options) =>
        operations.submit('POST /refunds/:id/cancel', { params: { id: refund.id } }, options)
      }
      describeRefusal={describeRefusal}
      onClose={onClose}
    />
  );
}
