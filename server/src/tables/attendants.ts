import { defineTable } from '../platform/database/table.ts';

/** An attendant or a supervisor of one station. A removed one is kept, as sales refer to it. */
export interface AttendantRow {
  id: string;
  stationId: string;
  name: string;
  role: 'attendant' | 'supervisor';
  pinHash: string;
  /** A temporary PIN was seen by someone else, so it can only be used to choose a new one. */
  hasTemporaryPin: boolean;
  failedPinCount: number;
  blockedUntil: Date | null;
  createdAt: Date;
  removedAt: Date | null;
}

export const attendantsTable = defineTable<AttendantRow>()({
  name: 'attendants',
  columns: {
    id: 'uuid',
    stationId: 'uuid',
    name: 'text',
    role: 'text',
    pinHash: 'text',
    hasTemporaryPin: 'boolean',
    failedPinCount: 'integer',
    blockedUntil: 'timestamptz',
    createdAt: 'timestamptz',
    removedAt: 'timestamptz',
  },
  mutableFields: ['pinHash', 'hasTemporaryPin', 'failedPinCount', 'blockedUntil'],
});
