import type { FuelType } from '@fuel-card/domain/fuel';
import type { Month } from '@fuel-card/domain/month';
import {
  getReceiptNumber,
  type FailureReason,
  type Transaction,
  type TransactionStatus,
  type TransactionType,
} from '@fuel-card/domain/transaction';
import { defineTable } from '../platform/database/table.ts';

export interface TransactionRow {
  id: string;
  cardId: string;
  type: TransactionType;
  status: TransactionStatus;
  amountUv: number;
  feeUv: number;
  balanceAfterUv: number | null;
  month: Month;
  /** What the row adds to the budget's spend in `spendMonth`. Negative for a refund. */
  spendUv: number;
  /** Differs from `month` for a refund, or for the charge of a hold, from an earlier month. */
  spendMonth: Month;
  isOverBudget: boolean;
  failureReason: FailureReason | null;
  counterpartyName: string | null;
  counterpartyCardId: string | null;
  stationId: string | null;
  operatorId: string | null;
  /** For a `fuel_correction`, the litres taken off the sale. */
  litres: string | null;
  fuelType: FuelType | null;
  unitPriceUv: number | null;
  externalRef: string | null;
  note: string | null;
  driverName: string | null;
  pointsEarned: number;
  pointsConverted: number | null;
  pointsDeductionUv: number | null;
  /** With `uvPerPoint`, the points rule at the time of a sale. */
  pointsPerUvSpent: string | null;
  uvPerPoint: string | null;
  reversesTransactionId: string | null;
  reversedUv: number;
  createdAt: Date;
}

export const transactionsTable = defineTable<TransactionRow>()({
  name: 'transactions',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    type: 'text',
    status: 'text',
    amountUv: 'bigint',
    feeUv: 'bigint',
    balanceAfterUv: 'bigint',
    month: 'text',
    spendUv: 'bigint',
    spendMonth: 'text',
    isOverBudget: 'boolean',
    failureReason: 'text',
    counterpartyName: 'text',
    counterpartyCardId: 'uuid',
    stationId: 'uuid',
    operatorId: 'uuid',
    litres: 'numeric',
    fuelType: 'text',
    unitPriceUv: 'bigint',
    externalRef: 'text',
    note: 'text',
    driverName: 'text',
    pointsEarned: 'bigint',
    pointsConverted: 'bigint',
    pointsDeductionUv: 'bigint',
    pointsPerUvSpent: 'numeric',
    uvPerPoint: 'numeric',
    reversesTransactionId: 'uuid',
    reversedUv: 'bigint',
    createdAt: 'timestamptz',
  },
  mutableFields: [
    'status',
    'failureReason',
    'month',
    'balanceAfterUv',
    'externalRef',
    'reversedUv',
  ],
});

/** Absent fields are left out of the JSON, to keep it small on a slow connection. */
export function toTransaction(row: TransactionRow): Transaction {
  return {
    id: row.id,
    cardId: row.cardId,
    receiptNumber: getReceiptNumber(row.id),
    type: row.type,
    status: row.status,
    amountUv: row.amountUv,
    feeUv: row.feeUv,
    pointsEarned: row.pointsEarned,
    isOverBudget: row.isOverBudget,
    month: row.month,
    createdAt: row.createdAt.toISOString(),
    balanceAfterUv: row.balanceAfterUv ?? undefined,
    failureReason: row.failureReason ?? undefined,
    counterpartyName: row.counterpartyName ?? undefined,
    counterpartyCardId: row.counterpartyCardId ?? undefined,
    stationId: row.stationId ?? undefined,
    litres: row.litres ?? undefined,
    fuelType: row.fuelType ?? undefined,
    unitPriceUv: row.unitPriceUv ?? undefined,
    operatorId: row.operatorId ?? undefined,
    externalRef: row.externalRef ?? undefined,
    note: row.note ?? undefined,
    driverName: row.driverName ?? undefined,
    pointsConverted: row.pointsConverted ?? undefined,
    pointsDeductionUv: row.pointsDeductionUv ?? undefined,
    reversesTransactionId: row.reversesTransactionId ?? undefined,
    reversedUv: row.reversedUv > 0 ? row.reversedUv : undefined,
  };
}
