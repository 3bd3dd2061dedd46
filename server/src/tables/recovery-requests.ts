import type { RecoveryStatus } from '@fuel-card/domain/support';
import { updateRow, type RowWrite } from '../platform/database/row-writes.ts';
import { defineSelector, defineTable } from '../platform/database/table.ts';

/** A request to reset the PIN without a recovery code. Its card's lock covers it. */
export interface RecoveryRequestRow {
  id: string;
  cardId: string;
  status: RecoveryStatus;
  /** Shown only on the requesting device. The holder reads it to staff. */
  requestNumber: string;
  /** Only the device that holds this key can complete the request. */
  deviceKeyHash: string;
  deviceName: string | null;
  createdAt: Date;
  approvedBy: string | null;
  approvedAt: Date | null;
  /** The end of the wait that follows the identity check. */
  readyAt: Date | null;
  expiresAt: Date;
  closedAt: Date | null;
}

export const recoveryRequestsTable = defineTable<RecoveryRequestRow>()({
  name: 'recovery_requests',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    status: 'text',
    requestNumber: 'text',
    deviceKeyHash: 'text',
    deviceName: 'text',
    createdAt: 'timestamptz',
    approvedBy: 'uuid',
    approvedAt: 'timestamptz',
    readyAt: 'timestamptz',
    expiresAt: 'timestamptz',
    closedAt: 'timestamptz',
  },
  mutableFields: ['status', 'approvedBy', 'approvedAt', 'readyAt', 'expiresAt', 'closedAt'],
});

/** A unique index allows at most one. */
export const openRecoveryRequestsByCard = defineSelector(
  recoveryRequestsTable,
  'cardId',
  'closed_at is null',
);

export function closeRecoveryRequests(
  requests: RecoveryRequestRow[],
  status: Exclude<RecoveryStatus, 'pending' | 'approved'>,
  now: Date,
): RowWrite[] {
  return requests.map(({ id }) => updateRow(recoveryRequestsTable, id, { status, closedAt: now }));
}
