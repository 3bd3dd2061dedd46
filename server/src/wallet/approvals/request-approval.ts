import { normalizeSearchText } from '@fuel-card/domain/search-text';
import { extendOperation } from '../../operations/extend-operation.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { readRows } from '../../operations/row-requests.ts';
import { insertRow } from '../../platform/database/row-writes.ts';
import {
  approvalsByReference,
  approvalsTable,
  pendingApprovalsBySubject,
  type ApprovalRow,
} from '../../tables/approvals.ts';
import type { ApprovalEffect } from './approval-kind.ts';
import { logApproval } from './log-approval.ts';

type ApprovalRequest = Pick<
  ApprovalRow,
  'id' | 'kind' | 'details' | 'reason' | 'reference' | 'requestedBy'
>;

/** `Ticket 42`, `ticket-42` and `TICKET42` are one reference. */
export function getReferenceKey(reference: string): string {
  return normalizeSearchText(reference.normalize('NFKC')).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Decides `operation` under its locks, and discards its writes. */
export function simulateOperation<Result>(operation: Operation<Result>): Operation<Result> {
  return extendOperation(operation, {
    rows: {},
    decide: (_, decideOperation) => ({ ...decideOperation(), writes: [] }),
  });
}

/** Stores a request for a second person to decide. It moves no money. */
export function requestApproval(
  request: ApprovalRequest,
  effect: ApprovalEffect,
): Operation<undefined> {
  const referenceKey = getReferenceKey(request.reference);
  return defineOperation({
    name: 'request-approval',
    // Unique indexes back both reads: the loser of a race is decided again, and then refused.
    rows: {
      sameReference: readRows(approvalsByReference, referenceKey),
      sameSubject: readRows(pendingApprovalsBySubject, effect.subjectId),
    },
    decide({ sameReference, sameSubject }, now) {
      if (sameReference.length > 0) {
        return refuseOperation({
          code: 'conflict',
          reason: 'reference_used',
          fields: { reference: 'reference_used' },
        });
      }
      if (sameSubject.some(({ kind }) => kind === request.kind)) {
        return refuseOperation({ code: 'conflict', reason: 'approval_pending' });
      }
      const approval: ApprovalRow = {
        ...request,
        ...effect,
        subjectName: effect.subjectName ?? null,
        cardId: effect.cardId ?? null,
        referenceKey,
        status: 'pending',
        requestedAt: now,
        decidedBy: null,
        decidedAt: null,
        rejectionReason: null,
      };
      return acceptOperation(undefined, [
        insertRow(approvalsTable, approval),
        logApproval('approval_requested', approval, request.requestedBy, now),
      ]);
    },
  });
}
