import type { Holder } from '../../access/holder-access.ts';
import { revokeSessions } from '../../access/holder-sessions.ts';
import { checkPin, computePinVerifier, createPinAttempt } from '../../card/pin.ts';
import type { EmptyResponse } from '../../http/endpoint.ts';
import { createFieldError } from '../../http/validate.ts';
import { sendNotice } from '../../notices/notice-writes.ts';
import { acceptOperation, defineOperation, refuseOperation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow, writeWithQuery } from '../../platform/database/row-writes.ts';
import { createScryptHash } from '../../platform/scrypt-hash.ts';
import type { Services } from '../../services.ts';
import { cardsTable, updateCard } from '../../tables/cards.ts';
import { sessionsTable } from '../../tables/sessions.ts';

const PIN_CHANGED_TEXTS = {
  fr: { title: 'Code PIN modifié', body: 'Vos autres appareils ont été déconnectés.' },
  en: { title: 'PIN changed', body: 'Your other devices have been signed out.' },
};

export async function changePin(
  { pin, newPin }: { pin: string; newPin: string },
  caller: Holder,
  { config, runner }: Services,
): Promise<EmptyResponse> {
  if (newPin === pin) throw createFieldError('newPin', 'unchanged');
  const { cardId } = caller;
  const pinHash = await createScryptHash(newPin, config);

  const operation = defineOperation({
    name: 'change-pin',
    rows: { card: lockRow(cardsTable, cardId), session: lockRow(sessionsTable, caller.session.id) },
    decide({ card, session }, now) {
      if (session.revokedAt) return refuseOperation({ code: 'unauthenticated' });
      const pinCheck = checkPin(card, createPinAttempt(pin, caller, config), now);
      if (pinCheck.outcome === 'refused') return pinCheck;

      return acceptOperation({}, [
        ...pinCheck.writes,
        updateCard(cardId, { pinHash }),
        updateRow(sessionsTable, session.id, {
          pinVerifier: computePinVerifier(newPin, pinHash, caller, config),
        }),
        writeWithQuery((database) =>
          revokeSessions(database, cardId, now).whereNot({ id: session.id }),
        ),
        sendNotice({ cardId, texts: PIN_CHANGED_TEXTS, link: '/settings/devices' }, now),
      ]);
    },
  });
  return runner.run(operation);
}
