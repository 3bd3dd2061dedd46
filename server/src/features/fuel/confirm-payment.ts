import type { Transaction } from '@fuel-card/domain/transaction';
import { authorizeDebit, settleDebit } from '../../card/debit.ts';
import type { PinAttempt } from '../../card/pin.ts';
import { addEarnedPoints } from '../../card/sales.ts';
import { getStationAccount } from '../../ledger/accounts.ts';
import {
  acceptOperation,
  appendWrites,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRow } from '../../operations/row-requests.ts';
import { cardsTable } from '../../tables/cards.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import { POINTS_RULE_ID, pointsRuleTable } from '../../tables/points-rule.ts';
import { toTransaction } from '../../tables/transactions.ts';
import { createFuelDraft, expireRequest, setRequestStatus } from './payment-request.ts';

export function confirmPayment(
  ids: Pick<PaymentRequestRow, 'id' | 'holderCardId' | 'payingCardId'>,
  displayedAmountUv: number,
  pinAttempt: PinAttempt,
): Operation<Transaction> {
  return defineOperation({
    name: 'confirm-payment',
    rows: {
      holderCard: lockRow(cardsTable, ids.holderCardId),
      payingCard: lockRow(cardsTable, ids.payingCardId),
      request: lockRow(paymentRequestsTable, ids.id),
      pointsRule: readRow(pointsRuleTable, POINTS_RULE_ID),
    },
    decide({ holderCard, payingCard, request, pointsRule }, now) {
      if (request.status !== 'pending') {
        return refuseOperation({ code: 'conflict', reason: `request_${request.status}` });
      }
      if (request.expiresAt <= now) {
        const writes = expireRequest(request, payingCard, now);
        return refuseOperation({ code: 'conflict', reason: 'request_expired' }, writes);
      }
      if (request.amountUv !== displayedAmountUv) {
        return refuseOperation({
          code: 'figures_changed',
          figures: { amountUv: request.amountUv },
        });
      }

      const draft = addEarnedPoints(createFuelDraft(request), pointsRule);
      const authorization = authorizeDebit({ holderCard, payingCard, pinAttempt, draft }, now);
      if (authorization.outcome === 'refused') {
        const { code, transaction: failed } = authorization.refusal;
        if (code === 'wrong_pin') return authorization;
        // The terminal learns that the sale is declined, and never why.
        return appendWrites(authorization, setRequestStatus(request, 'declined', failed?.id));
      }

      const transaction = authorization.result;
      return acceptOperation(toTransaction(transaction), [
        ...authorization.writes,
        ...settleDebit(payingCard, transaction, getStationAccount(request.stationId)),
        ...setRequestStatus(request, 'paid', transaction.id),
      ]);
    },
  });
}
