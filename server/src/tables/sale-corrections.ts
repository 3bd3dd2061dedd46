import { defineSelector, defineTable } from '../platform/database/table.ts';

export interface SaleCorrectionRow {
  /** The id of the `fuel_correction` transaction, and of its posting. */
  id: string;
  requestId: string;
  supervisorId: string;
  reason: string;
  /** With `netLitres`, what remains of the sale after this correction. */
  netAmountUv: number;
  netLitres: string;
  createdAt: Date;
}

export const saleCorrectionsTable = defineTable<SaleCorrectionRow>()({
  name: 'sale_corrections',
  columns: {
    id: 'uuid',
    requestId: 'uuid',
    supervisorId: 'uuid',
    reason: 'text',
    netAmountUv: 'bigint',
    netLitres: 'numeric',
    createdAt: 'timestamptz',
  },
  mutableFields: [],
});

export const correctionsByRequest = defineSelector(saleCorrectionsTable, 'requestId');
