import { RefusalError } from '@fuel-card/domain/refusal';
import type { SessionCaller } from '../../access/holder-access.ts';
import { checkPin, computePinVerifier, createSessionPinAttempt } from '../../card/pin.ts';
import type { EmptyResponse } from '../../http/endpoint.ts';
import { sendNotice } from '../../notices/notice-writes.ts';
import { acceptOperation, defineOperation, refuseOperation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import type { Services } from '../../services.ts';
import { cardsTable } from '../../tables/cards.ts';
import { sessionsTable } from '../../tables/sessions.ts';

const NEW_DEVICE_TEXTS = {
  fr: {
    title: 'Nouvelle connexion',
    body: 'Un nouvel appareil a ouvert votre carte. Si ce n’est pas vous, changez votre code PIN.',
  },
  en: {
    title: 'New sign-in',
    body: 'A new device has opened your card. If this was not you, change your PIN.',
  },
};

export async function verifyPin(
  pin: string,
  caller: SessionCaller,
  services: Services,
): Promise<EmptyResponse> {
  const { id: sessionId, cardId } = caller.session;
  if (!cardId) throw new RefusalError({ code: 'conflict', reason: 'profile_required' });
  const attempt = await createSessionPinAttempt(pin, cardId, caller, services);

  const operation = defineOperation({
    name: 'verify-pin',
    rows: { card: lockRow(cardsTable, cardId), session: lockRow(sessionsTable, sessionId) },
    decide({ card, session }, now) {
      if (session.revokedAt || !card.pinHash) return refuseOperation({ code: 'unauthenticated' });
      const pinCheck = checkPin(card, attempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      if (session.pinVerifier) return acceptOperation({}, pinCheck.writes);

      const pinVerifier = computePinVerifier(pin, card.pinHash, caller, services.config);
      return acceptOperation({}, [
        ...pinCheck.writes,
        updateRow(sessionsTable, session.id, { pinVerifier }),
        sendNotice({ cardId, texts: NEW_DEVICE_TEXTS, link: '/settings/devices' }, now),
      ]);
    },
  });
  return services.runner.run(operation);
}
