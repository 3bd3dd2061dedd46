import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { acceptOperation, defineOperation, type Operation } from '../../operations/operation.ts';
import { endAuthorization, lockHeldSaleRows } from '../../wallet/held-sale.ts';
import { toPaymentRequest, type SaleIds } from '../../wallet/sale.ts';

/** Ends an authorized sale with no charge. In any other status, returns it unchanged. */
export function closeAuthorizedSale(
  ids: SaleIds,
  status: 'voided' | 'lapsed',
): Operation<PaymentRequest> {
  return defineOperation({
    name: 'close-authorized-sale',
    rows: lockHeldSaleRows(ids),
    decide: (rows, now) =>
      rows.request.status === 'authorized'
        ? endAuthorization(rows, status, now)
        : acceptOperation(toPaymentRequest(rows.request, now)),
  });
}
