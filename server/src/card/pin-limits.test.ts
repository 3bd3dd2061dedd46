import { beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  createSmsSession,
  PIN,
  readHome,
  WRONG_PIN,
} from '../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../testing/fuel-fixtures.ts';
import { createHttpClient, requireSuccess } from '../../testing/http-client.ts';
import {
  causeLockouts,
  createRecoveryCode,
  NEW_PIN,
  verifyPin,
} from '../../testing/support-fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
let holder, newDevice;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 3_000 });
  newDevice = await createSmsSession(server, holder.phone);
});

describe('on a device that has proved the PIN', () => {
  test('three lockouts in a row require recovery', async () => {
    await causeLockouts(server, holder, 3);
    expect((await verifyPin(holder)).body).toMatchObject({
      code: 'card_blocked',
      reason: 'recovery_required',
    });
  });

  test('the right PIN between lockouts restarts the count', async () => {
    await causeLockouts(server, holder, 2);
    await verifyPin(holder);
    await causeLockouts(server, holder, 2);
    expect((await verifyPin(holder)).status).toBe(200);
  });

  test('a PIN reset lifts the block', async () => {
    const recoveryCode = await createRecoveryCode(holder);
    await causeLockouts(server, holder, 3);
    const session = await createSmsSession(server, holder.phone);
    const { body } = await session.post('/recovery/pin', { recoveryCode, newPin: NEW_PIN });
    expect((await verifyPin(createHttpClient(server.url, body.token), NEW_PIN)).status).toBe(200);
  });
});

describe('on a device that never proved the PIN', () => {
  test('a first lockout blocks every device', async () => {
    await Promise.all(Array.from({ length: 5 }, () => verifyPin(newDevice, WRONG_PIN)));
    expect((await verifyPin(holder)).body.reason).toBe('pin_lockout');
  });

  test('three lockouts close new sign-ins', async () => {
    await causeLockouts(server, newDevice, 3);
    const thirdDevice = await createSmsSession(server, holder.phone);
    expect((await verifyPin(thirdDevice)).body.reason).toBe('sign_ins_closed');
  });

  test('guesses after three lockouts do not stop the holder from paying', async () => {
    await causeLockouts(server, newDevice, 3);
    await Promise.all(Array.from({ length: 5 }, () => verifyPin(newDevice, WRONG_PIN)));
    expect((await payForFuel(holder, await createTerminal(server), 750)).status).toBe(200);
  });

  test("the holder's own PIN entries grant no further guesses", async () => {
    for (let index = 0; index < 15; index += 1) {
      await verifyPin(newDevice, WRONG_PIN);
      await verifyPin(holder);
    }
    expect((await readHome(holder)).areSignInsClosed).toBe(true);
  });

  test('signing in works again once the holder reopens sign-ins', async () => {
    await causeLockouts(server, newDevice, 3);
    await requireSuccess(holder.post('/card/reopen-sign-ins', { pin: PIN }));
    expect((await verifyPin(await createSmsSession(server, holder.phone))).status).toBe(200);
  });
});
