import { randomUUIDv7 } from 'node:crypto';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import type { Knex } from 'knex';
import type { Database } from '../platform/database/connection.ts';
import { createRandomToken } from '../platform/secrets.ts';
import type { SessionTokens } from '../platform/session-tokens.ts';
import type { SessionRow } from '../tables/sessions.ts';

const UNOPENED_SESSION_LIFETIME_SECONDS = DAY_SECONDS;

/** A new session's id, and its bearer token. */
export function createSessionToken(sessionTokens: SessionTokens): { id: string; token: string } {
  const id = randomUUIDv7();
  return { id, token: sessionTokens.sign({ sessionId: id, secret: createRandomToken() }) };
}

/** A session whose number is proved. It reads nothing until the PIN opens it. */
export function createUnopenedSession(
  fields: Pick<SessionRow, 'id' | 'phone' | 'cardId' | 'deviceName'>,
  now: Date,
): SessionRow {
  return {
    ...fields,
    phoneVerifiedAt: now,
    pinVerifier: null,
    createdAt: now,
    expiresAt: addSeconds(now, UNOPENED_SESSION_LIFETIME_SECONDS),
    revokedAt: null,
  };
}

/** A query that ends the card's sessions. Further conditions narrow it. */
export function revokeSessions(database: Database, cardId: string, now: Date): Knex.QueryBuilder {
  return database('sessions')
    .where({ cardId, revokedAt: null })
    .update({ revokedAt: now, pushToken: null });
}
