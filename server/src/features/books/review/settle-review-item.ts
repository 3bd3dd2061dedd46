import { MONEY_RESOLUTIONS } from '@fuel-card/domain/books';
import Joi from 'joi';
import { staffAccess } from '../../../access/staff-access.ts';
import { uuidSchema } from '../../../http/schemas.ts';
import { extendOperation } from '../../../operations/extend-operation.ts';
import { acceptOperation, refuseOperation, type Operation } from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import type { Services } from '../../../services.ts';
import { reviewItemsTable, type ReviewItemRow } from '../../../tables/review-items.ts';
import { topUpsTable } from '../../../tables/top-ups.ts';
import type { ApprovalIdentity, ApprovalKind } from '../../../wallet/approvals/approval-kind.ts';
import type { ApprovalDetails } from '../../../wallet/approvals/contract.ts';
import type { ReviewEffect } from './collection-correction.ts';
import { findChangeRefusal, getOpenItem } from './open-item.ts';
import { settleExtraPayment } from './settle-extra-payment.ts';
import { settleLateCharge } from './settle-late-charge.ts';
import { settleTopUpItem } from './settle-top-up-item.ts';

async function createMoneyOperation(
  item: ReviewItemRow,
  request: ApprovalDetails['review'],
  approval: ApprovalIdentity,
  services: Services,
): Promise<Operation<ReviewEffect>> {
  if (item.kind === 'late_charge') {
    const resolution = request.resolution === 'card' ? 'charge_holder' : 'write_off';
    return settleLateCharge(item, resolution, services);
  }
  if (item.kind === 'unknown_reference' || item.kind === 'duplicate_payment') {
    return settleExtraPayment(item, request, approval, services);
  }
  const topUp = await services.loader.getRow(topUpsTable.byId, item.reference);
  return settleTopUpItem(item, topUp, request.resolution, approval);
}

export const reviewKind: ApprovalKind<'review'> = {
  name: 'review',
  summary: 'settle a review item',
  requesterAccess: staffAccess,
  detailSchemas: {
    reviewItemId: uuidSchema.required(),
    resolution: Joi.string()
      .valid(...MONEY_RESOLUTIONS)
      .required(),
    cardId: uuidSchema,
  },
  async createOperation(request, approval, services) {
    const item = await getOpenItem(request.reviewItemId, services);
    return extendOperation(await createMoneyOperation(item, request, approval, services), {
      rows: { lockedItem: lockRow(reviewItemsTable, item.id) },
      decide({ lockedItem }, decideMoney, now) {
        const refusal = findChangeRefusal(item, lockedItem);
        if (refusal) return refuseOperation(refusal);
        const decision = decideMoney();
        if (decision.outcome === 'refused') return decision;
        const { correctionUv, ...effect } = decision.result;
        return acceptOperation({ ...effect, subjectId: item.id }, [
          ...decision.writes,
          updateRow(reviewItemsTable, item.id, {
            cardId: item.cardId ?? effect.cardId ?? null,
            settledAt: now,
            resolution: request.resolution,
            approvalId: approval.id,
            correctionUv,
          }),
        ]);
      },
    });
  },
};
