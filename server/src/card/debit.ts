import { findExceededLimit } from '@fuel-card/domain/budget';
import type { Refusal } from '@fuel-card/domain/refusal';
import { countSecondsUntil } from '@fuel-card/domain/time';
import type { FailureReason } from '@fuel-card/domain/transaction';
import { getCardAccount, LOYALTY_ACCOUNT, type Account } from '../ledger/accounts.ts';
import { postToLedger, type Posting } from '../ledger/ledger.ts';
import {
  acceptOperation,
  appendWrites,
  refuseOperation,
  type Decision,
  type Refused,
  type Write,
} from '../operations/operation.ts';
import { getAvailableUv, type CardRow } from '../tables/cards.ts';
import { toTransaction, type TransactionRow } from '../tables/transactions.ts';
import { checkPin, findStatusRefusal, type PinAttempt } from './pin.ts';
import { getBudget, getMonthSpendUv, sendBudgetAlert } from './spend.ts';
import {
  createFailedTransaction,
  createTransaction,
  recordTransaction,
  type TransactionDraft,
} from './transactions.ts';

/** A refusal that leaves a failed transaction, whose `failureReason` is the refusal's code. */
export type DebitRefusal = Refusal & { code: FailureReason };

export interface Debit {
  /** The card that proves the PIN. */
  holderCard: CardRow;
  /** The card that is debited. For a company's driver, it is not `holderCard`. */
  payingCard: CardRow;
  pinAttempt: PinAttempt;
  /** Its `amountUv` is negative. The budget applies if it has a `spendUv`. */
  draft: TransactionDraft;
}

/** A refused debit commits a failed transaction and its notice, and no entries. */
export function refuseDebit(
  { payingCard, draft }: Pick<Debit, 'payingCard' | 'draft'>,
  refusal: DebitRefusal,
  now: Date,
): Refused {
  const transaction = createFailedTransaction(payingCard, draft, refusal.code, now);
  return refuseOperation(
    { ...refusal, transaction: toTransaction(transaction) },
    recordTransaction(payingCard, transaction),
  );
}

/** The refusal that applies while `card` is in the pump-only period that follows a PIN reset. */
export function findPumpOnlyRefusal(card: CardRow, now: Date): DebitRefusal | undefined {
  const { pumpOnlyUntil } = card;
  if (!pumpOnlyUntil || pumpOnlyUntil <= now) return undefined;
  const retryAfterSeconds = countSecondsUntil(pumpOnlyUntil, now);
  return { code: 'limit_reached', reason: 'pump_only', retryAfterSeconds };
}

/** A points conversion, or fuel that a station's terminal asked for. */
function isAllowedWhilePumpOnly({ amountUv, type, stationId }: TransactionDraft): boolean {
  return amountUv >= 0 || (type === 'fuel' && Boolean(stationId));
}

export function checkFunds(debit: Debit, now: Date): Decision<TransactionRow> {
  const { payingCard: card, draft } = debit;
  const pumpOnlyRefusal = !isAllowedWhilePumpOnly(draft) && findPumpOnlyRefusal(card, now);
  if (pumpOnlyRefusal) return refuseDebit(debit, pumpOnlyRefusal, now);
  if (-draft.amountUv > getAvailableUv(card)) {
    return refuseDebit(debit, { code: 'insufficient_balance' }, now);
  }
  const transaction = createTransaction(card, draft, now);
  const { month, spendUv } = transaction;
  const exceededLimit =
    spendUv > 0 && findExceededLimit(getBudget(card), getMonthSpendUv(card, month), spendUv);
  if (!exceededLimit) return acceptOperation(transaction);
  if (card.budgetMode === 'warn') return acceptOperation({ ...transaction, isOverBudget: true });
  return refuseDebit(debit, { code: 'over_budget', reason: exceededLimit }, now);
}

/**
 * Checks, in order: card status, PIN, the pump-only period, balance, per-transaction limit, monthly
 * limit. The result is the transaction to pass to `settleDebit` or `placeHold`.
 */
export function authorizeDebit(debit: Debit, now: Date): Decision<TransactionRow> {
  const statusRefusal = findStatusRefusal(debit.payingCard);
  const pinCheck = statusRefusal
    ? refuseOperation(statusRefusal)
    : checkPin(debit.holderCard, debit.pinAttempt, now);
  if (pinCheck.outcome === 'done') return appendWrites(checkFunds(debit, now), pinCheck.writes);
  if (pinCheck.refusal.code === 'wrong_pin') return pinCheck;
  return refuseDebit(debit, { ...pinCheck.refusal, code: 'card_blocked' }, now);
}

/** Moves an authorized debit to `payee`, and grants the points that it earned. */
export function settleDebit(
  card: CardRow,
  transaction: TransactionRow,
  payee: Account,
  links: Pick<Posting, 'transactionIdsByCard' | 'reversesPostingId'> = {},
): Write[] {
  const { id, amountUv, pointsEarned, month, spendUv, createdAt } = transaction;
  const cardAccount = getCardAccount(card.id);
  return [
    postToLedger({
      id,
      movements: [
        { unit: 'uv', amount: -amountUv, from: cardAccount, to: payee },
        { unit: 'points', amount: pointsEarned, from: LOYALTY_ACCOUNT, to: cardAccount },
      ],
      ...links,
    }),
    ...sendBudgetAlert(card, month, transaction.spendMonth === month ? spendUv : 0, createdAt),
    ...recordTransaction(card, transaction),
  ];
}
