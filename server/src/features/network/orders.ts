import { getReceiptNumber } from '@fuel-card/domain/transaction';
import { supportAccess } from '../../access/staff-access.ts';
import { logStaffAction } from '../../access/staff-log.ts';
import type { Page } from '../../http/page.ts';
import { readPage } from '../../http/read-page.ts';
import { uuidSchema } from '../../http/schemas.ts';
import { extendOperation } from '../../operations/extend-operation.ts';
import { appendWrites } from '../../operations/operation.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { ordersTable } from '../../tables/orders.ts';
import type { ApprovalKind } from '../../wallet/approvals/approval-kind.ts';
import { cancelOrder } from '../../wallet/cancel-order.ts';
import { markOrderReady } from '../../wallet/mark-order-ready.ts';
import { getRequestedRow } from '../../wallet/requested-row.ts';
import type { Order, OrderQuery } from './contract.ts';

/** Folds each station's name once. `searchFields` would fold it again for every order. */
const WORD_MATCH_SQL = `(
  strpos(orders.id::text, lower(:word)) > 0 or pickup_station_id in (
    select id from stations where strpos(fold_search_text(name), fold_search_text(:word)) > 0
  )
)`;

/** Names no holder: looking at one is a support action, which the log records. */
export async function listOrders(
  database: Database,
  { status, q, ...pageQuery }: OrderQuery,
): Promise<Page<Order>> {
  const orders = database('orders')
    .join('stations', 'stations.id', 'orders.pickupStationId')
    .select('orders.id', 'sequence', 'items', 'totalUv', 'status', 'orders.createdAt')
    .select('stations.name as stationName');
  // A receipt number is the end of the id, in groups that dashes separate.
  for (const word of q?.split(/[ -]/) ?? []) orders.whereRaw(WORD_MATCH_SQL, { word });
  const page = await readPage<Omit<Order, 'receiptNumber'>>(database, orders, pageQuery, {
    filters: { status },
  });
  const items = page.items.map((order) => ({
    ...order,
    receiptNumber: getReceiptNumber(order.id),
  }));
  return { ...page, items };
}

export async function markOrderReadyAsStaff(
  staffId: string,
  orderId: string,
  { loader, runner }: Services,
): Promise<void> {
  const order = await getRequestedRow(loader, ordersTable, orderId);
  const action = { staffId, action: 'order_prepared', subjectId: orderId, cardId: order.cardId };
  const operation = extendOperation(markOrderReady(order), {
    rows: {},
    decide(_, decideReadiness, now) {
      const decision = decideReadiness();
      const hasChanges = decision.writes.length > 0;
      return hasChanges ? appendWrites(decision, [logStaffAction(action, now)]) : decision;
    },
  });
  await runner.run(operation);
}

/** A cancellation refunds the holder, so it takes a second person. */
export const orderCancellationKind: ApprovalKind<'order-cancellation'> = {
  name: 'order-cancellation',
  summary: 'cancel and refund a shop order',
  requesterAccess: supportAccess,
  detailSchemas: { orderId: uuidSchema.required() },
  async createOperation({ orderId }, _, { loader }) {
    const order = await getRequestedRow(loader, ordersTable, orderId);
    return extendOperation(cancelOrder(order), {
      rows: {},
      decide(_, decideCancellation) {
        const decision = decideCancellation();
        if (decision.outcome === 'refused') return decision;
        const { cardId, amountUv } = decision.result;
        const subjectName = getReceiptNumber(orderId);
        return { ...decision, result: { subjectId: orderId, subjectName, cardId, amountUv } };
      },
    });
  },
};
