import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { cardsTable, updateCard } from '../../../tables/cards.ts';
import { sendSupportNotice } from '../notices.ts';

/** Safe to repeat. It opens no session and resets no count of wrong PINs. */
export function unfreezeCard(cardId: string): Operation<EmptyResponse> {
  return defineOperation({
    name: 'unfreeze-card',
    rows: { card: lockRow(cardsTable, cardId) },
    decide({ card }, now) {
      if (card.status === 'closed')
        return refuseOperation({ code: 'conflict', reason: 'account_deleted' });
      if (card.status === 'active') return acceptOperation({});
      return acceptOperation({}, [
        updateCard(cardId, { status: 'active' }),
        sendSupportNotice(cardId, 'cardUnfrozen', now, '/settings/pin'),
      ]);
    },
  });
}
