import { randomUUIDv7 } from 'node:crypto';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import type { RefusalCode } from '@fuel-card/domain/refusal';
import { placeHold } from '../../card/holds.ts';
import type { PinAttempt } from '../../card/pin.ts';
import { createHoldPlacedTexts } from '../../notices/hold-texts.ts';
import { appendWrites, defineOperation, type Operation } from '../../operations/operation.ts';
import { createAuthorization, sendHoldNotice } from '../../wallet/held-sale.ts';
import {
  acceptRequestChanges,
  createFuelDraft,
  lockSaleRows,
  updateRequest,
  type SaleIds,
} from '../../wallet/sale.ts';
import { authorizeSale } from './authorize-sale.ts';
import { findAnswerRefusal } from './pending-request.ts';

/**
 * After any other refusal, the holder can retry with the right PIN or a lower ceiling. A company's
 * balance refuses with `forbidden`, so that a driver cannot find it by trying one ceiling after another.
 */
const FINAL_REFUSAL_CODES: RefusalCode[] = ['card_blocked', 'forbidden'];

/** Holds `ceilingUv` on the card, after the same checks as a debit of that amount. */
export function approveFill(
  ids: SaleIds,
  ceilingUv: number,
  pinAttempt: PinAttempt,
): Operation<PaymentRequest> {
  return defineOperation({
    name: 'approve-fill',
    rows: lockSaleRows(ids),
    decide(rows, now) {
      const { request } = rows;
      const answerRefusal = findAnswerRefusal(rows, 'fill', now);
      if (answerRefusal) return answerRefusal;

      const draft = createFuelDraft(rows, { amountUv: ceilingUv, litres: null });
      const debit = authorizeSale(rows, draft, pinAttempt, now);
      if (debit.outcome === 'refused') {
        if (!FINAL_REFUSAL_CODES.includes(debit.refusal.code)) return debit;
        return appendWrites(debit, updateRequest(request, { status: 'declined' }));
      }

      const hold = { id: randomUUIDv7(), amountUv: ceilingUv };
      const texts = createHoldPlacedTexts(ceilingUv, request.stationName);
      return appendWrites(acceptRequestChanges(request, createAuthorization(hold, now), now), [
        ...debit.writes,
        ...placeHold(hold.id, debit.result),
        ...sendHoldNotice(rows, texts, now),
      ]);
    },
  });
}
