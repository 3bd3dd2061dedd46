import { randomUUID } from 'node:crypto';
import { getMonth } from '@fuel-card/domain/month';
import { addSeconds } from '@fuel-card/domain/time';
import { computePinVerifier, SESSION_LIFETIME_SECONDS } from '@fuel-card/server/card/pin';
import { createRandomToken } from '@fuel-card/server/platform/secrets';
import { createSessionTokens } from '@fuel-card/server/platform/session-tokens';
import type { Services } from '@fuel-card/server/services';
import { getPinHash } from './ready-terminal.ts';

export const HOLDER_PIN = '2580';

export interface SignedInHolder {
  index: number;
  cardId: string;
  phone: string;
  token: string;
}

let phoneCount = 0;

/** The numbers ascend, and none repeats within a process. */
export function createUnusedPhone(): string {
  const phone = `+2290197${String(phoneCount).padStart(6, '0')}`;
  phoneCount += 1;
  return phone;
}

/** Signed-in holders with empty cards. They share one PIN hash, as scrypt would take an hour. */
export async function createSignedInHolders(
  { database, config }: Pick<Services, 'database' | 'config'>,
  holderCount: number,
): Promise<SignedInHolder[]> {
  const createdAt = new Date();
  const { timeZone } = config.network;
  const month = getMonth(createdAt, timeZone);
  const pinHash = await getPinHash(HOLDER_PIN, config);
  const sessionTokens = createSessionTokens(config.sessionSecret);

  const records = Array.from({ length: holderCount }, (_, index) => {
    const [userId, cardId, sessionId] = [randomUUID(), randomUUID(), randomUUID()];
    const phone = createUnusedPhone();
    const secret = createRandomToken();
    return {
      holder: { index, cardId, phone, token: sessionTokens.sign({ sessionId, secret }) },
      users: {
        id: userId,
        phone,
        fullName: 'Awa Dossou',
        accountType: 'individual',
        city: 'Cotonou',
        createdAt,
      },
      cards: { id: cardId, userId, pinHash, language: 'fr', timeZone, month },
      sessions: {
        id: sessionId,
        phone,
        cardId,
        pinVerifier: computePinVerifier(HOLDER_PIN, pinHash, { sessionSecret: secret }, config),
        pushToken: `ExponentPushToken[${sessionId}]`,
        createdAt,
        expiresAt: addSeconds(createdAt, SESSION_LIFETIME_SECONDS),
      },
    };
  });
  for (const tableName of ['users', 'cards', 'sessions'] as const) {
    await database.batchInsert(
      tableName,
      records.map((record) => record[tableName]),
    );
  }
  return records.map(({ holder }) => holder);
}
