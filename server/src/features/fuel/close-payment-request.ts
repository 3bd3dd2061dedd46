import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { lockSaleRows, toPaymentRequest, updateRequest, type SaleIds } from '../../wallet/sale.ts';
import { expireRequest } from './pending-request.ts';

/** Ends a pending request without payment. In any other status, returns it unchanged. */
export function closePaymentRequest(
  ids: SaleIds,
  status: 'declined' | 'cancelled' | 'expired',
): Operation<PaymentRequest> {
  return defineOperation({
    name: 'close-payment-request',
    rows: lockSaleRows(ids),
    decide(rows, now) {
      const { request } = rows;
      if (request.status !== 'pending') return acceptOperation(toPaymentRequest(request, now));
      const writes =
        status === 'expired' ? expireRequest(rows, now) : updateRequest(request, { status });
      return acceptOperation(toPaymentRequest({ ...request, status }, now), writes);
    },
  });
}
