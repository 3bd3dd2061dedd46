import {
  refuseOperation,
  replaceOperation,
  type Operation,
  type SpeculativeOperation,
} from '../../operations/operation.ts';
import type { PaymentRequestRow } from '../../tables/payment-requests.ts';
import { isDriverSale } from '../../wallet/fleet/driver-sale.ts';
import type { SaleIds } from '../../wallet/sale.ts';

/**
 * The answer of the holder `cardId` to a request, on the assumption that their own card pays.
 * Another holder's request is `not_found`.
 */
export function answerSale<Result>(
  requestId: string,
  cardId: string,
  createAnswer: (ids: SaleIds) => Operation<Result>,
): SpeculativeOperation<Result> {
  const ownCardAnswer = createAnswer({ id: requestId, holderCardId: cardId, payingCardId: cardId });
  return {
    ...ownCardAnswer,
    decide(rows, now) {
      const request = rows.request as PaymentRequestRow;
      if (request.holderCardId !== cardId) return refuseOperation({ code: 'not_found' });
      if (isDriverSale(request)) return replaceOperation(createAnswer(request));
      return ownCardAnswer.decide(rows, now);
    },
  };
}
