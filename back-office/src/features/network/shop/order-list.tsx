import { isOrderOpen } from '@fuel-card/domain/shop';
import type { Order } from '@fuel-card/server/features/network/contract';
import { PackageCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../../platform/api.ts';
import { useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { ApprovalDialog } from '../../../ui/approval/approval-dialog.tsx';
import { Amount, CellNote, Instant } from '../../../ui/fields.tsx';
import { SearchFilter, SelectFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { orderStrings } from './strings.ts';

const STATUS_BADGES = {
  placed: { tone: 'warning' },
  ready: { tone: 'success', icon: PackageCheck },
  collected: { tone: 'success' },
  cancelled: { tone: 'neutral' },
} as const;

const Column = ListColumn<Order>;

function renderItems({ items }: Order): ReactElement[] {
  return items.map(({ itemId, qty, name }) => (
    <div key={itemId}>
      {qty} × {name}
    </div>
  ));
}

function OrderActions({ order }: { order: Order }): ReactElement {
  const strings = useStrings(orderStrings);
  const params = { id: order.id };
  return (
    <>
      {order.status === 'placed' && (
        <ActionDialog
          label={strings.markReady}
          subject={order.receiptNumber}
          description={strings.markReadyEffect}
          variant="text"
          size="small"
          onSubmit={() => api.request('POST /staff/orders/:id/ready', { params })}
        />
      )}
      {isOrderOpen(order.status) && (
        <ApprovalDialog
          label={strings.refund}
          subject={order.receiptNumber}
          description={strings.refundEffect}
          variant="text"
          size="small"
          color="error"
          onRequest={(justification) =>
            api.request('POST /staff/approvals/order-cancellation', {
              body: { ...justification, details: { orderId: order.id } },
            })
          }
        />
      )}
    </>
  );
}

export function OrderList(): ReactElement {
  const strings = useStrings(orderStrings);
  const labels = useStrings(labelStrings);
  return (
    <ListPage
      title={strings.title}
      description={strings.description}
      emptyText={strings.empty}
      sort={{ field: 'sequence', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label={strings.search} />
          <SelectFilter source="status" label={labels.status} options={strings.statuses} />
        </>
      }
    >
      <Column
        source="sequence"
        label={strings.order}
        sx={{ whiteSpace: 'nowrap' }}
        render={({ receiptNumber, createdAt }) => (
          <>
            <strong>{receiptNumber}</strong>
            <CellNote>
              <Instant instant={createdAt} />
            </CellNote>
          </>
        )}
      />
      <Column label={strings.items} render={renderItems} sx={{ minWidth: 180 }} />
      <Column label={strings.station} render={({ stationName }) => stationName} />
      <Column
        label={strings.total}
        align="right"
        render={({ totalUv }) => <Amount amountUv={totalUv} />}
      />
      <Column
        label={labels.status}
        render={({ status }) => (
          <StatusBadge {...STATUS_BADGES[status]} label={strings.statuses[status]} />
        )}
      />
      <Column
        label={labels.actions}
        align="right"
        render={(order) => <OrderActions order={order} />}
      />
    </ListPage>
  );
}
