import type { SaleKind } from '@fuel-card/domain/payment-request';
import { createFailedTransaction, recordTransaction } from '../../card/transactions.ts';
import { refuseOperation, type Refused, type Write } from '../../operations/operation.ts';
import {
  createFuelDraft,
  refuseRequestStatus,
  updateRequest,
  type SaleRows,
} from '../../wallet/sale.ts';

/** An unanswered request becomes an `expired` transaction, unless it has no amount yet. */
export function expireRequest(rows: SaleRows, now: Date): Write[] {
  const { request, payingCard } = rows;
  if (request.kind !== 'fixed') return updateRequest(request, { status: 'expired' });
  const draft = createFuelDraft(rows);
  const transaction = createFailedTransaction(payingCard, draft, 'not_confirmed', now);
  return [
    ...recordTransaction(payingCard, transaction),
    ...updateRequest(request, { status: 'expired', transactionId: transaction.id }),
  ];
}

/** Refuses the holder's answer unless the request is of `expectedKind` and still awaits one. */
export function findAnswerRefusal(
  rows: SaleRows,
  expectedKind: SaleKind,
  now: Date,
): Refused | undefined {
  const { request } = rows;
  if (request.status !== 'pending') return refuseRequestStatus(request);
  if (request.expiresAt <= now) {
    return refuseOperation(
      { code: 'conflict', reason: 'request_expired' },
      expireRequest(rows, now),
    );
  }
  if (request.kind !== expectedKind) {
    return refuseOperation({ code: 'conflict', reason: `request_is_${request.kind}` });
  }
  return undefined;
}
