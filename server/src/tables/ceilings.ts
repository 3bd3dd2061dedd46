import { defineTable } from '../platform/database/table.ts';

/** The id of the table's only row. */
export const CEILINGS_ID = 'current';

/** A regulator's limits on each card. Null means no limit. */
export interface CeilingsRow {
  id: string;
  maxBalanceUv: number | null;
  maxMonthlyTopUpUv: number | null;
  maxDailyTransferUv: number | null;
}

export const ceilingsTable = defineTable<CeilingsRow>()({
  name: 'ceilings',
  columns: {
    id: 'text',
    maxBalanceUv: 'bigint',
    maxMonthlyTopUpUv: 'bigint',
    maxDailyTransferUv: 'bigint',
  },
  mutableFields: [],
});
