import type { FuelQuantity, PaymentRequest } from '@fuel-card/domain/payment-request';
import { defineOperation, type Operation } from '../../operations/operation.ts';
import { chargeHeldSale, lockHeldSaleRows } from '../../wallet/held-sale.ts';
import type { SaleIds } from '../../wallet/sale.ts';

export function chargeSale(ids: SaleIds, poured: FuelQuantity): Operation<PaymentRequest> {
  return defineOperation({
    name: 'charge-sale',
    rows: lockHeldSaleRows(ids),
    decide: (rows, now) => chargeHeldSale(rows, poured, now),
  });
}
