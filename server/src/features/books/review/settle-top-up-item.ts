import type { MoneyResolution } from '@fuel-card/domain/books';
import { sumBy } from 'es-toolkit';
import { extendOperation } from '../../../operations/extend-operation.ts';
import { acceptOperation, refuseOperation, type Operation } from '../../../operations/operation.ts';
import { lockRow, readRow, readRows } from '../../../operations/row-requests.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { operatorsTable } from '../../../tables/operators.ts';
import { correctionsByTopUp, type ReviewItemRow } from '../../../tables/review-items.ts';
import { topUpsTable, type TopUpRow } from '../../../tables/top-ups.ts';
import type { ApprovalIdentity } from '../../../wallet/approvals/approval-kind.ts';
import { settleTopUp, type Settlement } from '../../../wallet/settle-top-up.ts';
import {
  correctCollection,
  getOperatorTransactionId,
  getReportedAmount,
  type ReviewEffect,
} from './collection-correction.ts';

function createStaffSettlement(
  topUp: TopUpRow,
  item: ReviewItemRow,
  approval: ApprovalIdentity,
): Settlement {
  return {
    source: 'staff',
    status: 'succeeded',
    amount: String(topUp.amount),
    currency: topUp.currency,
    operatorTransactionId: getOperatorTransactionId(item),
    reason: approval.reference,
  };
}

/**
 * Brings a top-up to the amount that the operator collected. It starts from what is already booked,
 * so two items about one top-up cannot both move the same money. An uncredited top-up is first
 * settled in full, by the webhook's own operation, so a late callback finds it paid.
 */
export function settleTopUpItem(
  item: ReviewItemRow,
  topUp: TopUpRow,
  resolution: MoneyResolution,
  approval: ApprovalIdentity,
): Operation<ReviewEffect> {
  const paidAmount = getReportedAmount(item, topUp.currency);
  return extendOperation(settleTopUp(topUp, createStaffSettlement(topUp, item, approval)), {
    rows: {
      lockedCard: lockRow(cardsTable, topUp.cardId),
      lockedTopUp: lockRow(topUpsTable, topUp.id),
      operator: readRow(operatorsTable, topUp.operatorId),
      corrections: readRows(correctionsByTopUp, topUp.id),
    },
    decide({ lockedCard, lockedTopUp, operator, corrections }, decideCredit, now) {
      if (corrections.some((correction) => correction.resolution !== resolution)) {
        return refuseOperation({ code: 'conflict', reason: 'other_resolution_required' });
      }
      const wasCredited = lockedTopUp.status === 'succeeded';
      if (!wasCredited && resolution === 'network' && lockedCard.status !== 'closed') {
        return refuseOperation({ code: 'conflict', reason: 'owed_to_holder' });
      }

      const credit = !wasCredited && resolution === 'card' ? decideCredit() : undefined;
      if (credit?.outcome === 'refused') return credit;
      if (credit && credit.result !== 'credited') {
        return refuseOperation({ code: 'conflict', reason: 'card_closed' });
      }
      const creditedUv = credit ? topUp.amount - topUp.feeUv : 0;
      const bookedAmount =
        (wasCredited || credit ? topUp.amount : 0) +
        sumBy(corrections, ({ correctionUv }) => correctionUv);
      if (!credit && bookedAmount === paidAmount) {
        return refuseOperation({ code: 'conflict', reason: 'nothing_to_correct' });
      }

      const creditedCard = { ...lockedCard, balanceUv: lockedCard.balanceUv + creditedUv };
      const card = resolution === 'card' ? creditedCard : undefined;
      const { ratePercent } = topUp;
      const correction = correctCollection(
        { operator, ratePercent, bookedAmount, paidAmount, card },
        approval,
        now,
      );
      if (correction.outcome === 'refused') return correction;
      return acceptOperation(
        { ...correction.result, amountUv: creditedUv + correction.result.amountUv },
        [...(credit?.writes ?? []), ...correction.writes],
      );
    },
  });
}
