import { RefusalError } from '@fuel-card/domain/refusal';
import type { Knex } from 'knex';
import { logStaffAction } from '../../access/staff-log.ts';
import { appendWrites } from '../../operations/operation.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { ordersTable } from '../../tables/orders.ts';
import { markOrderReady } from '../../wallet/mark-order-ready.ts';

/** Names no holder: looking at one is a support action, which the log records. */
export function selectOrders(database: Database): Knex.QueryBuilder {
  return database('orders')
    .join('stations', 'stations.id', 'orders.pickupStationId')
    .select('orders.id', 'sequence', 'items', 'totalUv', 'status', 'orders.createdAt')
    .select('stations.name as stationName');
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
