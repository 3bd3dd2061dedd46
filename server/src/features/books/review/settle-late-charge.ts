import { acceptOperation, defineOperation, type Operation } from '../../../operations/operation.ts';
import type { Services } from '../../../services.ts';
import { paymentRequestsTable } from '../../../tables/payment-requests.ts';
import type { ReviewItemRow } from '../../../tables/review-items.ts';
import { decideLateCharge, type LateChargeResolution } from '../../../wallet/late-charge.ts';
import { lockSaleRows } from '../../../wallet/sale.ts';
import type { ReviewEffect } from './collection-correction.ts';

export async function settleLateCharge(
  item: ReviewItemRow,
  resolution: LateChargeResolution,
  { loader }: Services,
): Promise<Operation<ReviewEffect>> {
  const request = await loader.getRow(paymentRequestsTable.byId, item.reference);
  return defineOperation({
    name: 'settle-late-charge',
    rows: lockSaleRows(request),
    decide(rows, now) {
      const decision = decideLateCharge(rows, resolution, now);
      if (decision.outcome === 'refused') return decision;
      const { stationName, amountUv } = decision.result;
      const cardId = resolution === 'charge_holder' ? item.cardId : null;
      const effect = { subjectName: stationName, cardId, amountUv: -amountUv, correctionUv: 0 };
      return acceptOperation(effect, decision.writes);
    },
  });
}
