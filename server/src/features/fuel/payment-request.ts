import { hasPriceMismatch } from '@fuel-card/domain/fuel';
import { countSecondsUntil } from '@fuel-card/domain/time';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import {
  createFailedTransaction,
  recordTransaction,
  type TransactionDraft,
} from '../../card/transactions.ts';
import { wakeWaiters } from '../../notices/notice-writes.ts';
import type { Write } from '../../operations/operation.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import type { CardRow } from '../../tables/cards.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import type { PaymentRequest, PaymentRequestStatus } from './contract.ts';

export function toPaymentRequest(row: PaymentRequestRow, now: Date): PaymentRequest {
  const { id, status, stationId, stationName, fuelType, litres, unitPriceUv, amountUv } = row;
  return {
    id,
    status,
    stationId,
    stationName,
    fuelType,
    litres,
    unitPriceUv,
    amountUv,
    hasPriceMismatch: hasPriceMismatch(amountUv, litres, unitPriceUv),
    expiresInSeconds: countSecondsUntil(row.expiresAt, now),
    receiptNumber:
      status === 'paid' && row.transactionId ? getReceiptNumber(row.transactionId) : undefined,
  };
}

export function createFuelDraft(request: PaymentRequestRow): TransactionDraft {
  return {
    type: 'fuel',
    amountUv: -request.amountUv,
    spendUv: request.amountUv,
    stationId: request.stationId,
    counterpartyName: request.stationName,
    fuelType: request.fuelType,
    litres: request.litres,
    unitPriceUv: request.unitPriceUv,
  };
}

/** Also wakes the terminal, which waits on the request, and the phone, which waits on the token. */
export function setRequestStatus(
  request: PaymentRequestRow,
  status: PaymentRequestStatus,
  transactionId: string | null = null,
): Write[] {
  return [
    updateRow(paymentRequestsTable, request.id, { status, transactionId }),
    wakeWaiters(request.id),
    wakeWaiters(request.tokenId),
  ];
}

/** An unanswered request becomes an `expired` transaction. */
export function expireRequest(request: PaymentRequestRow, payingCard: CardRow, now: Date): Write[] {
  const draft = createFuelDraft(request);
  const transaction = createFailedTransaction(payingCard, draft, 'not_confirmed', now);
  return [
    ...recordTransaction(payingCard, transaction),
    ...setRequestStatus(request, 'expired', transaction.id),
  ];
}
