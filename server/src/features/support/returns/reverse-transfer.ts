import { supportAccess } from '../../../access/staff-access.ts';
import { createTransaction } from '../../../card/transactions.ts';
import { uuidSchema } from '../../../http/schemas.ts';
import { acceptOperation, defineOperation } from '../../../operations/operation.ts';
import type { ApprovalEffect, ApprovalKind } from '../../../wallet/approvals/approval-kind.ts';
import {
  draftReturn,
  getTransfer,
  lockTransfer,
  settleReturn,
  type TransferRows,
} from './transfer-return.ts';

/** It works on a frozen card too, so that staff can freeze a fraudster's card first. */
export const transferReversalKind: ApprovalKind<'transfer-reversal'> = {
  name: 'transfer-reversal',
  summary: 'reverse what remains of a transfer',
  requesterAccess: supportAccess,
  detailSchemas: { transactionId: uuidSchema.required() },
  createOperation: async ({ transactionId }, approval, { loader }) =>
    defineOperation<TransferRows, ApprovalEffect>({
      name: 'reverse-transfer',
      rows: lockTransfer(await getTransfer(loader, transactionId)),
      decide(rows, now) {
        const drafting = draftReturn(rows);
        if (drafting.outcome === 'refused') return drafting;
        const debit = createTransaction(
          rows.recipientCard,
          { ...drafting.result, id: approval.id },
          now,
        );
        const effect = { subjectId: rows.sent.id, cardId: debit.cardId, amountUv: debit.amountUv };
        return acceptOperation(effect, settleReturn(rows, debit, now).writes);
      },
    }),
};
