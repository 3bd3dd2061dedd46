import { logStaffAction } from '../../../access/staff-log.ts';
import { extendOperation } from '../../../operations/extend-operation.ts';
import {
  acceptOperation,
  appendWrites,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow, readRows } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import type { Services } from '../../../services.ts';
import { pendingApprovalsBySubject } from '../../../tables/approvals.ts';
import { reviewItemsTable } from '../../../tables/review-items.ts';
import { findChangeRefusal, getOpenItem } from './open-item.ts';
import { settleLateCharge } from './settle-late-charge.ts';

const EMPTY_OPERATION: Operation<unknown> = {
  name: 'dismiss-review-item',
  rows: {},
  decide: () => acceptOperation(undefined),
};

/** Closes an item and moves no money, so one person may do it. A late charge is also rejected. */
export async function dismissReviewItem(
  { id, reason, staffId }: { id: string; reason: string; staffId: string },
  services: Services,
): Promise<Operation<unknown>> {
  const item = await getOpenItem(id, services);
  const { kind, cardId } = item;
  const operation =
    kind === 'late_charge' ? await settleLateCharge(item, 'reject', services) : EMPTY_OPERATION;
  return extendOperation(operation, {
    rows: {
      lockedItem: lockRow(reviewItemsTable, id),
      approvals: readRows(pendingApprovalsBySubject, id),
    },
    decide({ lockedItem, approvals }, decideOperation, now) {
      const refusal = findChangeRefusal(item, lockedItem);
      if (refusal) return refuseOperation(refusal);
      if (approvals.length > 0) {
        return refuseOperation({ code: 'conflict', reason: 'approval_pending' });
      }
      return appendWrites(decideOperation(), [
        updateRow(reviewItemsTable, id, {
          settledAt: now,
          resolution: 'dismissed',
          dismissalReason: reason,
        }),
        logStaffAction({ staffId, action: 'review_item_dismissed', subjectId: id, cardId }, now),
      ]);
    },
  });
}
