import { defineTable } from '../platform/database/table.ts';

/** A period of sales on one terminal. It stores no totals: they are summed on reading. */
export interface ShiftRow {
  id: string;
  stationId: string;
  terminalId: string;
  /** Counts the terminal's shifts from 1. */
  number: number;
  openedBy: string;
  openedAt: Date;
  closedBy: string | null;
  closedAt: Date | null;
}

export const shiftsTable = defineTable<ShiftRow>()({
  name: 'shifts',
  columns: {
    id: 'uuid',
    stationId: 'uuid',
    terminalId: 'uuid',
    number: 'integer',
    openedBy: 'uuid',
    openedAt: 'timestamptz',
    closedBy: 'uuid',
    closedAt: 'timestamptz',
  },
  mutableFields: ['closedBy', 'closedAt'],
});
