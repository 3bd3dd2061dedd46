import { beforeEach, describe, expect, test } from '@jest/globals';
import {
  createHolder,
  createSmsSession,
  listNotices,
  PIN,
  readHome,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import {
  addDevice,
  listItems,
  readBalance,
  requestRefund,
} from '../../../testing/wallet-fixtures.ts';

const NEW_PIN = '7391';

const server = useTestServer();
let holder;

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 1_900 });
});

describe('changing the PIN', () => {
  const changePin = (fields?) => holder.put('/pin', { pin: PIN, newPin: NEW_PIN, ...fields });

  test('replaces it in this session', async () => {
    await changePin();
    expect((await holder.post('/pin/verify', { pin: PIN })).body.code).toBe('wrong_pin');
    expect((await holder.post('/pin/verify', { pin: NEW_PIN })).status).toBe(200);
  });

  test('replaces it for new sign-ins', async () => {
    await changePin();
    const session = await createSmsSession(server, holder.phone);
    expect((await session.post('/pin/verify', { pin: NEW_PIN })).status).toBe(200);
  });

  test('signs the other devices out', async () => {
    const otherDevice = await addDevice(server, holder);
    await changePin();
    expect((await otherDevice.get('/home')).body.code).toBe('unauthenticated');
  });

  test.each([
    [{ pin: WRONG_PIN }, { code: 'wrong_pin', attemptsLeft: 4 }],
    [{ newPin: '1234' }, { fields: { newPin: 'sequential_digits' } }],
    [{ newPin: PIN }, { fields: { newPin: 'unchanged' } }],
  ])('with %j is refused and keeps the old one', async (fields, expected) => {
    expect((await changePin(fields)).body).toMatchObject(expected);
    expect((await holder.post('/pin/verify', { pin: PIN })).status).toBe(200);
  });
});

test('a change of language keeps the time zone', async () => {
  await holder.put('/preferences', { language: 'fr' });
  expect((await readHome(holder)).profile).toMatchObject({
    language: 'fr',
    timeZone: 'Africa/Porto-Novo',
  });
});

test('a time zone is stored under one spelling, whatever its letter case', async () => {
  await holder.put('/preferences', { timeZone: 'africa/DAKAR' });
  expect((await readHome(holder)).profile.timeZone).toBe('Africa/Dakar');
});

describe('a second device', () => {
  test('alerts the holder when it signs in', async () => {
    await addDevice(server, holder);
    expect((await listNotices(server, holder))[0].title).toBe('New sign-in');
  });

  test('is not listed until it has proved the PIN', async () => {
    await createSmsSession(server, holder.phone);
    expect(await listItems(holder, '/devices')).toMatchObject([{ isCurrent: true }]);
  });

  test('is no longer listed once it has signed out', async () => {
    const otherDevice = await addDevice(server, holder);
    await otherDevice.post('/auth/sign-out');
    expect(await listItems(holder, '/devices')).toMatchObject([{ isCurrent: true }]);
  });

  test('can be signed out from the first', async () => {
    const otherDevice = await addDevice(server, holder);
    const { id } = (await listItems(holder, '/devices')).find(({ isCurrent }) => !isCurrent);
    await holder.post(`/devices/${id}/sign-out`);
    expect((await otherDevice.get('/home')).body.code).toBe('unauthenticated');
  });
});

test("another holder's device is not_found", async () => {
  const [{ id }] = await listItems(await createHolder(server), '/devices');
  expect((await holder.post(`/devices/${id}/sign-out`)).body.code).toBe('not_found');
});

describe('a refund request', () => {
  test("moves the balance to a refund that is owed to the holder's own number", async () => {
    const { id } = await requireSuccess(requestRefund(holder, 1_900));
    expect(await readBalance(holder)).toBe(0);
    expect(await server.database('refunds').where({ id })).toMatchObject([
      { amountUv: 1_900, payeePhone: holder.phone, status: 'pending' },
    ]);
  });

  test('takes the PIN', async () => {
    expect((await requestRefund(holder, 1_900, { pin: WRONG_PIN })).body.code).toBe('wrong_pin');
  });

  test('is refused when the balance is not what the screen showed', async () => {
    expect((await requestRefund(holder, 1_400)).body).toMatchObject({
      code: 'figures_changed',
      figures: { amountUv: 1_900 },
    });
  });

  test('returns the money once when cancelled twice', async () => {
    const { id } = await requireSuccess(requestRefund(holder, 1_900));
    await holder.post(`/refunds/${id}/cancel`);
    expect((await holder.post(`/refunds/${id}/cancel`)).body.reason).toBe('refund_cancelled');
    expect(await readBalance(holder)).toBe(1_900);
  });

  test('is listed before a cancelled one', async () => {
    const { id } = await requireSuccess(requestRefund(holder, 1_900));
    await holder.post(`/refunds/${id}/cancel`);
    await requestRefund(holder, 1_900);
    expect(await listItems(holder, '/refunds')).toMatchObject([
      { status: 'pending' },
      { id, status: 'cancelled' },
    ]);
  });

  test('cannot be cancelled by another holder', async () => {
    const { id } = await requireSuccess(requestRefund(holder, 1_900));
    const otherHolder = await createHolder(server);
    expect((await otherHolder.post(`/refunds/${id}/cancel`)).body.code).toBe('not_found');
  });
});
