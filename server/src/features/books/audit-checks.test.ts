import { expect, test } from '@jest/globals';
import { useBooks } from '../../../testing/books-fixtures.ts';
import { completeTopUp, PIN } from '../../../testing/fixtures.ts';
import { createTerminal, sellFuel } from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { findPlantedFault } from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
const books = useBooks(server);

function listViolations(checkName, faultSql) {
  return findPlantedFault(server, checkName, (transaction) => transaction.raw(faultSql));
}

test.each([
  ['account-totals', 'update account_totals set credit_uv = credit_uv + 1'],
  ['daily-fuel-sales', 'update daily_fuel_sales set litres = litres + 1'],
  ['monthly-station-sales', 'delete from monthly_station_sales'],
])('%s finds a summary that differs from its entries', async (checkName, faultSql) => {
  await books.creditTopUp();
  await sellFuel(books.holder, await createTerminal(server), 3_000);
  await books.advanceDays(1);
  expect(await listViolations(checkName, faultSql)).not.toEqual([]);
});

test.each([
  ['approved-amounts', 'update approvals set amount_uv = amount_uv + 1'],
  ['unapproved-postings', `update approvals set status = 'rejected'`],
])('%s finds money that nobody approved', async (checkName, faultSql) => {
  await books.moveMoney('adjustment', {
    cardId: books.holder.cardId,
    direction: 'credit',
    amountUv: 100,
  });
  expect(await listViolations(checkName, faultSql)).not.toEqual([]);
});

test('review-corrections finds a correction that has no entries', async () => {
  await completeTopUp(server, await books.startTopUp(), { status: 'succeeded', amount: 1 });
  expect(
    await listViolations('review-corrections', 'update review_items set correction_uv = 1'),
  ).toHaveLength(1);
});

test('paid-refunds finds a refund paid without approval', async () => {
  await books.creditTopUp(5_000);
  await requireSuccess(books.holder.post('/refunds', { amountUv: 4_900, pin: PIN }));
  expect(
    await listViolations('paid-refunds', `update refunds set status = 'paid', payee_phone = null`),
  ).toHaveLength(1);
});
