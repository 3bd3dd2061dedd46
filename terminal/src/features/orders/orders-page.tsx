import type { OrderSummary } from '@fuel-card/server/features/shop/contract';
import { useMutation } from '@tanstack/react-query';
import { Package } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Badge, ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { NextPageButton } from '../../ui/list.tsx';
import { Page } from '../../ui/page.tsx';
import { MessageState, QueryPlaceholder } from '../../ui/states.tsx';
import { HandOverDialog } from './hand-over-dialog.tsx';
import { OrderLines } from './order-lines.tsx';
import { useStrings } from './strings.ts';
import { refreshOrders, useOrders } from './use-orders.ts';

function OrderCard({
  order,
  onHandOver,
}: {
  order: OrderSummary;
  onHandOver: () => void;
}): ReactElement {
  const t = useStrings();
  const { formatUv, formatDate } = useFormatters();
  const readiness = useMutation({
    mutationFn: () => api.request('POST /terminal/orders/:id/ready', { params: { id: order.id } }),
    onSettled: refreshOrders,
  });
  const isReady = order.status === 'ready' || readiness.isSuccess;

  return (
    <article className="panel stack">
      <div>
        <Badge tone={isReady ? 'success' : 'warning'}>{t(isReady ? 'ready' : 'placed')}</Badge>
      </div>
      <div>
        <h2>{order.receiptNumber}</h2>
        <p className="caption">
          {formatDate(order.createdAt, 'dayAndTime')} ·{' '}
          {t('alreadyPaid', { amount: formatUv(order.totalUv) })}
        </p>
      </div>
      <OrderLines lines={order.items} />
      <ErrorBanner error={readiness.error} />
      <div className="button-row">
        <Button variant={isReady ? 'primary' : 'secondary'} onClick={onHandOver}>
          {t('handOver')}
        </Button>
        {!isReady && (
          <Button isBusy={readiness.isPending} onClick={() => readiness.mutate()}>
            {t('markReady')}
          </Button>
        )}
      </div>
    </article>
  );
}

export function OrdersPage(): ReactElement {
  const t = useStrings();
  const orders = useOrders();
  // Kept apart from the list, which drops an order once it is collected.
  const [selectedOrder, setSelectedOrder] = useState<OrderSummary>();

  return (
    <Page title={t('title')}>
      {!orders.data && <QueryPlaceholder query={orders} />}
      {orders.data?.length === 0 && (
        <MessageState icon={Package} title={t('noOrders')} advice={t('noOrdersAdvice')} />
      )}
      {orders.data?.map((order) => (
        <OrderCard key={order.id} order={order} onHandOver={() => setSelectedOrder(order)} />
      ))}
      <NextPageButton list={orders} />
      {selectedOrder && (
        <HandOverDialog order={selectedOrder} onClose={() => setSelectedOrder(undefined)} />
      )}
    </Page>
  );
}
