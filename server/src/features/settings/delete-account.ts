import { checkPin, type PinAttempt } from '../../card/pin.ts';
import type { EmptyResponse } from '../../http/endpoint.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockOwnedRows, lockRow, readWithQuery } from '../../operations/row-requests.ts';
import { updateRow, writeWithQuery } from '../../platform/database/row-writes.ts';
import { cardsTable, updateCard, type CardRow } from '../../tables/cards.ts';
import { activeTokensByHolder, paymentTokensTable } from '../../tables/payment-tokens.ts';
import { usersTable } from '../../tables/users.ts';
import { listDeletionBlockers } from './deletion-blockers.ts';
import { erasePersonalData } from './erase-personal-data.ts';

/** Closes the card, erases personal data and frees the number. The ledger is kept. */
export function deleteAccount(
  { id: cardId, userId }: Pick<CardRow, 'id' | 'userId'>,
  pinAttempt: PinAttempt,
): Operation<EmptyResponse> {
  return defineOperation({
    name: 'delete-account',
    rows: {
      card: lockRow(cardsTable, cardId),
      user: lockRow(usersTable, userId),
      activeTokens: lockOwnedRows(activeTokensByHolder, cardId),
      blockers: readWithQuery((database) => listDeletionBlockers(database, cardId)),
    },
    decide({ card, user, activeTokens, blockers: [blocker] }, now) {
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      if (blocker) return refuseOperation({ code: 'conflict', reason: blocker }, pinCheck.writes);

      return acceptOperation({}, [
        updateCard(cardId, { status: 'closed', pinHash: null }),
        ...activeTokens.map(({ id }) => updateRow(paymentTokensTable, id, { status: 'replaced' })),
        writeWithQuery((database) => erasePersonalData(database, cardId, user)),
      ]);
    },
  });
}
