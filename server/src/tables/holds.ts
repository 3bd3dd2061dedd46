import type { Month } from '@fuel-card/domain/month';
import { defineTable } from '../platform/database/table.ts';

/** Money set aside on a card. Until released, it counts in `heldUv` and in its month's spend. */
export interface HoldRow {
  id: string;
  cardId: string;
  amountUv: number;
  spendMonth: Month;
  createdAt: Date;
  releasedAt: Date | null;
}

export const holdsTable = defineTable<HoldRow>()({
  name: 'holds',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    amountUv: 'bigint',
    spendMonth: 'text',
    createdAt: 'timestamptz',
    releasedAt: 'timestamptz',
  },
  mutableFields: ['releasedAt'],
});
