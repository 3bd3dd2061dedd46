import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { createPhone, PIN, readSmsCode, requestTopUp } from '../../fixtures.ts';
import { authorizeFill, issueToken, openRequest } from '../../fuel-fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { claimPass, createPass, sendPass } from '../../pass-fixtures.ts';
import { createRecoveryCode } from '../../support-fixtures.ts';
import { addReadyOrder } from './shop.ts';
import { createPairingCode, requestApproval } from './steps.ts';

/** The secrets of which the database has only a hash or a ciphertext. */
async function createSecrets({ server, admin, approver, holder, owner, terminal }) {
  const newPhone = createPhone();
  await requireSuccess(server.anonymous.post('/auth/otp', { phone: newPhone }));
  const invitee = { email: 'invited@example.com', fullName: 'Noël Gbaguidi', role: 'support' };
  const { enrolmentToken } = await requireSuccess(admin.post('/staff/members', invitee));
  return {
    holder: { phone: holder.phone, pin: PIN },
    owner: { phone: owner.phone, recoveryCode: await createRecoveryCode(owner) },
    staff: pick(approver, ['email', 'password', 'totpSecret']),
    attendant: { attendantId: terminal.supervisorId, pin: terminal.supervisorPin },
    smsCode: { phone: newPhone, code: await readSmsCode(server, newPhone) },
    enrolmentToken,
    pairingCode: await createPairingCode(admin, terminal.stationId, 'Pompe 3'),
    paymentToken: (await issueToken(owner)).token,
    passClaims: {
      kept: (await createPass(holder)).claim,
      sent: (await sendPass(server, holder)).claim,
    },
  };
}

/** A transfer under an idempotency key of each outcome, with the response that it got. */
async function storeOperations({ holder, driver }) {
  async function sendTransfer(amountUv, key) {
    const request = { path: '/transfers', body: { phone: driver.phone, amountUv, pin: PIN }, key };
    const { status, body } = await holder.post(request.path, request.body, { key });
    return { request, response: { status, body } };
  }
  const cancelledKey = randomUUID();
  await requireSuccess(holder.post(`/operations/${cancelledKey}/resolve`));
  return {
    done: await sendTransfer(500, randomUUID()),
    refused: await sendTransfer(900_000, randomUUID()),
    cancelled: await sendTransfer(500, cancelledKey),
  };
}

async function startWork(context) {
  const { holder, driver, approver, terminal, operator } = context;
  const personalDriver = { ...driver, company: undefined };
  const topUpAmount = 5_000;
  const topUp = await requireSuccess(requestTopUp(holder, operator, topUpAmount));
  const credit = { cardId: holder.cardId, direction: 'credit', amountUv: 700 };
  const claim = await requireSuccess(claimPass(terminal, await createPass(driver)));
  return {
    topUp: { reference: topUp.id, amount: topUpAmount, creditUv: topUp.amountUv },
    fill: pick(await authorizeFill(holder, terminal, 9_000), ['id']),
    request: pick(await openRequest(personalDriver, terminal, 3_000), ['id', 'amountUv']),
    claim: pick(claim, ['id']),
    order: await addReadyOrder(context),
    adjustment: {
      ...(await requestApproval(context, 'adjustment', credit)),
      approverToken: approver.token,
    },
    recovery: context.readyRecovery,
  };
}

/** Returns what a test needs to finish this work. The clock must not advance afterwards. */
export async function addOpenWork(context) {
  const outOfStock = { fuelType: 'petrol', isInStock: false };
  await requireSuccess(context.terminal.put('/terminal/stock', outOfStock));
  return {
    secrets: await createSecrets(context),
    operations: await storeOperations(context),
    openWork: await startWork(context),
  };
}
