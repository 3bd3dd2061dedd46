import { randomUUID } from 'node:crypto';
import { isEqual } from 'es-toolkit';
import type { Database } from '../platform/database/connection.ts';
import { insertRow, type RowWrite } from '../platform/database/row-writes.ts';
import { defineTable } from '../platform/database/table.ts';
import { insertRows } from '../platform/database/write-rows.ts';

/** The log cannot be erased, so an entry names a holder only by `cardId`, and holds no secret. */
export interface StaffAction {
  /** Null for a server command. */
  staffId: string | null;
  /** A snake_case identifier in the past tense, such as `station_updated`. */
  action: string;
  subjectId?: string;
  subjectName?: string;
  /** The holder who was looked at or affected. */
  cardId?: string | null;
  details?: object;
}

interface StaffLogRow extends StaffAction {
  id: string;
  createdAt: Date;
}

const staffLogTable = defineTable<StaffLogRow>()({
  name: 'staff_log',
  columns: {
    id: 'uuid',
    staffId: 'uuid',
    action: 'text',
    subjectId: 'text',
    subjectName: 'text',
    cardId: 'uuid',
    details: 'jsonb',
    createdAt: 'timestamptz',
  },
  mutableFields: [],
});

function toLogRow(action: StaffAction, now: Date): StaffLogRow {
  return { ...action, id: randomUUID(), details: action.details ?? {}, createdAt: now };
}

/** The log entry as one of an operation's writes. */
export function logStaffAction(action: StaffAction, now: Date): RowWrite {
  return insertRow(staffLogTable, toLogRow(action, now));
}

/** Writes log entries in the transaction that makes the change. */
export function insertStaffLog(
  transaction: Database,
  actions: StaffAction | StaffAction[],
  now: Date,
): Promise<void> {
  const rows = [actions].flat().map((action) => toLogRow(action, now));
  return insertRows(transaction, staffLogTable, rows);
}

/** The fields of `changes` that differ from `row`, as `details` that the log page shows. */
export function describeChanges<Row extends object>(
  row: Row,
  changes: Partial<Row>,
): Record<string, { from: unknown; to: unknown }> {
  const entries = Object.entries<unknown>(changes as Record<string, unknown>)
    .map(([field, to]) => [field, { from: row[field as keyof Row], to }] as const)
    .filter(([, { from, to }]) => to !== undefined && !isEqual(from, to));
  return Object.fromEntries(entries);
}
