import { randomUUID } from 'node:crypto';
import { PIN, WRONG_PIN } from './fixtures.ts';
import { createHttpClient, requireSuccess } from './http-client.ts';

export const NEW_PIN = '7391';
export const REASON = { reason: 'Call 42' };
export const IDENTITY_CHECK = { ...REASON, identityMethod: 'document' };

export async function createRecoveryCode(holder) {
  return (await requireSuccess(holder.post('/recovery-code', { pin: PIN }))).recoveryCode;
}

export function verifyPin(session, pin = PIN) {
  return session.post('/pin/verify', { pin });
}

/** Enters five wrong PINs, and waits the lockout out, `lockoutCount` times. */
export async function causeLockouts(server, session, lockoutCount) {
  for (let index = 0; index < lockoutCount; index += 1) {
    await Promise.all(Array.from({ length: 5 }, () => verifyPin(session, WRONG_PIN)));
    await server.advanceClock(30 * 60);
  }
}

/** Resets the PIN with a new recovery code, and returns the holder in the new session. */
export async function resetPinWithCode(server, holder, newPin = PIN) {
  const recoveryCode = await createRecoveryCode(holder);
  const { token } = await requireSuccess(holder.post('/recovery/pin', { recoveryCode, newPin }));
  const session = { ...holder, ...createHttpClient(server.url, token) };
  await requireSuccess(verifyPin(session, newPin));
  return session;
}

/** Opens a recovery request from a new device. */
export async function requestRecovery(server, session) {
  const deviceKey = randomUUID().replaceAll('-', '');
  await requireSuccess(session.post('/recovery/request', { deviceKey }));
  const { ownRequest } = await requireSuccess(session.post('/recovery/state', { deviceKey }));
  const { requestNumber } = ownRequest;
  const { id } = await server.database('recoveryRequests').where({ requestNumber }).first();
  return { id, deviceKey, requestNumber };
}

export function approveRecovery(staff, { id, requestNumber }) {
  return staff.post(`/staff/recovery-requests/${id}/approve`, { ...IDENTITY_CHECK, requestNumber });
}

/** `action` is the last segment of the route, such as `freeze`. */
export function postHolderAction(staff, { cardId }, action, body: object = REASON) {
  return staff.post(`/staff/holders/${cardId}/${action}`, body);
}
