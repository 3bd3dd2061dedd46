import type { Refusal } from '@fuel-card/domain/refusal';
import type { RefundRequest } from '@fuel-card/server/features/settings/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Panel, Section } from '../../ui/layout.tsx';
import { StatusLabel, type StatusAppearance } from '../../ui/status-label.tsx';
import { Text } from '../../ui/text.tsx';
import { ConfirmSequence } from '../../wallet/confirm-sequence.tsx';
import { useStrings } from './strings.ts';

const REFUND_APPEARANCES: Record<RefundRequest['status'], StatusAppearance> = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: Send, tone: 'success' },
  paid: { icon: Check, tone: 'success' },
  cancelled: { icon: X, tone: 'neutral' },
};

const CONFLICT_REASONS = ['refund_approved', 'refund_paid', 'refund_cancelled'] as const;

interface RefundListProps {
  refunds: RefundRequest[];
  onCancel: (refund: RefundRequest) => void;
}

export function RefundList({ refunds, onCancel }: RefundListProps): ReactElement | null {
  const t = useStrings();
  const { formatUv, formatDate } = useFormatters();
  if (refunds.length === 0) return null;
  return (
    <Section title={t('refundRequests')}>
      <Column gap="sm">
        {refunds.map((refund) => (
          <Panel key={refund.id}>
            <Column gap="xs" accessible>
              <StatusLabel {...REFUND_APPEARANCES[refund.status]} label={t(refund.status)} />
              <Text variant="title">{formatUv(refund.amountUv)}</Text>
              <Text variant="caption" color="textMuted">
                {t('requestedOn', { date: formatDate(refund.createdAt, 'date') })}
              </Text>
            </Column>
            {refund.status === 'pending' && (
              <Button
                variant="secondary"
                label={t('cancelRefund')}
                onPress={() => onCancel(refund)}
              />
            )}
          </Panel>
        ))}
      </Column>
    </Section>
  );
}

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
