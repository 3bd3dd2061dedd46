import type { Transaction } from '@fuel-card/domain/transaction';
import { pick } from 'es-toolkit';
import type { PaymentRequestRow } from '../../tables/payment-requests.ts';
import { toTransaction, type TransactionRow } from '../../tables/transactions.ts';
import { isDriverSale } from '../../wallet/fleet/driver-sale.ts';

/** An allowlist, so that a field added to `Transaction` does not reach drivers by default. */
const DRIVER_RECEIPT_FIELDS = [
  'id',
  'receiptNumber',
  'type',
  'status',
  'amountUv',
  'feeUv',
  'month',
  'createdAt',
  'counterpartyName',
  'stationId',
  'litres',
  'fuelType',
  'unitPriceUv',
] as const;

/** The receipt for whoever showed the code. A driver's has no balance, points or budget. */
export function toSaleReceipt(request: PaymentRequestRow, row: TransactionRow): Transaction {
  const transaction = toTransaction(row);
  if (!isDriverSale(request)) return transaction;
  return {
    ...pick(transaction, DRIVER_RECEIPT_FIELDS),
    cardId: request.holderCardId,
    pointsEarned: 0,
    isOverBudget: false,
    isPaidByCompany: true,
  };
}
