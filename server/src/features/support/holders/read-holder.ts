import { pick } from 'es-toolkit';
import { areSignInsClosed, isRecoveryRequired } from '../../../card/pin-limits.ts';
import { queryRows, type Database } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import { cardsTable, getAvailableUv } from '../../../tables/cards.ts';
import type { SessionRow } from '../../../tables/sessions.ts';
import { usersTable } from '../../../tables/users.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import type { HolderRecord, HolderSession } from '../contract.ts';

const MAX_LISTED_SESSIONS = 20;

type HolderFlags = Pick<HolderRecord, 'hasRecoveryCode' | 'hasApprovedRefund'>;

const SELECT_FLAGS = `select
  exists (select from recovery_codes where id = :cardId) as has_recovery_code,
  exists (select from refunds where card_id = :cardId and status = 'approved') as has_approved_refund`;

async function listSessions(
  database: Database,
  cardId: string,
  now: Date,
): Promise<HolderSession[]> {
  const sessions = await database<SessionRow>('sessions')
    .where({ cardId, revokedAt: null })
    .where('expiresAt', '>', now)
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_SESSIONS);
  return sessions.map(({ id, deviceName, pinVerifier, createdAt }) => ({
    id,
    deviceName,
    hasProvedPin: pinVerifier !== null,
    createdAt: createdAt.toISOString(),
  }));
}

function formatFutureDeadline(deadline: Date | null, now: Date): string | undefined {
  return deadline && deadline > now ? deadline.toISOString() : undefined;
}

export async function readHolder(
  cardId: string,
  { database, loader, clock }: Services,
): Promise<HolderRecord> {
  const card = await getRequestedRow(loader, cardsTable, cardId);
  const user = await loader.getRow(usersTable.byId, card.userId);
  const [flags] = (await queryRows<HolderFlags>(database, SELECT_FLAGS, { cardId })) as [
    HolderFlags,
  ];
  const now = clock.now();
  return {
    ...pick(card, ['id', 'status', 'balanceUv', 'pointsBalance']),
    ...pick(user, ['fullName', 'companyName', 'city', 'phone', 'accountType']),
    ...flags,
    createdAt: user.createdAt.toISOString(),
    availableUv: getAvailableUv(card),
    isRecoveryRequired: isRecoveryRequired(card),
    areSignInsClosed: areSignInsClosed(card),
    lockedOutUntil: formatFutureDeadline(card.blockedUntil, now),
    pumpOnlyUntil: formatFutureDeadline(card.pumpOnlyUntil, now),
    sessions: await listSessions(database, cardId, now),
  };
}
