import { areDigestsEqual, hashToken } from '../../../platform/secrets.ts';
import type { Services } from '../../../services.ts';
import type { RecoveryRequestRow } from '../../../tables/recovery-requests.ts';
import type { SessionRow } from '../../../tables/sessions.ts';
import { usersTable } from '../../../tables/users.ts';
import type { OwnRecoveryRequest, RecoveryState } from '../contract.ts';
import { getSessionCard, hasSmsProof } from '../sms-proof.ts';

export function isFromDevice(request: RecoveryRequestRow, deviceKey: string): boolean {
  return areDigestsEqual(request.deviceKeyHash, hashToken(deviceKey));
}

export function isReady({ readyAt, expiresAt }: RecoveryRequestRow, now: Date): boolean {
  return readyAt !== null && readyAt <= now && now < expiresAt;
}

function describeRequest(request: RecoveryRequestRow, now: Date): OwnRecoveryRequest | undefined {
  const { status, requestNumber, readyAt } = request;
  if (status === 'pending') return { step: 'identity_check', requestNumber };
  if (status === 'rejected') return { step: 'rejected', requestNumber };
  if (status !== 'approved') return undefined;
  const step = isReady(request, now) ? 'ready' : 'waiting';
  return { step, requestNumber, readyAt: readyAt?.toISOString() };
}

export async function readRecoveryState(
  session: SessionRow,
  deviceKey: string,
  services: Services,
): Promise<RecoveryState> {
  const { database, loader, clock } = services;
  const card = await getSessionCard(session, services);
  const user = await loader.getRow(usersTable.byId, card.userId);
  // Descending order puts a null first, so an open request comes before the closed ones.
  const request = await database<RecoveryRequestRow>('recoveryRequests')
    .where({ cardId: card.id })
    .orderBy('closedAt', 'desc')
    .first();
  const now = clock.now();
  return {
    isFrozen: card.status === 'frozen',
    needsSmsCode: !hasSmsProof(session, user, now),
    hasOpenRequest: request?.closedAt === null,
    ownRequest:
      request && isFromDevice(request, deviceKey) ? describeRequest(request, now) : undefined,
  };
}
