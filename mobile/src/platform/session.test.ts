import { beforeEach, expect, jest, test } from '@jest/globals';
import { AppState } from 'react-native';
import { refuseWith, stubApi } from '../../testing/api-stub.ts';
import { PIN } from '../../testing/fixtures.ts';
import { createTestDevice } from '../../testing/test-device.ts';
import { createAnalytics } from './analytics.ts';
import { createConnection } from './connection.ts';
import { watchForeground } from './foreground.ts';
import { createSession } from './session.ts';

let device;
let session;
let holder;

function createDeviceSession() {
  return createSession(device, createConnection(device), createAnalytics(device.settings));
}

async function restartApp() {
  const restoredSession = createDeviceSession();
  await restoredSession.restore();
  return restoredSession.getState();
}

beforeEach(async () => {
  jest.useFakeTimers();
  stubApi({});
  device = createTestDevice();
  session = createDeviceSession();
  await session.completeSignIn('token', PIN);
  holder = session.getState().holder;
});

test('a stored session starts locked', async () => {
  expect((await restartApp()).status).toBe('locked');
});

test("the holder's storage holds no readable text", async () => {
  await holder.storage.setItem('note', 'Awa Dossou');

  const storedValue = device.storage.entries.get('holder.note');
  expect(storedValue + Buffer.from(storedValue, 'hex')).not.toContain('Awa');
  expect(await (await restartApp()).holder.storage.getItem('note')).toBe('Awa Dossou');
});

test('only a query marked isPersisted survives a restart', async () => {
  await holder.queryClient.fetchQuery({
    queryKey: ['kept'],
    queryFn: () => 1,
    meta: { isPersisted: true },
  });
  await holder.queryClient.fetchQuery({ queryKey: ['dropped'], queryFn: () => 2 });
  await jest.advanceTimersByTimeAsync(1000);

  const { queryClient } = (await restartApp()).holder;

  expect(queryClient.getQueriesData({})).toEqual([[['kept'], 1]]);
});

test('a corrupt cache is discarded, and the session is kept', async () => {
  device.storage.entries.set('holder.REACT_QUERY_OFFLINE_CACHE', 'not a ciphertext');
  // The persister logs the failure outside production.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  expect((await restartApp()).status).toBe('locked');
  expect(device.storage.entries.size).toBe(0);
});

test('a keychain failure does not delete the session', async () => {
  jest.spyOn(device.secrets, 'getItem').mockRejectedValueOnce(new Error('Keystore is busy'));

  expect((await restartApp()).status).toBe('unreadable');
  expect((await restartApp()).status).toBe('locked');
});

test('signing out with no server keeps only the token to revoke', async () => {
  await holder.secrets.setItem('pass', 'secret');
  await holder.storage.setItem('cart', '[]');

  await session.signOut();

  expect([...device.secrets.entries, ...device.storage.entries]).toEqual([
    [expect.stringMatching(/^pending-sign-out\./), 'token'],
  ]);
});

test('a sign-out with no connection reaches the server when the connection returns', async () => {
  await session.signOut();
  await jest.advanceTimersByTimeAsync(10_000);

  const requests = stubApi({ 'POST /auth/sign-out': () => ({}) });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(requests).toMatchObject([{ route: 'POST /auth/sign-out' }]);
});

test.each([
  ['accepts it', () => ({})],
  ['has already ended the session', refuseWith({ code: 'unauthenticated' })],
])('a restart repeats a sign-out, and deletes its token if the server %s', async (_, handler) => {
  await session.signOut();
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  const requests = stubApi({ 'POST /auth/sign-out': handler });

  await restartApp();
  await jest.advanceTimersByTimeAsync(1000);

  expect(requests).toMatchObject([{ route: 'POST /auth/sign-out' }]);
  expect(device.secrets.entries.size).toBe(0);
});

test('a write that arrives after the sign-out is dropped', async () => {
  await session.signOut();

  await holder.storage.setItem('cart', '[]');

  expect(device.storage.entries.size).toBe(0);
});

test.each([
  ['unauthenticated', 'signed_out', refuseWith({ code: 'unauthenticated' })],
  ['a wrong PIN', 'unlocked', refuseWith({ code: 'wrong_pin' })],
  ['a network fault', 'unlocked', undefined],
])('%s leaves the session %s', async (_, expectedStatus, handler) => {
  stubApi({ 'GET /home': handler });

  await expect(holder.api.request('GET /home')).rejects.toThrow();

  expect(session.getState().status).toBe(expectedStatus);
});

test("a late refusal of the previous holder's token does not sign the next holder out", async () => {
  await session.signOut();
  await session.completeSignIn('next-token', PIN);
  stubApi({ 'GET /home': refuseWith({ code: 'unauthenticated' }) });

  await expect(holder.api.request('GET /home')).rejects.toThrow();

  expect(session.getState().status).toBe('unlocked');
});

test.each([
  { seconds: 59, clockShiftSeconds: 0, expectedStatus: 'unlocked' },
  { seconds: 60, clockShiftSeconds: 0, expectedStatus: 'locked' },
  { seconds: 60, clockShiftSeconds: -60, expectedStatus: 'locked' },
])(
  '$seconds s in the background, with the clock shifted $clockShiftSeconds s, ends $expectedStatus',
  ({ seconds, clockShiftSeconds, expectedStatus }) => {
    watchForeground(session);
    const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    reportAppState('background');
    jest.advanceTimersByTime(seconds * 1000);
    jest.setSystemTime(Date.now() + clockShiftSeconds * 1000);
    reportAppState('active');

    expect(session.getState().status).toBe(expectedStatus);
  },
);
