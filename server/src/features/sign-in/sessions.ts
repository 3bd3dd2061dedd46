import { createSessionToken, createUnopenedSession } from '../../access/holder-sessions.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import type { CardRow } from '../../tables/cards.ts';
import type { SignInStep } from './contract.ts';

function getNextStep(card: CardRow | undefined): SignInStep {
  if (!card) return 'profile';
  return card.pinHash ? 'pin' : 'create_pin';
}

/** For a number that an SMS code has just proved. The session reads nothing until it is opened. */
export function createSession(
  phone: string,
  deviceName: string | undefined,
  { database, clock, sessionTokens }: Services,
): Promise<{ token: string; next: SignInStep }> {
  return database.transaction(async (transaction) => {
    // Without the lock, a session created during the account's deletion would outlive the erasure.
    const card = await transaction('cards')
      .join('users', 'users.id', 'userId')
      .where({ phone })
      .forShare('users')
      .first<CardRow | undefined>('cards.*');
    const { id, token } = createSessionToken(sessionTokens);
    const fields = { id, phone, cardId: card?.id ?? null, deviceName: deviceName ?? null };
    await transaction('sessions').insert(createUnopenedSession(fields, clock.now()));
    return { token, next: getNextStep(card) };
  });
}

/** A device has one token, so a second holder on the same phone takes it from the first. */
export function savePushToken(
  database: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [pushToken]);
    await transaction('sessions').where({ pushToken }).update({ pushToken: null });
    await transaction('sessions').where({ id: sessionId }).update({ pushToken });
  });
}
