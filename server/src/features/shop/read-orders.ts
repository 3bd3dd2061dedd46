import { RefusalError } from '@fuel-card/domain/refusal';
import { isOrderOpen, OPEN_ORDER_STATUSES } from '@fuel-card/domain/shop';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import type { Knex } from 'knex';
import { readCursorPage, toSequenceCursor } from '../../http/cursor-page.ts';
import type { List } from '../../http/endpoint.ts';
import type { Config } from '../../platform/config.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { ordersTable, type OrderRow } from '../../tables/orders.ts';
import type { Order, OrderSummary } from './contract.ts';
import { computePickupCode } from './pickup-code.ts';

type ListedOrderRow = OrderRow & { sequence: number };

type HolderOrderRow = ListedOrderRow & Pick<Order, 'pickupStationName' | 'pickupStationCity'>;

function selectHolderOrders(database: Database, cardId: string): Knex.QueryBuilder {
  return database('orders')
    .select('orders.*', { pickupStationName: 'name', pickupStationCity: 'city' })
    .join('stations', 'stations.id', 'pickupStationId')
    .where({ cardId });
}

export function toOrderSummary(row: OrderRow): OrderSummary {
  return {
    id: row.id,
    receiptNumber: getReceiptNumber(row.id),
    status: row.status,
    items: row.items,
    totalUv: row.totalUv,
    createdAt: row.createdAt.toISOString(),
    readyAt: row.readyAt?.toISOString(),
    closedAt: row.closedAt?.toISOString(),
  };
}

function toOrder(row: HolderOrderRow, config: Config): Order {
  return {
    ...toOrderSummary(row),
    pickupStationId: row.pickupStationId,
    pickupStationName: row.pickupStationName,
    pickupStationCity: row.pickupStationCity,
    pickupCode: isOrderOpen(row.status) ? computePickupCode(row.id, config) : undefined,
  };
}

export function listHolderOrders(
  cardId: string,
  cursor: string | undefined,
  { database, config }: Services,
): Promise<List<Order>> {
  const query = selectHolderOrders(database, cardId).orderBy('sequence', 'desc');
  if (cursor) query.where('sequence', '<', cursor);
  return readCursorPage(query, {
    toItem: (row: HolderOrderRow) => toOrder(row, config),
    toCursor: toSequenceCursor,
  });
}

export async function getHolderOrder(
  orderId: string,
  cardId: string,
  { database, config }: Services,
): Promise<Order> {
  const [row] = (await selectHolderOrders(database, cardId).where(
    'orders.id',
    orderId,
  )) as HolderOrderRow[];
  if (!row) throw new RefusalError({ code: 'not_found' });
  return toOrder(row, config);
}

export function listStationOrders(
  stationId: string,
  cursor: string | undefined,
  { database }: Services,
): Promise<List<OrderSummary>> {
  const query = database('orders')
    .where({ pickupStationId: stationId })
    .whereIn('status', OPEN_ORDER_STATUSES)
    .orderBy('sequence');
  if (cursor) query.where('sequence', '>', cursor);
  return readCursorPage<ListedOrderRow, OrderSummary>(query, {
    toItem: toOrderSummary,
    toCursor: toSequenceCursor,
  });
}

export async function getStationOrder(
  orderId: string,
  stationId: string,
  { loader }: Services,
): Promise<OrderRow> {
  const order = await loader.findRow(ordersTable.byId, orderId);
  if (order?.pickupStationId !== stationId) throw new RefusalError({ code: 'not_found' });
  return order;
}
