import { RefusalError } from '@fuel-card/domain/refusal';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import { logStaffAction } from '../../access/staff-log.ts';
import type { Page } from '../../http/page.ts';
import { readPage } from '../../http/read-page.ts';
import { appendWrites } from '../../operations/operation.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { ordersTable } from '../../tables/orders.ts';
import { markOrderReady } from '../../wallet/mark-order-ready.ts';
import type { Order, OrderQuery } from './contract.ts';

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
  const query = { ...pageQuery, q: q?.replaceAll('-', ' ') };
  const page = await readPage<Omit<Order, 'receiptNumber'>>(database, orders, query, {
    searchFields: ['id', 'stationName'],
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
  const order = await loader.findRow(ordersTable.byId, orderId);
  if (!order) throw new RefusalError({ code: 'not_found' });
  const action = { staffId, action: 'order_prepared', subjectId: orderId, cardId: order.cardId };
  const operation = markOrderReady(order);
  await runner.run({
    ...operation,
    decide(rows, now) {
      const decision = operation.decide(rows, now);
      const hasChanges = decision.writes.length > 0;
      return hasChanges ? appendWrites(decision, [logStaffAction(action, now)]) : decision;
    },
  });
}
