import { randomUUIDv7 } from 'node:crypto';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { authorizeDebit } from '../../card/debit.ts';
import { placeHold } from '../../card/holds.ts';
import type { PinAttempt } from '../../card/pin.ts';
import { createHoldPlacedTexts } from '../../notices/hold-texts.ts';
import { sendNotice } from '../../notices/notice-writes.ts';
import { appendWrites, defineOperation, type Operation } from '../../operations/operation.ts';
import { createAuthorization } from '../../wallet/held-sale.ts';
import {
  acceptRequestChanges,
  createFuelDraft,
  lockSaleRows,
  updateRequest,
  type SaleIds,
} from '../../wallet/sale.ts';
import { findAnswerRefusal } from './pending-request.ts';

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
      const { holderCard, payingCard, request } = rows;
      const answerRefusal = findAnswerRefusal(rows, 'fill', now);
      if (answerRefusal) return answerRefusal;

      const draft = { ...createFuelDraft({ ...request, amountUv: ceilingUv }), litres: null };
      const debit = authorizeDebit({ holderCard, payingCard, pinAttempt, draft }, now);
      if (debit.outcome === 'refused') {
        // After any other refusal, the holder can retry with the right PIN or a lower ceiling.
        if (debit.refusal.code !== 'card_blocked') return debit;
        return appendWrites(debit, updateRequest(request, { status: 'declined' }));
      }

      const hold = { id: randomUUIDv7(), amountUv: ceilingUv };
      const texts = createHoldPlacedTexts(ceilingUv, request.stationName);
      return appendWrites(acceptRequestChanges(request, createAuthorization(hold, now), now), [
        ...debit.writes,
        ...placeHold(hold.id, debit.result),
        sendNotice({ cardId: payingCard.id, texts }, now),
      ]);
    },
  });
}
