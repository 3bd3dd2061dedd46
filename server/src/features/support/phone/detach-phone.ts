import type { EmptyResponse } from '../../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import type { CardRow } from '../../../tables/cards.ts';
import { sendSupportNotice } from '../notices.ts';
import { lockPhoneRows, replacePhone } from './replace-phone.ts';

/** Frees the number. Devices that have proved the PIN stay signed in, with the money. */
export function detachPhone(card: CardRow): Operation<EmptyResponse> {
  return defineOperation({
    name: 'detach-phone',
    rows: lockPhoneRows(card),
    decide(rows, now) {
      if (!rows.user.phone) return refuseOperation({ code: 'conflict', reason: 'phone_missing' });
      return acceptOperation({}, [
        ...replacePhone(rows, null, now),
        sendSupportNotice(card.id, 'phoneDetached', now, '/settings/phone'),
      ]);
    },
  });
}
