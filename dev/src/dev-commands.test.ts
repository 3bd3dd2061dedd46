import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { auditChecks } from '@fuel-card/server/features';
import { auditLedger } from '@fuel-card/server/ledger/audit';
import { connectDatabase } from '@fuel-card/server/platform/database/connection';
import {
  createHolder,
  createPhone,
  createSmsSession,
  readHome,
  requestTopUp,
} from '@fuel-card/server/testing/fixtures';
import { payForFuel } from '@fuel-card/server/testing/fuel-fixtures';
import { createHttpClient, requireSuccess } from '@fuel-card/server/testing/http-client';
import { waitUntil } from '@fuel-card/server/testing/wait-until';
import { afterAll, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { getDatabaseUrl } from './database-url.ts';
import { requireFreePort } from './prerequisites/port.ts';
import { createSmsStandIn } from './stand-ins/sms.ts';
import { startScript, STARTUP_TIMEOUT_MS } from '../testing/scripts.ts';

jest.setTimeout(STARTUP_TIMEOUT_MS);

// Both commands are tested in one file, so that they share one seeded database.
const databaseName = `fuel_card_test_${randomBytes(6).toString('hex')}`;
const DATABASE_URL = getDatabaseUrl(databaseName);
const database = connectDatabase(DATABASE_URL, { poolSize: 2 });
const scripts = [];
let server;
let secondServer;

function startCommand(fileName, environment = {}) {
  const script = startScript(fileName, { DATABASE_URL, DATABASE_POOL_SIZE: '2', ...environment });
  scripts.push(script);
  return script;
}

async function startServerCommand() {
  const script = startCommand('dev-server.ts');
  const [, url] = await script.waitForOutput(/ready at (\S+)\n/);
  return {
    script,
    url,
    database,
    anonymous: createHttpClient(url),
    sms: createSmsStandIn(database),
  };
}

async function openTopUp() {
  const holder = await createHolder(server);
  const operator = await database('mobileMoneyOperators').where({ ratePercent: 2 }).first();
  const { id } = await requireSuccess(requestTopUp(holder, operator, 5_000));
  const settleTopUp = (body) =>
    requireSuccess(server.anonymous.post(`/dev/mobile-money/${id}`, body));
  return { holder, settleTopUp };
}

async function advanceClock(advanceSeconds) {
  const { now } = await requireSuccess(server.anonymous.post('/dev/clock', { advanceSeconds }));
  return Date.parse(now);
}

async function readClock({ anonymous }) {
  return Date.parse((await requireSuccess(anonymous.get('/dev/clock'))).now);
}

beforeAll(async () => {
  [server, secondServer] = await Promise.all([startServerCommand(), startServerCommand()]);
});

afterAll(async () => {
  await Promise.all(scripts.map((script) => script.interrupt()));
  await database.destroy();
  const maintenanceDatabase = connectDatabase(getDatabaseUrl('postgres'), { poolSize: 1 });
  await maintenanceDatabase.raw(`drop database if exists ${databaseName}`);
  await maintenanceDatabase.destroy();
});

describe('the demo data', () => {
  test('two processes that start together on a new database seed it once', async () => {
    expect(await database('stations')).toHaveLength(60);
  });

  test('exactly one operator is at 2%, and takes 100 to 1,000,000 by a prompt', async () => {
    expect(await database('mobileMoneyOperators').where({ ratePercent: 2 })).toMatchObject([
      { code: 'prompt', minAmount: 100, maxAmount: 1_000_000 },
    ]);
  });

  test('diesel is 750 at every station', async () => {
    for (const { fuels } of await database('stations')) {
      expect(fuels).toContainEqual({ fuelType: 'diesel', priceUv: 750 });
    }
  });

  test('the history has fuel in at least twelve months', async () => {
    const months = await database('transactions').where({ type: 'fuel' }).distinct('month');
    expect(months.length).toBeGreaterThanOrEqual(12);
  });

  test("the history has each of a holder's transaction types", async () => {
    const types = await database('transactions').where({ status: 'succeeded' }).pluck('type');
    expect(new Set(types)).toEqual(
      new Set(['topup', 'fuel', 'transfer_out', 'transfer_in', 'purchase', 'points_conversion']),
    );
  });

  test('the history passes the audit', async () => {
    expect(await auditLedger(database, auditChecks)).toEqual([]);
  });

  test('a demo holder signs in with the listed PIN, and pays at a dev terminal', async () => {
    const { holders } = await requireSuccess(server.anonymous.get('/dev/accounts'));
    const holder = await createSmsSession(server, holders[0].phone);
    await requireSuccess(holder.post('/pin/verify', { pin: holders[0].pin }));
    const { credential } = await requireSuccess(server.anonymous.post('/dev/terminals'));

    const { body } = await payForFuel(holder, createHttpClient(server.url, credential), 15_000);

    expect(body).toMatchObject({ status: 'succeeded', amountUv: -15_000 });
  });

  test('demo staff sign in with the listed password and code', async () => {
    const accounts = await requireSuccess(server.anonymous.get('/dev/accounts'));
    const { status } = await server.anonymous.post('/staff/session', {
      email: accounts.staff[0].email,
      password: accounts.staffPassword,
      code: accounts.staffTotpCode,
    });
    expect(status).toBe(200);
  });
});

describe('the /dev routes', () => {
  test("GET /dev/sms lists another process's message first", async () => {
    const phone = createPhone();
    await requireSuccess(secondServer.anonymous.post('/auth/otp', { phone }));
    const { items } = await requireSuccess(server.anonymous.get('/dev/sms'));
    expect(items[0]).toMatchObject({ to: phone, text: expect.stringMatching(/\d{6}/) });
  });

  test('a settlement answers only after the card is credited', async () => {
    const { holder, settleTopUp } = await openTopUp();
    await settleTopUp({ status: 'succeeded' });
    expect((await readHome(holder)).balanceUv).toBe(4_900);
  });

  test('GET /dev/pushes lists the alert of a top-up', async () => {
    const { holder, settleTopUp } = await openTopUp();
    const token = `ExponentPushToken[${randomUUID()}]`;
    await requireSuccess(holder.put('/push-token', { token }));
    await settleTopUp({ status: 'succeeded' });

    const push = await waitUntil(
      async () => (await server.anonymous.get('/dev/pushes')).body.items[0],
    );

    expect(push).toMatchObject({ to: token, body: expect.stringContaining('4,900') });
  });

  test('a settlement with no callback is found by the next status query', async () => {
    const { holder, settleTopUp } = await openTopUp();
    expect(await settleTopUp({ status: 'succeeded', callback: false })).toEqual({});
    await advanceClock(MINUTE_SECONDS);
    expect(await waitUntil(async () => (await readHome(holder)).balanceUv)).toBe(4_900);
  });

  test('a terminal at an unknown station is not_found', async () => {
    const { body } = await server.anonymous.post('/dev/terminals', { stationId: randomUUID() });
    expect(body.code).toBe('not_found');
  });
});

describe('the dev clock', () => {
  test('never moves back', async () => {
    const { body } = await server.anonymous.post('/dev/clock', { advanceSeconds: -1 });
    expect(body.code).toBe('invalid_request');
  });

  test('an advance reaches the other process', async () => {
    const nowMs = await advanceClock(HOUR_SECONDS);
    expect(await waitUntil(async () => (await readClock(secondServer)) >= nowMs)).toBe(true);
  });

  test('an advance runs the work that falls due before it answers', async () => {
    // Otherwise the other process could claim that work.
    await secondServer.script.interrupt();
    const { holder } = await openTopUp();
    await advanceClock(10 * MINUTE_SECONDS);
    expect((await readHome(holder)).recent[0].status).toBe('failed');
  });
});

describe('npm run dev', () => {
  let script;
  let url;
  let clockBeforeStartMs;

  beforeAll(async () => {
    clockBeforeStartMs = await advanceClock(DAY_SECONDS);
    const port = await requireFreePort({ host: '127.0.0.1', port: 0 });
    url = `http://127.0.0.1:${port}`;
    script = startCommand('dev.ts', { PORT: String(port) });
    await script.waitForOutput(/are running/);
  });

  test.each(['/', '/terminal/', '/back-office/'])('serves %s with reloading', async (path) => {
    expect(await (await fetch(url + path)).text()).toContain('@vite/client');
  });

  test("sends the terminal's API routes to the server", async () => {
    const { body } = await createHttpClient(url).get(`/terminal/payment-requests/${randomUUID()}`);
    expect(body.code).toBe('unauthenticated');
  });

  test('refuses /dev to a page of another site', async () => {
    const response = await fetch(`${url}/dev/sms`, { headers: { origin: 'https://example.com' } });
    expect(response.status).toBe(404);
  });

  test("keeps the clock's offset from an earlier run", async () => {
    expect(await readClock({ anonymous: createHttpClient(url) })).toBeGreaterThan(
      clockBeforeStartMs,
    );
  });

  test('leaves no process running after SIGINT', async () => {
    expect((await script.interrupt()).exitCode).toBe(0);
    await waitUntil(() => !script.isProcessGroupAlive());
  });
});
