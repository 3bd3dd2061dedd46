import { SPACING } from '@fuel-card/client/design-tokens';
import type { Order } from '@fuel-card/server/features/shop/contract';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Row } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { StatusLabel } from '../../ui/status-label.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { formatOrderLine, ORDER_APPEARANCES } from './order-appearance.ts';
import { useOrders } from './order-queries.ts';
import { useOrderStrings } from './order-strings.ts';
import { useStrings } from './strings.ts';

function OrderRow({ order }: { order: Order }): ReactElement {
  const t = useOrderStrings();
  const { formatUv, formatDate } = useFormatters();
  return (
    <Touchable onPress={() => router.navigate(`/orders/${order.id}`)} style={styles.row}>
      <StatusLabel {...ORDER_APPEARANCES[order.status]} label={t(order.status)} />
      <Row gap="md" justify="space-between" align="flex-start">
        <Text variant="label" numberOfLines={2}>
          {order.items.map(formatOrderLine).join(' · ')}
        </Text>
        <Text variant="label" style={styles.total}>
          {formatUv(order.totalUv)}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {`${formatDate(order.createdAt, 'date')} · ${order.pickupStationName}`}
      </Text>
    </Touchable>
  );
}

export function OrdersScreen(): ReactElement {
  const t = useOrderStrings();
  const tShop = useStrings();
  const orders = useOrders();
  const emptyState = (
    <MessageState
      icon={Package}
      title={t('noOrders')}
      message={t('noOrdersAdvice')}
      action={{ label: tShop('browse'), onPress: () => router.dismissTo('/shop') }}
    />
  );
  return (
    <Screen title={tShop('orders')} isScrollable={false}>
      <PagedList
        {...orders}
        banner={<StaleDataBanner query={orders.query} />}
        emptyState={emptyState}
        renderItem={({ item }) => <OrderRow order={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  total: { flexShrink: 0 },
});
