import { createTransaction, recordTransaction } from '../../card/transactions.ts';
import type { Account } from '../../ledger/accounts.ts';
import type { Movement } from '../../ledger/ledger.ts';
import { acceptOperation, refuseOperation, type Decision } from '../../operations/operation.ts';
import { getAvailableUv, type CardRow } from '../../tables/cards.ts';
import type { ApprovalIdentity } from '../../wallet/approvals/approval-kind.ts';

/** A negative `amountUv` moves from `to` to `from`. */
export function createSignedMovement(amountUv: number, from: Account, to: Account): Movement {
  return amountUv < 0
    ? { unit: 'uv', amount: -amountUv, from: to, to: from }
    : { unit: 'uv', amount: amountUv, from, to };
}

/** The holder's `adjustment` transaction and notice. The caller posts it, under the approval's id. */
export function recordAdjustment(
  card: CardRow,
  amountUv: number,
  { id, reference }: ApprovalIdentity,
  now: Date,
): Decision<undefined> {
  if (amountUv === 0) return acceptOperation(undefined);
  if (card.status === 'closed') return refuseOperation({ code: 'conflict', reason: 'card_closed' });
  const availableUv = getAvailableUv(card);
  if (-amountUv > availableUv) {
    return refuseOperation({ code: 'insufficient_balance', figures: { availableUv } });
  }
  const draft = { id, type: 'adjustment' as const, amountUv, externalRef: reference };
  return acceptOperation(undefined, recordTransaction(card, createTransaction(card, draft, now)));
}
