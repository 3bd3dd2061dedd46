import { DAY_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { mapValues, omit } from 'es-toolkit';
import { createSmsSession, readHome } from '../testing/fixtures.ts';
import { chargeFill, confirmRequest, submitSale } from '../testing/fuel-fixtures.ts';
import { createHttpClient } from '../testing/http-client.ts';
import { claimPass, listSmsTexts } from '../testing/pass-fixtures.ts';
import { signInStaff } from '../testing/staff-fixtures.ts';
import { startWithManualClock } from '../testing/start-with-manual-clock.ts';
import { readAnswer } from '../testing/stored-data/answers.ts';
import {
  listReleaseNames,
  readRecording,
  readReleaseFile,
} from '../testing/stored-data/release-files.ts';
import { dumpSchema, restoreDump } from '../testing/stored-data/sql-dump.ts';
import { NEW_PIN, verifyPin } from '../testing/support-fixtures.ts';
import { createTestDatabase } from '../testing/test-database.ts';
import { waitUntil } from '../testing/wait-until.ts';
import { readBalance } from '../testing/wallet-fixtures.ts';
import { migrateDatabase } from './platform/database/migrations.ts';

const SUCCESS = { status: 200 };

let freshSchema;

beforeAll(async () => {
  const { url, drop } = await createTestDatabase();
  // Restored like a release's dump, since a restore changes how PostgreSQL prints some expressions.
  await restoreDump(url, await dumpSchema(url));
  freshSchema = await dumpSchema(url);
  await drop();
});

// A release's tests share its database and run in order: reads, writes, then the audit.
describe.each(listReleaseNames())('the database of %s', (releaseName) => {
  const { now, settings, callers, pictures, secrets, operations, openWork, queuedWork } =
    readRecording(releaseName, 'server');
  let database, server, clients;

  beforeAll(async () => {
    database = await createTestDatabase();
    await restoreDump(database.url, readReleaseFile(releaseName, 'database.sql'));
    await migrateDatabase(database.url);
    server = await startWithManualClock({ databaseUrl: database.url, now, settings });
    // pg-boss follows PostgreSQL's clock, by which the dump can be any age.
    await server.database.raw(
      `update pgboss.job set start_after = now(), keep_until = now() + '1 day' where state = 'created'`,
    );
    clients = mapValues(callers, ({ token }) => createHttpClient(server.url, token));
  });

  afterAll(async () => {
    await server?.stop();
    await database?.drop();
  });

  test('migrates to the schema of a new database', async () => {
    expect(await dumpSchema(database.url)).toBe(freshSchema);
  });

  test.each(Object.keys(callers))('answers the %s with every recorded value', async (name) => {
    for (const [path, recordedAnswer] of Object.entries(callers[name].answers)) {
      // The station list's version is a digest, which an added field changes.
      const expected = path === '/stations' ? omit(recordedAnswer, ['version']) : recordedAnswer;
      expect({ [path]: await readAnswer(clients[name], path) }).toMatchObject({ [path]: expected });
    }
  });

  test('serves the bytes of each picture', async () => {
    for (const { url, base64 } of pictures) {
      const response = await fetch(new URL(url, server.url));
      expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(base64);
    }
  });

  test.each(Object.keys(operations))('replays a key whose outcome is %s', async (outcome) => {
    const { path, body, key } = operations[outcome].request;
    const response = await clients.holder.post(path, body, { key });
    expect(response).toMatchObject(operations[outcome].response);
  });

  test("accepts a holder's PIN from a new device", async () => {
    const session = await createSmsSession(server, secrets.holder.phone);
    expect(await verifyPin(session, secrets.holder.pin)).toMatchObject(SUCCESS);
  });

  test('accepts an SMS code', async () => {
    expect(await server.anonymous.post('/auth/verify', secrets.smsCode)).toMatchObject(SUCCESS);
  });

  test("accepts a staff member's password and authenticator code", async () => {
    expect(await signInStaff(server, secrets.staff)).toMatchObject(SUCCESS);
  });

  test('accepts a staff invitation', async () => {
    const body = { enrolmentToken: secrets.enrolmentToken };
    expect(await server.anonymous.post('/staff/enrolment/start', body)).toMatchObject(SUCCESS);
  });

  test('accepts a pairing code', async () => {
    const body = { code: secrets.pairingCode };
    expect(await server.anonymous.post('/terminal/pair', body)).toMatchObject(SUCCESS);
  });

  test("accepts an attendant's PIN", async () => {
    const response = await clients.terminal.post('/terminal/sign-in', secrets.attendant);
    expect(response).toMatchObject(SUCCESS);
  });

  test('accepts a payment token', async () => {
    const { body } = await submitSale(clients.terminal, secrets.paymentToken, 3_000);
    expect(body).toMatchObject({ status: 'pending' });
  });

  test.each(Object.keys(secrets.passClaims))('accepts the code of a %s pass', async (kind) => {
    const { body } = await claimPass(clients.terminal, { claim: secrets.passClaims[kind] });
    expect(body).toMatchObject({ status: 'authorized' });
  });

  test('accepts a pickup code', async () => {
    const { id, pickupCode: code } = openWork.order;
    const response = await clients.terminal.post(`/terminal/orders/${id}/collect`, { code });
    expect(response).toMatchObject(SUCCESS);
  });

  test('accepts a recovery code', async () => {
    const { phone, recoveryCode } = secrets.owner;
    const session = await createSmsSession(server, phone);
    const response = await session.post('/recovery/pin', { recoveryCode, newPin: NEW_PIN });
    expect(response).toMatchObject(SUCCESS);
  });

  test('completes an approved recovery request', async () => {
    const { phone, deviceKey } = openWork.recovery;
    const session = await createSmsSession(server, phone);
    const body = { deviceKey, newPin: NEW_PIN };
    expect(await session.post('/recovery/request/complete', body)).toMatchObject(SUCCESS);
  });

  test('credits a pending top-up', async () => {
    const { reference, amount, creditUv } = openWork.topUp;
    const previousUv = await readBalance(clients.holder);
    await server.mobileMoney.sendCallback({ reference, amount, status: 'succeeded' });
    expect(await readBalance(clients.holder)).toBe(previousUv + creditUv);
  });

  test('applies a pending adjustment', async () => {
    const { id, amountUv, approverToken } = openWork.adjustment;
    const approver = createHttpClient(server.url, approverToken);
    const previousUv = await readBalance(clients.holder);
    await approver.post(`/staff/approvals/adjustment/${id}/approve`);
    expect(await readBalance(clients.holder)).toBe(previousUv + amountUv);
  });

  test("confirms a pending payment with a stored session's PIN", async () => {
    const { body } = await confirmRequest(clients.driver, openWork.request);
    expect(body).toMatchObject({ status: 'succeeded', amountUv: -openWork.request.amountUv });
  });

  test.each(['fill', 'claim'])('charges the hold of an authorized %s', async (kind) => {
    const { body } = await chargeFill(clients.terminal, openWork[kind], 3_000);
    expect(body).toMatchObject({ status: 'paid', amountUv: 3_000 });
  });

  describe('a minute later', () => {
    beforeAll(() => server.advanceClock(MINUTE_SECONDS));

    test.each(Object.entries(queuedWork.smsPhones))('has sent the %s SMS', async (_, phone) => {
      expect(await listSmsTexts(server, phone)).toHaveLength(1);
    });

    test.each(Object.entries(queuedWork.pushTransactionIds))(
      'has sent the push of the %s',
      async (_, transactionId) => {
        const findPush = async () =>
          (await server.push.listPushes()).find(({ data }) => data.transactionId === transactionId);
        expect(await waitUntil(findPush)).toMatchObject({ to: queuedWork.pushToken });
      },
    );
  });

  describe('eight days later', () => {
    beforeAll(() => server.advanceClock(8 * DAY_SECONDS));

    test('has released every remaining hold', async () => {
      const { balanceUv, availableUv } = await readHome(clients.holder);
      expect(availableUv).toBe(balanceUv);
    });

    test('passes the audit', async () => {
      expect(await server.audit()).toEqual([]);
    });
  });
});
