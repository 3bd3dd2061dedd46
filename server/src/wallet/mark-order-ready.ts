import type { Localized } from '@fuel-card/domain/language';
import { sendNotice } from '../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../operations/operation.ts';
import { lockRow, readRow } from '../operations/row-requests.ts';
import { updateRow } from '../platform/database/row-writes.ts';
import { cardsTable } from '../tables/cards.ts';
import type { NoticeText } from '../tables/notices.ts';
import { ordersTable, type OrderRow } from '../tables/orders.ts';
import { stationsTable } from '../tables/stations.ts';
import { findClosedOrderRefusal } from './order-rows.ts';

function createReadyTexts(stationName: string): Localized<NoticeText> {
  return {
    fr: { title: 'Commande prête', body: `${stationName} – Présentez votre code de retrait.` },
    en: { title: 'Order ready', body: `${stationName} – Show your pickup code to collect it.` },
  };
}

/** Alerts the holder, once. It is safe to repeat, so it needs no idempotency key. */
export function markOrderReady({
  id,
  cardId,
  pickupStationId,
}: Pick<OrderRow, 'id' | 'cardId' | 'pickupStationId'>): Operation<OrderRow> {
  return defineOperation({
    name: 'mark-order-ready',
    rows: {
      card: lockRow(cardsTable, cardId),
      order: lockRow(ordersTable, id),
      station: readRow(stationsTable, pickupStationId),
    },
    decide({ order, station }, now) {
      const refusal = findClosedOrderRefusal(order);
      if (refusal) return refuseOperation(refusal);
      if (order.status === 'ready') return acceptOperation(order);

      const changes = { status: 'ready', readyAt: now } as const;
      return acceptOperation({ ...order, ...changes }, [
        updateRow(ordersTable, id, changes),
        sendNotice({ cardId, texts: createReadyTexts(station.name), link: `/orders/${id}` }, now),
      ]);
    },
  });
}
