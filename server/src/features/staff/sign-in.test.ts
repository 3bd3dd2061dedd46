import { expect, test } from '@jest/globals';
import { countOutcomes, createHttpClient, requireSuccess } from '../../../testing/http-client.ts';
import { createStaff, listStaffLog, signInStaff } from '../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { generateTotpCode } from '../../access/staff-totp.ts';

const server = useTestServer();

function guessPasswords(staff, guessCount) {
  return Promise.all(
    Array.from({ length: guessCount }, () => signInStaff(server, staff, { password: 'a guess' })),
  );
}

test('a password and a code open a session', async () => {
  const staff = await createStaff(server, 'finance');
  const { token } = await requireSuccess(signInStaff(server, staff));
  const { body } = await createHttpClient(server.url, token).get('/staff/session');
  expect(body.member).toMatchObject({ id: staff.id, role: 'finance' });
});

test('an address in capitals and a code with a space are accepted', async () => {
  const staff = await createStaff(server);
  const code = generateTotpCode(staff.totpSecret, server.clock.now()).replace(/\d{3}/, '$& ');
  const email = ` ${staff.email.toUpperCase()} `;
  expect((await signInStaff(server, staff, { email, code })).status).toBe(200);
});

test.each([
  ['a wrong password', { password: 'not the password' }],
  ['a wrong code', { code: '12345' }],
  ['a code with non-ASCII characters', { code: 'éàçèùé' }],
  ['an unknown address', { email: 'nobody@example.com' }],
])('%s gets the same refusal', async (_, overrides) => {
  const { body } = await signInStaff(server, await createStaff(server), overrides);
  expect(body).toEqual({
    status: 400,
    title: 'code invalid',
    code: 'code_invalid',
    reason: 'wrong_credentials',
  });
});

test('a code signs in once, even when sent in parallel', async () => {
  const staff = await createStaff(server);
  const responses = await Promise.all([1, 2, 3].map(() => signInStaff(server, staff)));
  expect(countOutcomes(responses)).toEqual({ ok: 1, code_invalid: 2 });
});

test('a code expires after a minute', async () => {
  const staff = await createStaff(server);
  const code = generateTotpCode(staff.totpSecret, server.clock.now());
  await server.advanceClock(60);
  expect((await signInStaff(server, staff, { code })).status).toBe(400);
});

test('four failures do not lock sign-in', async () => {
  const staff = await createStaff(server);
  await guessPasswords(staff, 4);
  expect((await signInStaff(server, staff)).status).toBe(200);
});

test('five failures lock sign-in for 15 minutes', async () => {
  const staff = await createStaff(server);
  await guessPasswords(staff, 5);
  await server.advanceClock(15 * 60 - 1);
  expect((await signInStaff(server, staff)).body.reason).toBe('wrong_credentials');
  await server.advanceClock(1);
  expect((await signInStaff(server, staff)).status).toBe(200);
});

test('parallel guesses cause one logged lockout', async () => {
  const staff = await createStaff(server);
  await guessPasswords(staff, 20);
  expect(await listStaffLog(server, staff)).toMatchObject([{ action: 'sign_in_locked' }]);
});

test('signing out ends the session', async () => {
  const staff = await createStaff(server);
  await requireSuccess(staff.send('DELETE', '/staff/session'));
  expect((await staff.get('/staff/session')).body.code).toBe('unauthenticated');
});

test('a session ends after 12 hours', async () => {
  const staff = await createStaff(server);
  await server.advanceClock(12 * 60 * 60);
  expect((await staff.get('/staff/session')).body.code).toBe('unauthenticated');
});

test('the database holds no password, TOTP secret or token in the clear', async () => {
  const staff = await createStaff(server);
  const rows = [await server.database('staffMembers'), await server.database('staffSessions')];
  for (const secret of [staff.password, staff.totpSecret, staff.token]) {
    expect(JSON.stringify(rows)).not.toContain(secret);
  }
});
