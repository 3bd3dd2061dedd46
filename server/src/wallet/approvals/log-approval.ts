import { logStaffAction } from '../../access/staff-log.ts';
import type { Write } from '../../operations/operation.ts';
import type { ApprovalRow } from '../../tables/approvals.ts';

export function logApproval(
  action: 'approval_requested' | 'approval_granted' | 'approval_rejected',
  { id, kind, subjectName, cardId, amountUv, reference }: ApprovalRow,
  staffId: string,
  now: Date,
): Write {
  const subject = { subjectId: id, subjectName: subjectName ?? undefined, cardId };
  return logStaffAction(
    { staffId, action, ...subject, details: { kind, amountUv, reference } },
    now,
  );
}
