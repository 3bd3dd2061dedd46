import { beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder, createPhone, readSmsCode } from '../../../testing/fixtures.ts';
import { countOutcomes } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();
let phone;

beforeEach(() => {
  phone = createPhone();
});

const requestCode = (typedPhone = phone) =>
  server.anonymous.post('/auth/otp', { phone: typedPhone });
const verifyCode = (code) => server.anonymous.post('/auth/verify', { phone, code });

async function receiveCode() {
  await requestCode();
  return readSmsCode(server, phone);
}

describe('a sign-in code', () => {
  test('leads a new number to the profile', async () => {
    expect((await verifyCode(await receiveCode())).body.next).toBe('profile');
  });

  test('is single use, even in parallel', async () => {
    const code = await receiveCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(countOutcomes(responses)).toEqual({ ok: 1, code_invalid: 2 });
  });

  test('expires after five minutes', async () => {
    const code = await receiveCode();
    await server.advanceClock(300);
    expect((await verifyCode(code)).body.code).toBe('code_invalid');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers %i', async (wrongCount, expectedStatus) => {
    const code = await receiveCode();
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: wrongCount }, () => verifyCode(wrongCode)));
    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  test('is stored only as a hash', async () => {
    const code = await receiveCode();
    expect((await server.database('smsCodes').where({ phone }).first()).codeHash).not.toContain(
      code,
    );
  });
});

describe('sending a code', () => {
  test('is refused within 60 seconds of the last send', async () => {
    await requestCode();
    await server.advanceClock(59);
    expect((await requestCode()).body).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: 1,
    });
  });

  test('is refused after ten sends in a day', async () => {
    const responses = [];
    for (let sendCount = 0; sendCount < 11; sendCount += 1) {
      responses.push(await requestCode());
      await server.advanceClock(600);
    }
    expect(countOutcomes(responses)).toEqual({ ok: 10, rate_limited: 1 });
  });

  test.each([
    ['01 21 30 12 34', 'not_a_mobile_number'],
    ['+33612345678', 'country_not_allowed'],
  ])('to %s is refused as %s', async (typedPhone, problem) => {
    expect((await requestCode(typedPhone)).body.fields).toEqual({ phone: problem });
  });

  test('answers the same for a known and a new number', async () => {
    const holder = await createHolder(server);
    await server.advanceClock(60);
    expect((await requestCode(holder.phone)).body).toEqual((await requestCode()).body);
  });
});

test('the old eight-digit form of a number signs in to the same account', async () => {
  await createHolder(server, { phone: '+2290197000001' });
  await server.advanceClock(60);
  await requestCode('97 00 00 01');
  const code = await readSmsCode(server, '+2290197000001');
  const { body } = await server.anonymous.post('/auth/verify', { phone: '97 00 00 01', code });
  expect(body.next).toBe('pin');
});
