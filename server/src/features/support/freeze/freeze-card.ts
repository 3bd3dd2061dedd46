import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockOwnedRows, lockRow } from '../../../operations/row-requests.ts';
import { cardsTable, updateCard } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  openRecoveryRequestsByCard,
} from '../../../tables/recovery-requests.ts';
import { sendSupportNotice } from '../notices.ts';
import { deleteRecoveryCode } from '../recovery-code.ts';
import { revokeAccess } from '../revoke-access.ts';

/** Safe to repeat. It cancels an open recovery request, which may come from the lost phone. */
export function freezeCard(
  cardId: string,
  { revokesRecoveryCode = false } = {},
): Operation<EmptyResponse> {
  const operation = defineOperation({
    name: 'freeze-card',
    rows: {
      card: lockRow(cardsTable, cardId),
      openRequests: lockOwnedRows(openRecoveryRequestsByCard, cardId),
    },
    decide({ card, openRequests }, now) {
      if (card.status === 'closed')
        return refuseOperation({ code: 'conflict', reason: 'account_deleted' });
      return acceptOperation({}, [
        updateCard(cardId, { status: 'frozen' }),
        ...closeRecoveryRequests(openRequests, 'cancelled', now),
        ...(revokesRecoveryCode ? [deleteRecoveryCode(cardId)] : []),
        ...(card.status === 'active' ? [sendSupportNotice(cardId, 'cardFrozen', now)] : []),
      ]);
    },
  });
  return revokeAccess(operation, cardId);
}
