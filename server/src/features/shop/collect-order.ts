import { addSeconds, countSecondsUntil, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { sendNotice } from '../../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
  type Refused,
} from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import type { Config } from '../../platform/config.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { areDigestsEqual } from '../../platform/secrets.ts';
import { cardsTable } from '../../tables/cards.ts';
import { ordersTable, type OrderRow } from '../../tables/orders.ts';
import { findClosedOrderRefusal } from '../../wallet/order-rows.ts';
import type { OrderSummary } from './contract.ts';
import { computePickupCode } from './pickup-code.ts';
import { toOrderSummary } from './read-orders.ts';

const MAX_CODE_ATTEMPTS = 5;
const CODE_LOCKOUT_SECONDS = 30 * MINUTE_SECONDS;

const COLLECTED_TEXTS = {
  fr: { title: 'Commande retirée', body: 'La station vous a remis votre commande.' },
  en: { title: 'Order collected', body: 'The station has handed over your order.' },
};

/** Counted on the order, so that a second terminal adds no guesses. */
function countWrongPickupCode(order: OrderRow, now: Date): Refused {
  const wrongCodeCount = order.wrongCodeCount + 1;
  const attemptsLeft = MAX_CODE_ATTEMPTS - wrongCodeCount;
  const changes =
    attemptsLeft > 0
      ? { wrongCodeCount }
      : { wrongCodeCount: 0, codeBlockedUntil: addSeconds(now, CODE_LOCKOUT_SECONDS) };
  return refuseOperation({ code: 'code_invalid', attemptsLeft }, [
    updateRow(ordersTable, order.id, changes),
  ]);
}

export function collectOrder(
  { id, cardId }: Pick<OrderRow, 'id' | 'cardId'>,
  code: string,
  config: Config,
): Operation<OrderSummary> {
  return defineOperation({
    name: 'collect-order',
    rows: { card: lockRow(cardsTable, cardId), order: lockRow(ordersTable, id) },
    decide({ order }, now) {
      const refusal = findClosedOrderRefusal(order);
      if (refusal) return refuseOperation(refusal);
      const retryAfterSeconds =
        order.codeBlockedUntil && countSecondsUntil(order.codeBlockedUntil, now);
      if (retryAfterSeconds) {
        return refuseOperation({ code: 'rate_limited', reason: 'wrong_codes', retryAfterSeconds });
      }
      if (!areDigestsEqual(code, computePickupCode(id, config))) {
        return countWrongPickupCode(order, now);
      }

      const changes = { status: 'collected', closedAt: now } as const;
      return acceptOperation(toOrderSummary({ ...order, ...changes }), [
        updateRow(ordersTable, id, changes),
        sendNotice({ cardId, texts: COLLECTED_TEXTS, link: `/orders/${id}` }, now),
      ]);
    },
  });
}
