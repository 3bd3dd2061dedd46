import { calculateTotalUv, type CartLine, type OrderLine } from '@fuel-card/domain/shop';
import type { Transaction } from '@fuel-card/domain/transaction';
import { authorizeDebit, settleDebit } from '../../card/debit.ts';
import type { PinAttempt } from '../../card/pin.ts';
import { addEarnedPoints } from '../../card/sales.ts';
import type { TransactionDraft } from '../../card/transactions.ts';
import { SHOP_ACCOUNT } from '../../ledger/accounts.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Decision,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRow } from '../../operations/row-requests.ts';
import { insertRow } from '../../platform/database/row-writes.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import { ordersTable } from '../../tables/orders.ts';
import { POINTS_RULE_ID, pointsRuleTable, type PointsRuleRow } from '../../tables/points-rule.ts';
import { stationsTable, type StationRow } from '../../tables/stations.ts';
import { toTransaction } from '../../tables/transactions.ts';
import {
  addToStock,
  findLockedItem,
  lockItems,
  type LockedItems,
} from '../../wallet/order-rows.ts';
import type { Checkout } from './contract.ts';

interface CheckoutRows extends LockedItems {
  card: CardRow;
  station: StationRow;
  pointsRule: PointsRuleRow;
}

/** Prices the cart. Its writes take the items out of stock. */
function takeFromStock(cartLines: CartLine[], items: LockedItems): Decision<OrderLine[]> {
  const lines: OrderLine[] = [];
  for (const { itemId, qty } of cartLines) {
    const item = findLockedItem(items, itemId);
    const stock = item?.active ? item.stock : 0;
    if (!item || qty > stock) {
      return refuseOperation({ code: 'out_of_stock', figures: { itemId, stock } });
    }
    lines.push({ itemId, qty, name: item.name, priceUv: item.priceUv });
  }
  return acceptOperation(
    lines,
    lines.map(({ itemId, qty }) => addToStock(itemId, -qty)),
  );
}

function createPurchaseDraft(totalUv: number, station: StationRow): TransactionDraft {
  return {
    type: 'purchase',
    amountUv: -totalUv,
    spendUv: totalUv,
    stationId: station.id,
    counterpartyName: station.name,
  };
}

export function placeOrder(
  cardId: string,
  checkout: Checkout,
  pinAttempt: PinAttempt,
): Operation<Transaction> {
  return defineOperation<CheckoutRows, Transaction>({
    name: 'place-order',
    rows: {
      card: lockRow(cardsTable, cardId),
      station: readRow(stationsTable, checkout.pickupStationId),
      pointsRule: readRow(pointsRuleTable, POINTS_RULE_ID),
      ...lockItems(checkout.items),
    },
    decide(rows, now) {
      const { card, station, pointsRule } = rows;
      if (!station.active) {
        return refuseOperation({ code: 'not_found', reason: 'station_inactive' });
      }
      const stockCheck = takeFromStock(checkout.items, rows);
      if (stockCheck.outcome === 'refused') return stockCheck;
      const totalUv = calculateTotalUv(stockCheck.result);
      if (totalUv !== checkout.totalUv) {
        return refuseOperation({ code: 'figures_changed', figures: { totalUv } });
      }

      const draft = addEarnedPoints(createPurchaseDraft(totalUv, station), pointsRule);
      const authorization = authorizeDebit(
        { holderCard: card, payingCard: card, pinAttempt, draft },
        now,
      );
      if (authorization.outcome === 'refused') return authorization;

      const transaction = authorization.result;
      return acceptOperation(toTransaction(transaction), [
        ...authorization.writes,
        ...stockCheck.writes,
        ...settleDebit(card, transaction, SHOP_ACCOUNT),
        insertRow(ordersTable, {
          id: transaction.id,
          cardId,
          items: stockCheck.result,
          totalUv,
          pickupStationId: station.id,
          status: 'placed',
          wrongCodeCount: 0,
          codeBlockedUntil: null,
          createdAt: now,
          readyAt: null,
          closedAt: null,
        }),
      ]);
    },
  });
}
