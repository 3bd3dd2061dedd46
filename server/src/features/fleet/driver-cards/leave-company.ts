import type { EmptyResponse } from '../../../http/endpoint.ts';
import { sendNotice } from '../../../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { driversTable, type DriverRow } from '../../../tables/drivers.ts';
import { isInvitationFor } from '../driver-status.ts';
import type { HolderAccount } from '../look-ups.ts';
import { createCardReturnedTexts } from '../notice-texts.ts';

/** Declines an invitation, of which the owner is not told, or gives an accepted card back. */
export function leaveCompany(
  { id, ownerCardId }: Pick<DriverRow, 'id' | 'ownerCardId'>,
  { card, user }: HolderAccount,
): Operation<EmptyResponse> {
  return defineOperation({
    name: 'leave-company',
    rows: { ownerCard: lockRow(cardsTable, ownerCardId), driver: lockRow(driversTable, id) },
    decide({ driver }, now) {
      if (isInvitationFor(driver, user.phone, now)) {
        return acceptOperation({}, [updateRow(driversTable, id, { isDeclined: true })]);
      }
      if (driver.holderCardId !== card.id) return refuseOperation({ code: 'not_found' });
      if (driver.status === 'removed') return acceptOperation({});

      const texts = createCardReturnedTexts(driver.name);
      return acceptOperation({}, [
        updateRow(driversTable, id, { status: 'removed' }),
        sendNotice({ cardId: ownerCardId, texts, link: `/fleet/drivers/${id}` }, now),
      ]);
    },
  });
}
