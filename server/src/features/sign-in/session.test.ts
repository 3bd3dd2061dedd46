import { DAY_SECONDS } from '@fuel-card/domain/time';
import { describe, expect, test } from '@jest/globals';
import {
  createHolder,
  createSmsSession,
  PIN,
  PROFILE,
  readHome,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import { createHttpClient } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const server = useTestServer();

describe('sign-up', () => {
  test('ends on an empty card', async () => {
    const home = await readHome(await createHolder(server));
    expect(home).toMatchObject({ balanceUv: 0, availableUv: 0, pointsBalance: 0, recent: [] });
  });

  test('needs a company name for a pro account', async () => {
    const session = await createSmsSession(server);
    const { body } = await session.post('/profile', {
      ...PROFILE,
      accountType: 'pro',
      companyName: ' ',
    });
    expect(body.fields).toEqual({ companyName: 'required' });
  });

  test('resumes at the PIN if it stopped after the profile', async () => {
    const session = await createSmsSession(server);
    await session.post('/profile', PROFILE);
    expect((await createSmsSession(server, session.phone)).next).toBe('create_pin');
  });

  test('creates one account when the profile is sent twice', async () => {
    const session = await createSmsSession(server);
    await Promise.all([session.post('/profile', PROFILE), session.post('/profile', PROFILE)]);
    expect(await server.database('users').where({ phone: session.phone })).toHaveLength(1);
  });

  test.each([
    ['7777', 'repeated_digits'],
    ['1234', 'sequential_digits'],
    ['3210', 'sequential_digits'],
  ])('refuses the PIN %s as %s', async (pin, problem) => {
    const session = await createSmsSession(server);
    await session.post('/profile', PROFILE);
    expect((await session.post('/pin', { pin })).body.fields).toEqual({ pin: problem });
  });
});

describe('an SMS code alone', () => {
  test('cannot replace the PIN', async () => {
    const holder = await createHolder(server);
    const session = await createSmsSession(server, holder.phone);
    expect((await session.post('/pin', { pin: WRONG_PIN })).body.reason).toBe('pin_exists');
    expect((await session.get('/home')).body.code).toBe('pin_required');
  });

  test('cannot replace the profile', async () => {
    const holder = await createHolder(server);
    const session = await createSmsSession(server, holder.phone);
    await session.post('/profile', { ...PROFILE, fullName: 'Someone Else' });
    expect((await readHome(holder)).profile.fullName).toBe(PROFILE.fullName);
  });
});

describe('a session', () => {
  test('opens on a second device with the PIN', async () => {
    const holder = await createHolder(server, { balanceUv: 500 });
    const session = await createSmsSession(server, holder.phone);
    await session.post('/pin/verify', { pin: PIN });
    expect((await readHome(session)).balanceUv).toBe(500);
  });

  test('ends at sign-out', async () => {
    const holder = await createHolder(server);
    await holder.post('/auth/sign-out');
    expect((await holder.get('/home')).body.code).toBe('unauthenticated');
  });

  test('lasts 30 days from its last PIN entry', async () => {
    const holder = await createHolder(server);
    await server.advanceClock(20 * DAY_SECONDS);
    await holder.post('/pin/verify', { pin: PIN });
    await server.advanceClock(30 * DAY_SECONDS - 1);
    expect((await holder.get('/home')).status).toBe(200);
    await server.advanceClock(1);
    expect((await holder.get('/home')).body.code).toBe('unauthenticated');
  });

  test('is refused with a forged signature', async () => {
    const holder = await createHolder(server);
    const forgedToken = holder.token.replace(/[^.]+$/, 'A'.repeat(43));
    expect((await createHttpClient(server.url, forgedToken).get('/home')).status).toBe(401);
  });
});
