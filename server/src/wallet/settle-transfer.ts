import { settleDebit } from '../card/debit.ts';
import { recordTransaction } from '../card/transactions.ts';
import { getCardAccount } from '../ledger/accounts.ts';
import type { Write } from '../operations/operation.ts';
import type { CardRow } from '../tables/cards.ts';
import type { TransactionRow } from '../tables/transactions.ts';

interface TransferSide {
  card: CardRow;
  transaction: TransactionRow;
}

/**
 * Moves money between two locked cards in one posting, which has the debit's id. Each side's
 * `externalRef` becomes the other side's id. Returns the debit as it is stored.
 */
export function settleTransfer(
  debit: TransferSide,
  credit: TransferSide,
  reversesPostingId?: string,
): { transaction: TransactionRow; writes: Write[] } {
  const transaction = { ...debit.transaction, externalRef: credit.transaction.id };
  const writes = [
    ...settleDebit(debit.card, transaction, getCardAccount(credit.card.id), {
      transactionIdsByCard: { [credit.card.id]: credit.transaction.id },
      reversesPostingId,
    }),
    ...recordTransaction(credit.card, { ...credit.transaction, externalRef: transaction.id }),
  ];
  return { transaction, writes };
}
