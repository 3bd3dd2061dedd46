import { RefusalError } from '@fuel-card/domain/refusal';
import type { SessionCaller } from '../../access/holder-access.ts';
import { checkPin, computePinVerifier, createPinAttempt, type PinAttempt } from '../../card/pin.ts';
import type { EmptyResponse } from '../../http/endpoint.ts';
import { sendNotice } from '../../notices/notice-writes.ts';
import { acceptOperation, defineOperation, refuseOperation } from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { recomputeScryptHash } from '../../platform/scrypt-hash.ts';
import { areDigestsEqual } from '../../platform/secrets.ts';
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

/** For a session with no verifier yet. scrypt runs here, outside the card's lock. */
async function createScryptAttempt(
  pin: string,
  cardId: string,
  { session }: SessionCaller,
  { loader, config }: Services,
): Promise<PinAttempt> {
  const card = await loader.getRow(cardsTable.byId, cardId);
  if (!card.pinHash) throw new RefusalError({ code: 'conflict', reason: 'pin_missing' });
  const candidateHash = await recomputeScryptHash(pin, card.pinHash, config);
  return { session, matches: (pinHash) => areDigestsEqual(candidateHash, pinHash) };
}

export async function verifyPin(
  pin: string,
  caller: SessionCaller,
  services: Services,
): Promise<EmptyResponse> {
  const { id: sessionId, cardId } = caller.session;
  if (!cardId) throw new RefusalError({ code: 'conflict', reason: 'profile_required' });
  const attempt = caller.session.pinVerifier
    ? createPinAttempt(pin, caller, services.config)
    : await createScryptAttempt(pin, cardId, caller, services);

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
