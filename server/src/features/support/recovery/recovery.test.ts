import { beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  createSmsSession,
  createStation,
  listNotices,
  PIN,
  readHome,
  readSmsCode,
  WRONG_PIN,
} from '../../../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../../../testing/fuel-fixtures.ts';
import { createHttpClient, requireSuccess } from '../../../../testing/http-client.ts';
import { createStaff } from '../../../../testing/staff-fixtures.ts';
import {
  approveRecovery,
  createRecoveryCode,
  NEW_PIN,
  postHolderAction,
  REASON,
  requestRecovery,
  resetPinWithCode,
  verifyPin,
} from '../../../../testing/support-fixtures.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import { waitUntil } from '../../../../testing/wait-until.ts';
import {
  createShopItem,
  findPlantedFault,
  placeOrder,
  requestRefund,
  sendTransfer,
} from '../../../../testing/wallet-fixtures.ts';

const HOUR_SECONDS = 3_600;
const OTHER_DEVICE_KEY = 'a'.repeat(64);

const server = useTestServer();
let holder, newDevice;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 5_000 });
  newDevice = await createSmsSession(server, holder.phone);
});

describe('with a recovery code', () => {
  const resetPin = (session, recoveryCode) =>
    session.post('/recovery/pin', { recoveryCode, newPin: NEW_PIN });

  test('Home offers a code until one is created', async () => {
    expect((await readHome(holder)).needsRecoveryCode).toBe(true);
    await createRecoveryCode(holder);
    expect((await readHome(holder)).needsRecoveryCode).toBeUndefined();
  });

  test('creating a code takes the PIN', async () => {
    expect((await holder.post('/recovery-code', { pin: WRONG_PIN })).body.code).toBe('wrong_pin');
  });

  test('only the new PIN opens the card after a reset', async () => {
    const { token } = await requireSuccess(resetPin(newDevice, await createRecoveryCode(holder)));
    const session = createHttpClient(server.url, token);
    expect((await verifyPin(session, PIN)).body.code).toBe('wrong_pin');
    expect((await verifyPin(session, NEW_PIN)).status).toBe(200);
  });

  test('a reset ends every session', async () => {
    await resetPin(newDevice, await createRecoveryCode(holder));
    expect((await holder.get('/home')).body.code).toBe('unauthenticated');
    expect((await verifyPin(newDevice, NEW_PIN)).body.code).toBe('unauthenticated');
  });

  test('an SMS code alone resets nothing', async () => {
    expect((await resetPin(newDevice, '-')).body.code).toBe('code_invalid');
    expect((await verifyPin(holder)).status).toBe(200);
  });

  test('a code resets the PIN only once', async () => {
    const recoveryCode = await createRecoveryCode(holder);
    await requireSuccess(resetPin(newDevice, recoveryCode));
    const session = await createSmsSession(server, holder.phone);
    expect((await resetPin(session, recoveryCode)).body.code).toBe('code_invalid');
  });

  test('a session older than 30 minutes needs a new SMS code', async () => {
    const recoveryCode = await createRecoveryCode(holder);
    await server.advanceClock(30 * 60);
    expect((await resetPin(holder, recoveryCode)).body.reason).toBe('sms_code_required');

    await requireSuccess(holder.post('/recovery/sms-code'));
    const code = await readSmsCode(server, holder.phone);
    await requireSuccess(holder.post('/recovery/sms-code/verify', { code }));
    expect((await resetPin(holder, recoveryCode)).status).toBe(200);
  });
});

