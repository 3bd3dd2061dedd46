import { quoteTopUp } from '@fuel-card/domain/fees';
import { RefusalError } from '@fuel-card/domain/refusal';
import { MAX_AMOUNT_UV } from '@fuel-card/domain/typed-numbers';
import {
  ADJUSTMENTS_ACCOUNT,
  FEES_ACCOUNT,
  getCardAccount,
  getOperatorAccount,
} from '../../../ledger/accounts.ts';
import { postToLedger } from '../../../ledger/ledger.ts';
import { acceptOperation, type Decision } from '../../../operations/operation.ts';
import type { CardRow } from '../../../tables/cards.ts';
import type { OperatorRow } from '../../../tables/operators.ts';
import type { ReviewItemRow } from '../../../tables/review-items.ts';
import type { ApprovalEffect, ApprovalIdentity } from '../../../wallet/approvals/approval-kind.ts';
import { createSignedMovement, recordAdjustment } from '../card-adjustment.ts';

export interface ReviewEffect extends Omit<ApprovalEffect, 'subjectId'> {
  correctionUv: number;
}

/** Moves what an operator is booked as having collected from `bookedAmount` to `paidAmount`. */
interface CollectionCorrection {
  operator: OperatorRow;
  ratePercent: string;
  bookedAmount: number;
  paidAmount: number;
  /** Takes the difference less its fee. Without a card, the network takes all of it. */
  card: CardRow | undefined;
}

/** What the operator says that it collected. A callback may give no usable figure. */
export function getReportedAmount({ kind, details }: ReviewItemRow, currency: string): number {
  if (kind === 'failure_after_success') return 0;
  const amount = Number(details.amount ?? NaN);
  const isUsable = Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT_UV;
  if (!isUsable || (details.currency ?? currency) !== currency) {
    throw new RefusalError({ code: 'conflict', reason: 'statement_required' });
  }
  return amount;
}

/** A statement with one identifier column may have the operator's id mapped as the reference. */
export function getOperatorTransactionId({ kind, details }: ReviewItemRow): string | null {
  const { operatorTransactionId, lineReference } = details as Partial<Record<string, string>>;
  return operatorTransactionId ?? (kind === 'unknown_reference' ? lineReference : null) ?? null;
}

export function correctCollection(
  { operator, ratePercent, bookedAmount, paidAmount, card }: CollectionCorrection,
  approval: ApprovalIdentity,
  now: Date,
): Decision<ReviewEffect> {
  const operatorAccount = getOperatorAccount(operator.id);
  const correctionUv = paidAmount - bookedAmount;
  const effect = { subjectName: operator.name, correctionUv };
  if (!card) {
    const movements = [createSignedMovement(correctionUv, operatorAccount, ADJUSTMENTS_ACCOUNT)];
    return acceptOperation({ ...effect, amountUv: correctionUv }, [
      postToLedger({ id: approval.id, movements }),
    ]);
  }

  const amountUv =
    quoteTopUp(paidAmount, ratePercent).netUv - quoteTopUp(bookedAmount, ratePercent).netUv;
  const adjustment = recordAdjustment(card, amountUv, approval, now);
  if (adjustment.outcome === 'refused') return adjustment;
  const movements = [
    createSignedMovement(amountUv, operatorAccount, getCardAccount(card.id)),
    createSignedMovement(correctionUv - amountUv, operatorAccount, FEES_ACCOUNT),
  ];
  return acceptOperation({ ...effect, amountUv, cardId: card.id }, [
    postToLedger({ id: approval.id, movements }),
    ...adjustment.writes,
  ]);
}
