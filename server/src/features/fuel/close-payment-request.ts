import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { cardsTable } from '../../tables/cards.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import type { PaymentRequest } from './contract.ts';
import { expireRequest, setRequestStatus, toPaymentRequest } from './payment-request.ts';

/** Ends a request without payment. If it has already ended, returns it unchanged. */
export function closePaymentRequest(
  ids: Pick<PaymentRequestRow, 'id' | 'holderCardId' | 'payingCardId'>,
  status: 'declined' | 'cancelled' | 'expired',
): Operation<PaymentRequest> {
  return defineOperation({
    name: 'close-payment-request',
    rows: {
      holderCard: lockRow(cardsTable, ids.holderCardId),
      payingCard: lockRow(cardsTable, ids.payingCardId),
      request: lockRow(paymentRequestsTable, ids.id),
    },
    decide({ payingCard, request }, now) {
      if (request.status !== 'pending') return acceptOperation(toPaymentRequest(request, now));
      const writes =
        status === 'expired'
          ? expireRequest(request, payingCard, now)
          : setRequestStatus(request, status);
      return acceptOperation(toPaymentRequest({ ...request, status }, now), writes);
    },
  });
}
