import { checkPin, type PinAttempt } from '../../../card/pin.ts';
import { revokeSessions } from '../../../access/holder-sessions.ts';
import type { EmptyResponse } from '../../../http/endpoint.ts';
import { acceptOperation, defineOperation, type Operation } from '../../../operations/operation.ts';
import { lockRow } from '../../../operations/row-requests.ts';
import { writeWithQuery } from '../../../platform/database/row-writes.ts';
import { cardsTable, updateCard } from '../../../tables/cards.ts';

/** It ends the sessions that guessed, so that further guesses take a new SMS code. */
export function reopenSignIns(cardId: string, pinAttempt: PinAttempt): Operation<EmptyResponse> {
  return defineOperation({
    name: 'reopen-sign-ins',
    rows: { card: lockRow(cardsTable, cardId) },
    decide({ card }, now) {
      const pinCheck = checkPin(card, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      return acceptOperation({}, [
        ...pinCheck.writes,
        updateCard(cardId, { failedSignInCount: 0 }),
        writeWithQuery((database) =>
          revokeSessions(database, cardId, now).whereNull('pinVerifier'),
        ),
      ]);
    },
  });
}
