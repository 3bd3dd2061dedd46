import { defineTable } from '../platform/database/table.ts';

/** Money owed back by Mobile Money. The pending rows add up to the `refunds_owed` account. */
export interface RefundRow {
  id: string;
  cardId: string;
  amountUv: number;
  payeePhone: string | null;
  /** Once `approved`, the money has left `refunds_owed` and the holder can no longer cancel. */
  status: 'pending' | 'approved' | 'paid' | 'cancelled';
  createdAt: Date;
  closedAt: Date | null;
}

export const refundsTable = defineTable<RefundRow>()({
  name: 'refunds',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    amountUv: 'bigint',
    payeePhone: 'text',
    status: 'text',
    createdAt: 'timestamptz',
    closedAt: 'timestamptz',
  },
  mutableFields: ['payeePhone', 'status', 'closedAt'],
});
