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
import { cardsTable } from '../../../tables/cards.ts';
import { refundsTable } from '../../../tables/refunds.ts';
import type { ApprovalKind } from '../../../wallet/approvals/approval-kind.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';

/**
 * Staff send the money only after this commits, which is when they first see the payee. The holder
 * can cancel until then, so a refund is never both sent and returned to the card.
 */
export const refundKind: ApprovalKind<'refund'> = {
  name: 'refund',
  summary: 'pay a refund',
  requesterAccess: financeAccess,
  detailSchemas: { refundId: uuidSchema.required() },
  async createOperation({ refundId }, approval, { loader }) {
    const { cardId } = await getRequestedRow(loader, refundsTable, refundId);
    return defineOperation({
      name: 'pay-refund',
      rows: { card: lockRow(cardsTable, cardId), refund: lockRow(refundsTable, refundId) },
      decide({ card, refund: { status, amountUv, payeePhone } }) {
        if (status !== 'pending') {
          return refuseOperation({ code: 'conflict', reason: `refund_${status}` });
        }
        // A thief may hold the payee's SIM, or may have changed the card's number.
        if (card.status === 'frozen')
          return refuseOperation({ code: 'conflict', reason: 'card_frozen' });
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
    });
  },
};