describe('with an identity check', () => {
  let staff, request;

  beforeEach(async () => {
    staff = await createStaff(server, 'support');
    request = await requestRecovery(server, newDevice);
  });

  async function completeAfter(seconds, deviceKey = request.deviceKey) {
    await server.advanceClock(seconds);
    const session = await createSmsSession(server, holder.phone);
    return session.post('/recovery/request/complete', { deviceKey, newPin: NEW_PIN });
  }

  test('the signed-in devices are warned of a request', async () => {
    expect((await listNotices(server, holder))[0].title).toBe('PIN reset requested');
    expect((await readHome(holder)).hasOpenRecoveryRequest).toBe(true);
  });

  test('a request and its check are pushed to a signed-in device', async () => {
    const pushToken = 'ExponentPushToken[recovery]';
    await requireSuccess(holder.put('/push-token', { token: pushToken }));
    await requireSuccess(approveRecovery(staff, await requestRecovery(server, newDevice)));
    for (const title of ['PIN reset requested', 'Identity checked']) {
      const { body } = await waitUntil(async () =>
        (await server.push.listPushes(pushToken)).find((push) => push.title === title),
      );
      expect(body).toContain('cancel');
    }
  });

  test("the check is announced by SMS to the card's number", async () => {
    await requireSuccess(approveRecovery(staff, request));
    const [message] = await server.sms.listMessages(holder.phone);
    expect(message.text).toMatch(/a PIN reset was requested.* within 72 hours/);
  });

  test('the wait lasts exactly 72 hours from the check', async () => {
    await server.advanceClock(HOUR_SECONDS);
    await requireSuccess(approveRecovery(staff, request));
    expect((await completeAfter(72 * HOUR_SECONDS - 1)).body.reason).toBe('recovery_not_ready');
    expect((await completeAfter(1)).status).toBe(200);
  });

  test('waiting without the check resets nothing', async () => {
    expect((await completeAfter(100 * HOUR_SECONDS)).body.reason).toBe('recovery_not_ready');
  });

  test('only the requesting device completes a request', async () => {
    await requireSuccess(approveRecovery(staff, request));
    expect((await completeAfter(72 * HOUR_SECONDS, OTHER_DEVICE_KEY)).body.reason).toBe(
      'recovery_not_ready',
    );
  });

  test('neither staff nor another device can read the request number', async () => {
    const queue = await requireSuccess(
      staff.get(`/staff/recovery-requests?cardId=${holder.cardId}`),
    );
    const state = await requireSuccess(
      newDevice.post('/recovery/state', { deviceKey: OTHER_DEVICE_KEY }),
    );
    expect(queue.items).toHaveLength(1);
    expect(JSON.stringify([queue, state])).not.toContain(request.requestNumber);
  });

  test('the check takes the request number', async () => {
    const { body } = await approveRecovery(staff, { ...request, requestNumber: '1' });
    expect(body.fields).toEqual({ requestNumber: 'wrong_request_number' });
  });

  test.each([
    ['the old PIN', () => requireSuccess(holder.post('/recovery/request/cancel', { pin: PIN }))],
    ['a rejection', () => staff.post(`/staff/recovery-requests/${request.id}/reject`, REASON)],
    ['a freeze', () => holder.post('/card/freeze')],
    ["another device's request", () => requestRecovery(server, newDevice)],
    ['expiry', () => server.advanceClock(14 * 24 * HOUR_SECONDS)],
  ])('%s ends a request that passed the check', async (_, endRequest) => {
    await requireSuccess(approveRecovery(staff, request));
    await endRequest();
    expect((await completeAfter(72 * HOUR_SECONDS)).body.reason).toBe('recovery_not_ready');
  });

  test('a wrong PIN cancels nothing', async () => {
    const { body } = await newDevice.post('/recovery/request/cancel', { pin: WRONG_PIN });
    expect(body).toMatchObject({ code: 'wrong_pin', attemptsLeft: 4 });
    expect((await readHome(holder)).hasOpenRecoveryRequest).toBe(true);
  });

  test('a card takes three requests a day', async () => {
    await requestRecovery(server, newDevice);
    await requestRecovery(server, newDevice);
    const { body } = await newDevice.post('/recovery/request', { deviceKey: OTHER_DEVICE_KEY });
    expect(body.code).toBe('rate_limited');
  });

  test('the audit finds a request completed without the wait', async () => {
    await approveRecovery(staff, request);
    const findings = await findPlantedFault(server, 'pin-recoveries', (database) =>
      database('recoveryRequests')
        .where({ id: request.id })
        .update({ status: 'completed', closedAt: server.clock.now() }),
    );
    expect(findings).toEqual([{ recoveryRequestId: request.id }]);
  });

  describe('on a frozen card', () => {
    beforeEach(async () => {
      await requireSuccess(postHolderAction(staff, holder, 'freeze'));
      newDevice = await createSmsSession(server, holder.phone);
      request = await requestRecovery(server, newDevice);
      await requireSuccess(approveRecovery(staff, request));
    });

    test('the old PIN still cancels the request', async () => {
      await requireSuccess(newDevice.post('/recovery/request/cancel', { pin: PIN }));
      expect((await completeAfter(72 * HOUR_SECONDS)).body.reason).toBe('recovery_not_ready');
    });

    test('the reset leaves the card frozen', async () => {
      const { token } = await requireSuccess(completeAfter(72 * HOUR_SECONDS));
      expect((await verifyPin(createHttpClient(server.url, token), NEW_PIN)).body.reason).toBe(
        'frozen',
      );
    });
  });
});

describe('for 24 hours after a reset', () => {
  let otherHolder;

  beforeEach(async () => {
    holder = await resetPinWithCode(server, holder);
    otherHolder = await createHolder(server, { balanceUv: 500 });
  });

  async function sendTransferBack() {
    const { externalRef } = await requireSuccess(sendTransfer(otherHolder, holder, 500));
    return holder.post(`/transfers/${externalRef}/return`, { amountUv: 500, pin: PIN });
  }

  async function buyShopItem() {
    return placeOrder(holder, (await createStation(server)).id, [await createShopItem(server)]);
  }

  test.each([
    ['a transfer', () => sendTransfer(holder, otherHolder, 500)],
    ['a refund request', () => requestRefund(holder, 5_000)],
    ['a shop order', buyShopItem],
    ['sending a transfer back', sendTransferBack],
  ])('%s is refused', async (_, requestDebit) => {
    expect((await requestDebit()).body).toMatchObject({
      code: 'limit_reached',
      reason: 'pump_only',
    });
  });

  test('the card pays at a pump', async () => {
    expect((await payForFuel(holder, await createTerminal(server), 750)).status).toBe(200);
  });

  test('the restriction holds until the last second, and no longer', async () => {
    await server.advanceClock(24 * HOUR_SECONDS - 1);
    expect((await sendTransfer(holder, otherHolder, 500)).body.retryAfterSeconds).toBe(1);
    await server.advanceClock(1);
    expect((await sendTransfer(holder, otherHolder, 500)).status).toBe(200);
  });
});
