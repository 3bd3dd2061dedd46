import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createTestDatabase } from '../../testing/test-database.ts';
import { connectDatabase } from '../platform/database/connection.ts';
import { accountTotalsSummary, readAccountTotals } from './account-totals.ts';
import { updateSummary } from './summaries.ts';

const NOW = new Date('2027-02-10T09:00:00Z');
const JANUARY = { firstDay: '2027-01-01', lastDay: '2027-01-31' };
let testDatabase;
let database;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = connectDatabase(testDatabase.url, { poolSize: 4 });
});

afterEach(async () => {
  await database.destroy();
  await testDatabase.drop();
});

function insertFee(connection, amount, createdAt = '2027-01-10T09:00:00Z') {
  return connection('ledgerEntries').insert({
    postingId: randomUUID(),
    accountType: 'fees',
    unit: 'uv',
    amount,
    createdAt,
  });
}

function updateTotals(timeZone = 'UTC') {
  return updateSummary(accountTotalsSummary, { database, config: { network: { timeZone } } }, NOW);
}

async function readJanuaryFees(timeZone = 'UTC') {
  const [{ creditUv }] = await readAccountTotals(database, JANUARY, timeZone);
  return creditUv;
}

test('an entry that commits after one with a higher id is still counted', async () => {
  const slowTransaction = await database.transaction();
  await insertFee(slowTransaction, 100);
  await insertFee(database, 20);
  await updateTotals();
  await slowTransaction.commit();
  await updateTotals();
  expect(await readJanuaryFees()).toBe(120);
});

test('an entry dated in a day that was already summed is added to it', async () => {
  await insertFee(database, 100);
  await updateTotals();
  await insertFee(database, 20);
  expect(await updateTotals()).toBe(1);
  expect(await readJanuaryFees()).toBe(120);
});

test('servers that sum at the same time count each entry once', async () => {
  await insertFee(database, 100);
  const entryCounts = await Promise.all([updateTotals(), updateTotals(), updateTotals()]);
  expect(entryCounts.sort()).toEqual([0, 0, 1]);
  expect(await readJanuaryFees()).toBe(100);
});

test('a change of time zone rebuilds the summary', async () => {
  await insertFee(database, 100, '2027-01-31T23:30:00Z');
  await updateTotals('Africa/Porto-Novo');
  await updateTotals('Africa/Abidjan');
  expect(await readJanuaryFees('Africa/Abidjan')).toBe(100);
});
