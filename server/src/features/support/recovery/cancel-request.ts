import { checkPin, type PinAttempt } from '../../../card/pin.ts';
import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockOwnedRows, lockRow } from '../../../operations/row-requests.ts';
import { cardsTable } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  openRecoveryRequestsByCard,
} from '../../../tables/recovery-requests.ts';

export function cancelRecoveryRequest(
  cardId: string,
  pinAttempt: PinAttempt,
): Operation<EmptyResponse> {
  return defineOperation({
    name: 'cancel-recovery-request',
    rows: {
      card: lockRow(cardsTable, cardId),
      openRequests: lockOwnedRows(openRecoveryRequestsByCard, cardId),
    },
    decide({ card, openRequests }, now) {
      if (openRequests.length === 0)
        return refuseOperation({ code: 'conflict', reason: 'request_closed' });
      // A freeze is ignored: an impostor who obtained one must not disable the old PIN's veto.
      const pinCheck = checkPin({ ...card, status: 'active' }, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      return acceptOperation({}, [
        ...pinCheck.writes,
        ...closeRecoveryRequests(openRequests, 'cancelled', now),
      ]);
    },
  });
}
