import { revokeSessions } from '../../../access/holder-sessions.ts';
import type { Write } from '../../../operations/operation.ts';
import { lockOwnedRows, lockRow, type RowRequest } from '../../../operations/row-requests.ts';
import { updateRow, writeWithQuery } from '../../../platform/database/row-writes.ts';
import { cardsTable, type CardRow } from '../../../tables/cards.ts';
import {
  closeRecoveryRequests,
  openRecoveryRequestsByCard,
  type RecoveryRequestRow,
} from '../../../tables/recovery-requests.ts';
import { usersTable, type UserRow } from '../../../tables/users.ts';
import { withdrawInvitations } from '../../../wallet/fleet/withdraw-invitations.ts';

interface PhoneRows {
  card: CardRow;
  user: UserRow;
  openRequests: RecoveryRequestRow[];
}

export function lockPhoneRows({ id, userId }: Pick<CardRow, 'id' | 'userId'>): {
  [Name in keyof PhoneRows]: RowRequest<PhoneRows[Name]>;
} {
  return {
    card: lockRow(cardsTable, id),
    user: lockRow(usersTable, userId),
    openRequests: lockOwnedRows(openRecoveryRequestsByCard, id),
  };
}

/** Sets or removes the card's number, and ends whatever the previous number gave access to. */
export function replacePhone(
  { card, user, openRequests }: PhoneRows,
  phone: string | null,
  now: Date,
): Write[] {
  const cardId = card.id;
  return [
    updateRow(usersTable, user.id, { phone }),
    ...(user.phone ? [withdrawInvitations(user.phone)] : []),
    ...closeRecoveryRequests(openRequests, 'cancelled', now),
    writeWithQuery((database) => revokeSessions(database, cardId, now).whereNull('pinVerifier')),
    // A refund is paid only to the holder's own number. With none, it waits for the next one.
    writeWithQuery((database) =>
      database('refunds').where({ cardId, status: 'pending' }).update({ payeePhone: phone }),
    ),
  ];
}
