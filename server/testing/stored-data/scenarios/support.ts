import { createHolder, PIN, readSmsCode, WRONG_PIN } from '../../fixtures.ts';
import { createHttpClient, requireSuccess } from '../../http-client.ts';
import {
  approveRecovery,
  NEW_PIN,
  REASON,
  requestRecovery,
  verifyPin,
} from '../../support-fixtures.ts';
import { addDevice, sendTransfer } from '../../wallet-fixtures.ts';
import { advanceDays, repeatUntilLockout } from './steps.ts';

async function addUnapprovedRequests({ server, admin }) {
  const holder = await createHolder(server, { fullName: "Chantal d'Almeida" });
  await requestRecovery(server, holder);
  await requireSuccess(holder.post('/recovery/request/cancel', { pin: PIN }));
  await server.advanceClock(1);
  const { id } = await requestRecovery(server, holder);
  await requireSuccess(admin.post(`/staff/recovery-requests/${id}/reject`, REASON));
  await server.advanceClock(1);
  await requestRecovery(server, holder);
  return holder;
}

async function addApprovedRequest({ server, admin }, fullName) {
  const holder = await createHolder(server, { fullName });
  const request = await requestRecovery(server, holder);
  await requireSuccess(approveRecovery(admin, request));
  return { phone: holder.phone, deviceKey: request.deviceKey };
}

async function completeRequest({ server }, { phone, deviceKey }) {
  const session = await addDevice(server, { phone });
  await requireSuccess(session.post('/recovery/request/complete', { deviceKey, newPin: NEW_PIN }));
}

async function debitLockedCard({ holder: recipient }, holder) {
  await repeatUntilLockout(() => verifyPin(holder, WRONG_PIN));
  await sendTransfer(holder, recipient, 500);
}

async function requestFromNamedDevice({ server }, { phone }) {
  const { anonymous } = server;
  await requireSuccess(anonymous.post('/auth/otp', { phone }));
  const body = { phone, code: await readSmsCode(server, phone), deviceName: 'Tecno Spark 20' };
  const { token } = await requireSuccess(anonymous.post('/auth/verify', body));
  await requestRecovery(server, createHttpClient(server.url, token));
}

/** Adds `readyRecovery` to `context`: an approved request whose wait is over. */
export async function addSupportRows(context) {
  const holder = await addUnapprovedRequests(context);
  const approvedRequest = await addApprovedRequest(context, 'Basile Tchibozo');
  await advanceDays(context, 11);
  await completeRequest(context, approvedRequest);
  context.readyRecovery = await addApprovedRequest(context, 'Fatou Yaya');
  // The request that `addUnapprovedRequests` left pending expires.
  await advanceDays(context, 4);
  await requestFromNamedDevice(context, holder);
  await debitLockedCard(context, holder);
}
