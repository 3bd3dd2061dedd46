import { defineTable } from '../platform/database/table.ts';

export interface OperatorRow {
  id: string;
  name: string;
  code: string | null;
  logoUrl: string | null;
  ratePercent: string;
  minAmount: number;
  maxAmount: number;
  active: boolean;
}

export const operatorsTable = defineTable<OperatorRow>()({
  name: 'mobile_money_operators',
  columns: {
    id: 'uuid',
    name: 'text',
    code: 'text',
    logoUrl: 'text',
    ratePercent: 'numeric',
    minAmount: 'bigint',
    maxAmount: 'bigint',
    active: 'boolean',
  },
  mutableFields: [],
});
