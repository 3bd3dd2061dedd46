import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Decision,
  type Operation,
} from '../../../operations/operation.ts';
import { readRows } from '../../../operations/row-requests.ts';
import type { CardRow } from '../../../tables/cards.ts';
import { userByPhone, type UserRow } from '../../../tables/users.ts';
import { sendSupportNotice } from '../notices.ts';
import { lockPhoneRows, replacePhone } from './replace-phone.ts';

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
      ...lockPhoneRows({ id: cardId, userId }),
      // A unique index backs this read: the loser of a race is decided again, and then refused.
      phoneOwners: readRows(userByPhone, phone),
    },
    decide(rows, now) {
      const { card, user, phoneOwners } = rows;
      const authorization = authorize(card, user, now);
      if (authorization.outcome === 'refused') return authorization;
      if (phoneOwners.length > 0)
        return refuseOperation({ code: 'conflict', reason: 'phone_taken' });
      return acceptOperation({}, [
        ...authorization.writes,
        ...replacePhone(rows, phone, now),
        sendSupportNotice(cardId, 'phoneChanged', now, '/settings'),
      ]);
    },
  });
}
