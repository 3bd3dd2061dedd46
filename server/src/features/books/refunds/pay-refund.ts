import { financeAccess } from '../../../access/staff-access.ts';
import { uuidSchema } from '../../../http/schemas.ts';
import { BANK_ACCOUNT, REFUNDS_OWED_ACCOUNT } from '../../../ledger/accounts.ts';
import { postToLedger } from '../../../ledger/ledger.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
} from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { refundsTable } from '../../../tables/refunds.ts';
import type { ApprovalKind } from '../../../wallet/approvals/approval-kind.ts';

/**
 * Staff send the money only after this commits, which is when they first see the payee. The holder
 * can cancel until then, so a refund is never both sent and returned to the card.
 */
export const refundKind: ApprovalKind<'refund'> = {
  name: 'refund',
  summary: 'pay a refund',
  requesterAccess: financeAccess,
  detailSchemas: { refundId: uuidSchema.required() },
  createOperation: ({ refundId }, approval) =>
    defineOperation({
      name: 'pay-refund',
      rows: { refund: lockRow(refundsTable, refundId) },
      decide({ refund: { status, cardId, amountUv, payeePhone } }) {
        if (status !== 'pending') {
          return refuseOperation({ code: 'conflict', reason: `refund_${status}` });
        }
        // Support has detached the number. The refund waits for the next one.
        if (!payeePhone) return refuseOperation({ code: 'conflict', reason: 'payee_missing' });
        return acceptOperation({ subjectId: refundId, cardId, amountUv }, [
          postToLedger({
            id: approval.id,
            movements: [
              { unit: 'uv', amount: amountUv, from: REFUNDS_OWED_ACCOUNT, to: BANK_ACCOUNT },
            ],
          }),
          updateRow(refundsTable, refundId, { status: 'approved' }),
        ]);
      },
    }),
};
