import type { Transaction } from '@fuel-card/domain/transaction';
import { settleDebit } from '../../card/debit.ts';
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
import { recordDriverSale } from '../../wallet/fleet/record-driver-sale.ts';
import { createFuelDraft, lockSaleRows, updateRequest, type SaleIds } from '../../wallet/sale.ts';
import { authorizeSale } from './authorize-sale.ts';
import { findAnswerRefusal } from './pending-request.ts';
import { toSaleReceipt } from './sale-receipt.ts';

export function confirmPayment(
  ids: SaleIds,
  displayedAmountUv: number,
  pinAttempt: PinAttempt,
): Operation<Transaction> {
  return defineOperation({
    name: 'confirm-payment',
    rows: lockSaleRows(ids),
    decide(rows, now) {
      const { payingCard, request, pointsRule } = rows;
      const answerRefusal = findAnswerRefusal(rows, 'fixed', now);
      if (answerRefusal) return answerRefusal;
      if (request.amountUv !== displayedAmountUv) {
        return refuseOperation({
          code: 'figures_changed',
          figures: { amountUv: request.amountUv },
        });
      }

      const draft = addEarnedPoints(createFuelDraft(rows), pointsRule);
      const authorization = authorizeSale(rows, draft, pinAttempt, now);
      if (authorization.outcome === 'refused') {
        const { code, transaction: failed } = authorization.refusal;
        if (code === 'wrong_pin') return authorization;
        // The terminal learns that the sale is declined, and never why.
        const changes = { status: 'declined' as const, transactionId: failed?.id ?? null };
        return appendWrites(authorization, updateRequest(request, changes));
      }

      const transaction = authorization.result;
      return acceptOperation(toSaleReceipt(request, transaction), [
        ...authorization.writes,
        ...settleDebit(payingCard, transaction, getStationAccount(request.stationId)),
        ...updateRequest(request, { status: 'paid', transactionId: transaction.id }),
        ...recordDriverSale(rows, transaction),
      ]);
    },
  });
}
