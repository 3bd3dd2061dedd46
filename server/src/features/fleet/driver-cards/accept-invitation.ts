import type { EmptyResponse } from '../../../http/endpoint.ts';
import { sendNotice } from '../../../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockRow, readRow, readRows } from '../../../operations/row-requests.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { defineSelector } from '../../../platform/database/table.ts';
import { cardsTable, type CardRow } from '../../../tables/cards.ts';
import { driversTable, type DriverRow } from '../../../tables/drivers.ts';
import { usersTable } from '../../../tables/users.ts';
import { isInvitationFor } from '../driver-status.ts';
import { createAcceptedTexts } from '../notice-texts.ts';

const MAX_COMPANY_CARDS = 5;

const currentDriversByHolder = defineSelector(
  driversTable,
  'holderCardId',
  `status in ('active', 'frozen')`,
);

export function acceptInvitation(
  { id, ownerCardId }: Pick<DriverRow, 'id' | 'ownerCardId'>,
  { id: holderCardId, userId }: Pick<CardRow, 'id' | 'userId'>,
): Operation<EmptyResponse> {
  return defineOperation({
    name: 'accept-invitation',
    rows: {
      ownerCard: lockRow(cardsTable, ownerCardId),
      holderCard: lockRow(cardsTable, holderCardId),
      driver: lockRow(driversTable, id),
      user: readRow(usersTable, userId),
      companyCards: readRows(currentDriversByHolder, holderCardId),
    },
    decide({ driver, user, companyCards }, now) {
      if (companyCards.some((accepted) => accepted.id === id)) return acceptOperation({});
      if (!isInvitationFor(driver, user.phone, now)) return refuseOperation({ code: 'not_found' });
      // After a change of number, an invitation can reach the owner or one of their drivers.
      const payingCardIds = [holderCardId, ...companyCards.map((accepted) => accepted.ownerCardId)];
      if (payingCardIds.includes(ownerCardId)) {
        return refuseOperation({ code: 'conflict', reason: 'already_driver' });
      }
      if (companyCards.length >= MAX_COMPANY_CARDS) {
        const figures = { limit: MAX_COMPANY_CARDS };
        return refuseOperation({ code: 'limit_reached', reason: 'company_cards', figures });
      }

      const texts = createAcceptedTexts(driver.name);
      return acceptOperation({}, [
        updateRow(driversTable, id, { status: 'active', holderCardId }),
        sendNotice({ cardId: ownerCardId, texts, link: `/fleet/drivers/${id}` }, now),
      ]);
    },
  });
}
