import type { Transaction } from '@fuel-card/domain/transaction';
import { refundSale } from '../card/sales.ts';
import { SHOP_ACCOUNT } from '../ledger/accounts.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../operations/operation.ts';
import { lockRow } from '../operations/row-requests.ts';
import { updateRow } from '../platform/database/row-writes.ts';
import { cardsTable, type CardRow } from '../tables/cards.ts';
import { ordersTable, type OrderRow } from '../tables/orders.ts';
import { toTransaction, transactionsTable, type TransactionRow } from '../tables/transactions.ts';
import {
  addToStock,
  findClosedOrderRefusal,
  findLockedItem,
  lockItems,
  type LockedItems,
} from './order-rows.ts';

interface CancellationRows extends LockedItems {
  card: CardRow;
  order: OrderRow;
  sale: TransactionRow;
}

/** Returns an open order's money and stock, and takes its points back. The result is the refund. */
export function cancelOrder({
  id,
  cardId,
  items,
}: Pick<OrderRow, 'id' | 'cardId' | 'items'>): Operation<Transaction> {
  return defineOperation<CancellationRows, Transaction>({
    name: 'cancel-order',
    rows: {
      card: lockRow(cardsTable, cardId),
      order: lockRow(ordersTable, id),
      sale: lockRow(transactionsTable, id),
      ...lockItems(items),
    },
    decide(rows, now) {
      const { card, order, sale } = rows;
      const refusal = findClosedOrderRefusal(order);
      if (refusal) return refuseOperation(refusal);

      const refund = refundSale(
        card,
        sale,
        { type: 'purchase_refund', refundUv: order.totalUv, payee: SHOP_ACCOUNT },
        now,
      );
      const restockedLines = items.filter(({ itemId }) => findLockedItem(rows, itemId));
      return acceptOperation(toTransaction(refund.transaction), [
        ...refund.writes,
        ...restockedLines.map(({ itemId, qty }) => addToStock(itemId, qty)),
        updateRow(ordersTable, id, { status: 'cancelled', closedAt: now }),
      ]);
    },
  });
}
