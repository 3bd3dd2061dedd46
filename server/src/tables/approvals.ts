import { defineSelector, defineTable } from '../platform/database/table.ts';

/** A staff member's request to move money, and a second person's decision. */
export interface ApprovalRow {
  id: string;
  kind: string;
  details: object;
  subjectId: string;
  subjectName: string | null;
  cardId: string | null;
  amountUv: number;
  reason: string;
  reference: string;
  /** `reference` without letter case, accents, spaces or punctuation. */
  referenceKey: string;
  status: 'pending' | 'approved' | 'rejected';
  requestedBy: string;
  requestedAt: Date;
  decidedBy: string | null;
  decidedAt: Date | null;
  rejectionReason: string | null;
}

export const approvalsTable = defineTable<ApprovalRow>()({
  name: 'approvals',
  columns: {
    id: 'uuid',
    kind: 'text',
    details: 'jsonb',
    subjectId: 'uuid',
    subjectName: 'text',
    cardId: 'uuid',
    amountUv: 'bigint',
    reason: 'text',
    reference: 'text',
    referenceKey: 'text',
    status: 'text',
    requestedBy: 'uuid',
    requestedAt: 'timestamptz',
    decidedBy: 'uuid',
    decidedAt: 'timestamptz',
    rejectionReason: 'text',
  },
  mutableFields: ['status', 'decidedBy', 'decidedAt', 'rejectionReason'],
});

/** A rejected request frees its reference. */
export const approvalsByReference = defineSelector(
  approvalsTable,
  'referenceKey',
  `status <> 'rejected'`,
);

export const pendingApprovalsBySubject = defineSelector(
  approvalsTable,
  'subjectId',
  `status = 'pending'`,
);
