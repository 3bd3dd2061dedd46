import { RefusalError } from '@fuel-card/domain/refusal';
import type { Holder } from '../../access/holder-access.ts';
import type { Services } from '../../services.ts';
import type { SessionRow } from '../../tables/sessions.ts';
import type { SignedInDevice } from './contract.ts';

const MAX_LISTED_DEVICES = 100;

export async function listDevices(
  { cardId, session }: Holder,
  { database, clock }: Services,
): Promise<SignedInDevice[]> {
  const sessions = await database<SessionRow>('sessions')
    .where({ cardId, revokedAt: null })
    .whereNotNull('pinVerifier')
    .where('expiresAt', '>', clock.now())
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_DEVICES);
  return sessions.map(({ id, deviceName, createdAt }) => ({
    id,
    name: deviceName ?? undefined,
    signedInAt: createdAt.toISOString(),
    isCurrent: id === session.id,
  }));
}

export async function signOutDevice(
  sessionId: string,
  cardId: string,
  { database, clock }: Services,
): Promise<void> {
  const rowCount = await database('sessions')
    .where({ id: sessionId, cardId })
    .update({ revokedAt: clock.now(), pushToken: null });
  if (rowCount === 0) throw new RefusalError({ code: 'not_found' });
}
