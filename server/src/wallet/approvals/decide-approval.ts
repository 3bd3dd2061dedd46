import { extendOperation } from '../../operations/extend-operation.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { approvalsTable } from '../../tables/approvals.ts';
import type { ApprovalEffect } from './approval-kind.ts';
import { logApproval } from './log-approval.ts';

/** Commits the approval and its money together. */
export function grantApproval(
  id: string,
  staffId: string,
  moneyOperation: Operation<ApprovalEffect>,
): Operation<undefined> {
  return extendOperation(moneyOperation, {
    rows: { approval: lockRow(approvalsTable, id) },
    decide({ approval }, decideMoney, now) {
      if (approval.status !== 'pending') {
        return refuseOperation({ code: 'conflict', reason: `already_${approval.status}` });
      }
      if (approval.requestedBy === staffId) {
        return refuseOperation({ code: 'forbidden', reason: 'second_person_required' });
      }
      const decision = decideMoney();
      if (decision.outcome === 'refused') return refuseOperation(decision.refusal);
      const { amountUv } = decision.result;
      if (amountUv !== approval.amountUv) {
        return refuseOperation({
          code: 'figures_changed',
          reason: 'approval_outdated',
          figures: { amountUv },
        });
      }
      return acceptOperation(undefined, [
        ...decision.writes,
        updateRow(approvalsTable, id, { status: 'approved', decidedBy: staffId, decidedAt: now }),
        logApproval('approval_granted', approval, staffId, now),
      ]);
    },
  });
}

/** The requester may reject their own request, since that moves no money. */
export function rejectApproval(
  id: string,
  staffId: string,
  rejectionReason: string,
): Operation<undefined> {
  return defineOperation({
    name: 'reject-approval',
    rows: { approval: lockRow(approvalsTable, id) },
    decide({ approval }, now) {
      if (approval.status !== 'pending') {
        return refuseOperation({ code: 'conflict', reason: `already_${approval.status}` });
      }
      const decision = { decidedBy: staffId, decidedAt: now, rejectionReason };
      return acceptOperation(undefined, [
        updateRow(approvalsTable, id, { status: 'rejected', ...decision }),
        logApproval('approval_rejected', approval, staffId, now),
      ]);
    },
  });
}
