import type { Order } from '@fuel-card/server/features/shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { DashedRule, DetailRows } from '../../ui/detail-rows.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { Column, Panel } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TONE_COLORS } from '../../ui/theme.ts';
import { useTransactionStrings } from '../../wallet/transaction-strings.ts';
import { formatOrderLine, ORDER_APPEARANCES } from './order-appearance.ts';
import { useOrderStrings } from './order-strings.ts';
import { useStrings } from './strings.ts';

function PickupCode({ code, isReady }: { code: string; isReady: boolean }): ReactElement {
  const t = useOrderStrings();
  return (
    <Column align="center" accessible>
      <Text variant="caption" isStrong>
        {t('pickupCode')}
      </Text>
      <Text variant="display" testID="pickup-code" style={styles.code}>
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {t(isReady ? 'readyAdvice' : 'placedAdvice')}
      </Text>
    </Column>
  );
}

export function OrderTicket({ order }: { order: Order }): ReactElement {
  const t = useOrderStrings();
  const tShop = useStrings();
  const tTransaction = useTransactionStrings();
  const { formatUv, formatDate } = useFormatters();
  const { status, pickupCode, closedAt } = order;
  const { icon, tone } = ORDER_APPEARANCES[status];
  const lineDetails = order.items.map((line) => ({
    label: formatOrderLine(line),
    value: formatUv(line.qty * line.priceUv),
  }));

  return (
    <Panel gap="lg" testID="order">
      <Column gap="xs" align="center">
        <IconBadge icon={icon} tone={tone} size={56} />
        <Text variant="heading" role="heading" align="center" color={TONE_COLORS[tone].foreground}>
          {t(status)}
        </Text>
        <Text color="textMuted" align="center">
          {order.pickupStationName}
        </Text>
      </Column>
      {pickupCode !== undefined && <PickupCode code={pickupCode} isReady={status === 'ready'} />}
      <DashedRule />
      <DetailRows
        details={[...lineDetails, { label: tShop('total'), value: formatUv(order.totalUv) }]}
      />
      <DashedRule />
      <DetailRows
        details={[
          { label: t('placedAt'), value: formatDate(order.createdAt, 'date') },
          {
            label: t(status === 'collected' ? 'collectedAt' : 'cancelledAt'),
            value: closedAt && formatDate(closedAt, 'date'),
          },
          { label: tTransaction('receiptNumber'), value: order.receiptNumber },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
