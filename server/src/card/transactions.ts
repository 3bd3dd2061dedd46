import { randomUUIDv7 } from 'node:crypto';
import type { FailureReason } from '@fuel-card/domain/transaction';
import { sendNotice } from '../notices/notice-writes.ts';
import { createTransactionTexts } from '../notices/transaction-texts.ts';
import type { Write } from '../operations/operation.ts';
import { insertRow, updateRow } from '../platform/database/row-writes.ts';
import type { CardRow } from '../tables/cards.ts';
import { transactionsTable, type TransactionRow } from '../tables/transactions.ts';
import { countSpend, getCardMonth } from './spend.ts';

/** A transaction as it would be if it succeeded. */
export type TransactionDraft = Pick<TransactionRow, 'type' | 'amountUv'> &
  Partial<Omit<TransactionRow, 'cardId' | 'month' | 'balanceAfterUv' | 'createdAt'>>;

export function createTransaction(
  card: CardRow,
  draft: TransactionDraft,
  now: Date,
): TransactionRow {
  const month = getCardMonth(card, now);
  const status = draft.status ?? 'succeeded';
  return {
    id: randomUUIDv7(),
    cardId: card.id,
    status,
    feeUv: 0,
    balanceAfterUv: status === 'succeeded' ? card.balanceUv + draft.amountUv : null,
    month,
    spendUv: 0,
    spendMonth: month,
    isOverBudget: false,
    failureReason: null,
    counterpartyName: null,
    counterpartyCardId: null,
    stationId: null,
    operatorId: null,
    litres: null,
    fuelType: null,
    unitPriceUv: null,
    externalRef: null,
    note: null,
    driverName: null,
    pointsEarned: 0,
    pointsConverted: null,
    pointsDeductionUv: null,
    pointsPerUvSpent: null,
    uvPerPoint: null,
    reversesTransactionId: null,
    reversedUv: 0,
    createdAt: now,
    ...draft,
  };
}

/** Keeps the attempted amount for the history, and drops the spend and the points. */
export function createFailedTransaction(
  card: CardRow,
  draft: TransactionDraft,
  failureReason: FailureReason,
  now: Date,
): TransactionRow {
  const status = failureReason === 'not_confirmed' ? 'expired' : 'failed';
  return createTransaction(
    card,
    { ...draft, status, failureReason, spendUv: 0, pointsEarned: 0 },
    now,
  );
}

function notifyHolder(card: CardRow, transaction: TransactionRow, now: Date): Write[] {
  if (transaction.status === 'pending' || card.status === 'closed') return [];
  const texts = createTransactionTexts(transaction);
  return [sendNotice({ cardId: card.id, transactionId: transaction.id, texts }, now)];
}

/** Stores a new transaction with its spend and its notice. The caller posts it to the ledger. */
export function recordTransaction(card: CardRow, transaction: TransactionRow): Write[] {
  return [
    insertRow(transactionsTable, transaction),
    countSpend(transaction),
    ...notifyHolder(card, transaction, transaction.createdAt),
  ];
}

/**
 * Gives a locked transaction that has moved no money its final status. A success takes the current
 * month, so that the statement of a past month never changes.
 */
export function finalizeTransaction(
  card: CardRow,
  transaction: TransactionRow,
  outcome: { failureReason: FailureReason } | { externalRef: string | null },
  now: Date,
): Write[] {
  const month = getCardMonth(card, now);
  const balanceAfterUv = card.balanceUv + transaction.amountUv;
  const changes =
    'failureReason' in outcome
      ? { ...outcome, status: 'failed' as const }
      : { ...outcome, status: 'succeeded' as const, failureReason: null, month, balanceAfterUv };
  return [
    updateRow(transactionsTable, transaction.id, changes),
    countSpend({ ...transaction, month }),
    ...notifyHolder(card, { ...transaction, ...changes }, now),
  ];
}
