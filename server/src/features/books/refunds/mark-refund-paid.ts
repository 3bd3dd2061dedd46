import { formatUv } from '@fuel-card/domain/format';
import { logStaffAction } from '../../../access/staff-log.ts';
import { sendNotice } from '../../../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
  type Write,
} from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { refundsTable, type RefundRow } from '../../../tables/refunds.ts';

function sendPaidNotice({ id, cardId, amountUv }: RefundRow, now: Date): Write {
  const texts = {
    fr: { title: 'Remboursement envoyé', body: `${formatUv(amountUv, 'fr')} · Mobile Money` },
    en: { title: 'Refund sent', body: `${formatUv(amountUv, 'en')} · Mobile Money` },
  };
  return sendNotice({ cardId, transactionId: id, texts }, now);
}

/** Records that an approved refund was sent, and erases its payee. */
export function markRefundPaid({ id, cardId }: RefundRow, staffId: string): Operation<undefined> {
  return defineOperation({
    name: 'mark-refund-paid',
    rows: { card: lockRow(cardsTable, cardId), refund: lockRow(refundsTable, id) },
    decide({ card, refund }, now) {
      if (refund.status !== 'approved') {
        return refuseOperation({ code: 'conflict', reason: `refund_${refund.status}` });
      }
      return acceptOperation(undefined, [
        updateRow(refundsTable, id, { status: 'paid', payeePhone: null, closedAt: now }),
        logStaffAction({ staffId, action: 'refund_paid', subjectId: id, cardId }, now),
        ...(card.status === 'closed' ? [] : [sendPaidNotice(refund, now)]),
      ]);
    },
  });
}
