import type { RefundRequest } from '@fuel-card/server/features/settings/contract';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Button } from '../../ui/button.tsx';
import { Column, Panel, Section } from '../../ui/layout.tsx';
import { StatusLabel, type StatusAppearance } from '../../ui/status-label.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

const REFUND_APPEARANCES: Record<RefundRequest['status'], StatusAppearance> = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: Send, tone: 'success' },
  paid: { icon: Check, tone: 'success' },
  cancelled: { icon: X, tone: 'neutral' },
};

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
