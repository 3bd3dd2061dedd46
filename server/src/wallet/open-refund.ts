import { settleDebit } from '../card/debit.ts';
import { REFUNDS_OWED_ACCOUNT } from '../ledger/accounts.ts';
import type { Write } from '../operations/operation.ts';
import { insertRow } from '../platform/database/row-writes.ts';
import type { CardRow } from '../tables/cards.ts';
import { refundsTable } from '../tables/refunds.ts';
import type { TransactionRow } from '../tables/transactions.ts';

/** Moves a `refund` debit to refunds owed. The refund shares the transaction's id. */
export function openRefund(
  card: CardRow,
  transaction: TransactionRow,
  payeePhone: string,
): Write[] {
  return [
    ...settleDebit(card, transaction, REFUNDS_OWED_ACCOUNT),
    insertRow(refundsTable, {
      id: transaction.id,
      cardId: card.id,
      amountUv: -transaction.amountUv,
      payeePhone,
      status: 'pending',
      createdAt: transaction.createdAt,
      closedAt: null,
    }),
  ];
}
