import type { EmptyResponse } from '../../../http/endpoint.ts';
import { acceptOperation, refuseOperation, type Operation } from '../../../operations/operation.ts';
import type { CardRow } from '../../../tables/cards.ts';
import { assignPhone } from './assign-phone.ts';

export const PHONE_ATTACHED_ACTION = 'phone_attached';

/** For an owner who has no signed-in device left. Signing in still takes an SMS code and the PIN. */
export function attachPhone(card: CardRow, phone: string): Operation<EmptyResponse> {
  return assignPhone(card, {
    phone,
    authorize({ status, pinHash }, user) {
      if (status === 'closed')
        return refuseOperation({ code: 'conflict', reason: 'account_deleted' });
      if (user.phone) return refuseOperation({ code: 'conflict', reason: 'phone_attached' });
      // With no PIN, the number alone would give the card to whoever holds it.
      if (!pinHash) return refuseOperation({ code: 'conflict', reason: 'pin_missing' });
      return acceptOperation(undefined);
    },
  });
}
