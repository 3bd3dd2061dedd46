import { isRefusal, type Refusal } from '@fuel-card/domain/refusal';
import { isOrderOpen } from '@fuel-card/domain/shop';
import type { Order } from '@fuel-card/server/features/shop/contract';
import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Button } from '../../ui/button.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { ConfirmSequence } from '../../wallet/confirm-sequence.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { useOrder } from './order-queries.ts';
import { useOrderStrings } from './order-strings.ts';
import { OrderTicket } from './order-ticket.tsx';

function OrderCancellation({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const t = useOrderStrings();
  const { formatUv } = useFormatters();
  const { operations } = useHolder();

  function describeRefusal({ reason }: Refusal): string | undefined {
    return reason === 'order_collected' || reason === 'order_cancelled' ? t(reason) : undefined;
  }

  return (
    <ConfirmSequence
      title={t('cancelTitle')}
      message={t('cancelAdvice', { amount: formatUv(order.totalUv) })}
      confirmLabel={t('confirmCancel')}
      submit={(options) =>
        operations.submit('POST /orders/:id/cancel', { params: { id: order.id } }, options)
      }
      describeRefusal={describeRefusal}
      onClose={onClose}
    />
  );
}

export function OrderScreen(): ReactElement {
  const t = useOrderStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const [isCancelling, setIsCancelling] = useState(false);
  const order = query.data;

  if (!order) {
    return (
      <Screen title={t('order')}>
        {isRefusal(query.error, 'not_found') ? (
          <MessageState icon={SearchX} title={t('notFound')} />
        ) : (
          <QueryState query={query} />
        )}
      </Screen>
    );
  }

  return (
    <>
      <Screen title={t('order')} onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <OrderTicket order={order} />
        {isOrderOpen(order.status) && (
          <>
            <ListRow
              leading={<IconBadge icon={MapPin} />}
              title={order.pickupStationName}
              subtitle={order.pickupStationCity}
              onPress={() => router.navigate(`/stations/${order.pickupStationId}`)}
            />
            <Button variant="secondary" label={t('cancel')} onPress={() => setIsCancelling(true)} />
          </>
        )}
      </Screen>
      {isCancelling && <OrderCancellation order={order} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
