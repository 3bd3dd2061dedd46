import Joi from 'joi';
import { staffAccess } from '../../../access/staff-access.ts';
import { amountSchema, uuidSchema } from '../../../http/schemas.ts';
import { ADJUSTMENTS_ACCOUNT, getCardAccount } from '../../../ledger/accounts.ts';
import { postToLedger } from '../../../ledger/ledger.ts';
import { acceptOperation, defineOperation } from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { cardsTable } from '../../../tables/cards.ts';
import type { ApprovalKind } from '../../../wallet/approvals/approval-kind.ts';
import { createSignedMovement, recordAdjustment } from '../card-adjustment.ts';

export const adjustmentKind: ApprovalKind<'adjustment'> = {
  name: 'adjustment',
  summary: 'credit or debit a card',
  requesterAccess: staffAccess,
  detailSchemas: {
    cardId: uuidSchema.required(),
    direction: Joi.string().valid('credit', 'debit').required(),
    amountUv: amountSchema.required(),
  },
  createOperation: (details, approval) =>
    defineOperation({
      name: 'adjust-card',
      rows: { card: lockRow(cardsTable, details.cardId) },
      decide({ card }, now) {
        const amountUv = details.direction === 'credit' ? details.amountUv : -details.amountUv;
        const adjustment = recordAdjustment(card, amountUv, approval, now);
        if (adjustment.outcome === 'refused') return adjustment;
        const movement = createSignedMovement(
          amountUv,
          ADJUSTMENTS_ACCOUNT,
          getCardAccount(card.id),
        );
        return acceptOperation({ subjectId: card.id, cardId: card.id, amountUv }, [
          postToLedger({ id: approval.id, movements: [movement] }),
          ...adjustment.writes,
        ]);
      },
    }),
};
