import { revokeSessions } from '../../../access/holder-sessions.ts';
import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Decision,
  type Operation,
} from '../../../operations/operation.ts';
import { lockOwnedRows, lockRow, readRows } from '../../../operations/row-requests.ts';
import { updateRow, writeWithQuery } from '../../../platform/database/row-writes.ts';
import { cardsTable, type CardRow } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  openRecoveryRequestsByCard,
} from '../../../tables/recovery-requests.ts';
import { userByPhone, usersTable, type UserRow } from '../../../tables/users.ts';
import { withdrawInvitations } from '../../../wallet/fleet/withdraw-invitations.ts';
import { sendSupportNotice } from '../notices.ts';

interface PhoneAssignment {
  phone: string;
  /** Decides, from the locked rows, whether the caller may assign the number. */
  authorize: (card: CardRow, user: UserRow, now: Date) => Decision<undefined>;
}

/** Gives a card a number, whether the holder or staff ask. */
export function assignPhone(
  { id: cardId, userId }: CardRow,
  { phone, authorize }: PhoneAssignment,
): Operation<EmptyResponse> {
  return defineOperation({
    name: 'assign-phone',
    rows: {
      card: lockRow(cardsTable, cardId),
      user: lockRow(usersTable, userId),
      openRequests: lockOwnedRows(openRecoveryRequestsByCard, cardId),
      // A unique index backs this read: the loser of a race is decided again, and then refused.
      phoneOwners: readRows(userByPhone, phone),
    },
    decide({ card, user, openRequests, phoneOwners }, now) {
      const authorization = authorize(card, user, now);
      if (authorization.outcome === 'refused') return authorization;
      if (phoneOwners.length > 0)
        return refuseOperation({ code: 'conflict', reason: 'phone_taken' });
      return acceptOperation({}, [
        ...authorization.writes,
        updateRow(usersTable, userId, { phone }),
        ...(user.phone ? [withdrawInvitations(user.phone)] : []),
        ...closeRecoveryRequests(openRequests, 'cancelled', now),
        writeWithQuery((database) =>
          revokeSessions(database, cardId, now).whereNull('pinVerifier'),
        ),
        // A refund is paid only to the holder's own number.
        writeWithQuery((database) =>
          database('refunds').where({ cardId, status: 'pending' }).update({ payeePhone: phone }),
        ),
        sendSupportNotice(cardId, 'phoneChanged', now, '/settings'),
      ]);
    },
  });
}
