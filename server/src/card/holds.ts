import { findExceededLimit } from '@fuel-card/domain/budget';
import { insertHold, markHoldReleased } from '../ledger/ledger.ts';
import type { Account } from '../ledger/accounts.ts';
import type { Write } from '../operations/operation.ts';
import { defineSelector } from '../platform/database/table.ts';
import type { CardRow } from '../tables/cards.ts';
import { holdsTable, type HoldRow } from '../tables/holds.ts';
import type { TransactionRow } from '../tables/transactions.ts';
import { settleDebit } from './debit.ts';
import { countSpend, getBudget, getCardMonth, getMonthSpendUv } from './spend.ts';
import { createTransaction, type TransactionDraft } from './transactions.ts';

export const openHoldsByCard = defineSelector(holdsTable, 'cardId', 'released_at is null');

/** Sets aside the amount of an authorized debit. It counts against this month's budget at once. */
export function placeHold(holdId: string, authorizedDebit: TransactionRow): Write[] {
  const { cardId, month, createdAt } = authorizedDebit;
  const amountUv = -authorizedDebit.amountUv;
  return [
    ...insertHold({ id: holdId, cardId, amountUv, spendMonth: month, createdAt, releasedAt: null }),
    countSpend({ cardId, month, spendMonth: month, spendUv: amountUv }),
  ];
}

export function releaseHold(card: CardRow, hold: HoldRow, now: Date): Write[] {
  const month = getCardMonth(card, now);
  return [
    ...markHoldReleased(hold, now),
    countSpend({ cardId: card.id, month, spendMonth: hold.spendMonth, spendUv: -hold.amountUv }),
  ];
}

/** Debits up to the held amount and releases the rest. The checks ran when the hold was placed. */
export function chargeHold(
  card: CardRow,
  hold: HoldRow,
  charge: { draft: TransactionDraft; payee: Account },
  now: Date,
): { transaction: TransactionRow; writes: Write[] } {
  const chargeUv = -charge.draft.amountUv;
  if (chargeUv > hold.amountUv) {
    throw new RangeError(`The charge exceeds the amountUv of hold ${hold.id}`);
  }
  // The budget's warning and alert must not count both the hold and its charge.
  const { spendMonth } = hold;
  const heldSpendUv = spendMonth === card.month ? hold.amountUv : 0;
  const releasedCard = { ...card, monthSpendUv: card.monthSpendUv - heldSpendUv };
  const otherSpendUv = getMonthSpendUv(releasedCard, spendMonth);
  const isOverBudget = findExceededLimit(getBudget(card), otherSpendUv, chargeUv) !== undefined;
  const transaction = createTransaction(card, { ...charge.draft, spendMonth, isOverBudget }, now);
  return {
    transaction,
    writes: [
      ...releaseHold(card, hold, now),
      ...settleDebit(releasedCard, transaction, charge.payee),
    ],
  };
}
