import { revokeSessions } from '../../../access/holder-sessions.ts';
import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockOwnedRows, lockRow } from '../../../operations/row-requests.ts';
import { updateRow, writeWithQuery } from '../../../platform/database/row-writes.ts';
import { cardsTable, type CardRow } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  openRecoveryRequestsByCard,
} from '../../../tables/recovery-requests.ts';
import { usersTable } from '../../../tables/users.ts';
import { withdrawInvitations } from '../../../wallet/fleet/withdraw-invitations.ts';
import { sendSupportNotice } from '../notices.ts';

/** Frees the number. Devices that have proved the PIN stay signed in, with the money. */
export function detachPhone({ id: cardId, userId }: CardRow): Operation<EmptyResponse> {
  return defineOperation({
    name: 'detach-phone',
    rows: {
      card: lockRow(cardsTable, cardId),
      user: lockRow(usersTable, userId),
      openRequests: lockOwnedRows(openRecoveryRequestsByCard, cardId),
    },
    decide({ user, openRequests }, now) {
      if (!user.phone) return refuseOperation({ code: 'conflict', reason: 'phone_missing' });
      return acceptOperation({}, [
        updateRow(usersTable, userId, { phone: null }),
        withdrawInvitations(user.phone),
        ...closeRecoveryRequests(openRequests, 'cancelled', now),
        writeWithQuery((database) =>
          revokeSessions(database, cardId, now).whereNull('pinVerifier'),
        ),
        // A pending refund waits for the card's next number.
        writeWithQuery((database) =>
          database('refunds').where({ cardId, status: 'pending' }).update({ payeePhone: null }),
        ),
        sendSupportNotice(cardId, 'phoneDetached', now, '/settings/phone'),
      ]);
    },
  });
}
