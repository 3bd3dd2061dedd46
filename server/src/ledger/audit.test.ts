import { beforeAll, describe, expect, test } from '@jest/globals';
import { createHolder, setPointsRule } from '../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../testing/fuel-fixtures.ts';
import { runScript } from '../../testing/run-script.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { auditChecks } from '../features.ts';

const server = useTestServer();

beforeAll(async () => {
  await setPointsRule(server);
  await payForFuel(
    await createHolder(server, { balanceUv: 5_000 }),
    await createTerminal(server),
    3_000,
  );
});

/** Counts a check's violations after `faultSql`, in a transaction that is rolled back. */
async function countViolations(checkName, faultSql) {
  const transaction = await server.database.transaction();
  try {
    await transaction.raw('alter table ledger_entries disable trigger append_only');
    await transaction.raw(faultSql);
    return (await transaction.raw(auditChecks.find(({ name }) => name === checkName).sql)).rowCount;
  } finally {
    await transaction.rollback();
  }
}

test.each([
  ['postings-balance', `delete from ledger_entries where account_type = 'station'`],
  ['card-balances', 'update cards set balance_uv = balance_uv + 1'],
  ['card-balances', 'update cards set points_balance = points_balance + 1'],
  ['running-balances', `update ledger_entries set balance_after = 1 where balance_after = 5000`],
  ['transactions-match-entries', `update transactions set amount_uv = -2999 where type = 'fuel'`],
  ['transactions-match-entries', `update transactions set status = 'failed' where type = 'fuel'`],
  ['held-amounts', 'update cards set held_uv = 1'],
  ['month-spend', 'update cards set month_spend_uv = 0'],
  ['reversals', `update transactions set reversed_uv = 1 where type = 'fuel'`],
  [
    'refunds-owed',
    `update ledger_entries set account_type = 'refunds_owed' where account_type = 'station'`,
  ],
  ['notices', 'delete from notices'],
  ['top-ups', 'update top_ups set fee_uv = 1'],
  ['top-ups', `update top_ups set status = 'failed'`],
  [
    'fuel-sales',
    `update ledger_entries set account_id = gen_random_uuid() where account_type = 'station'`,
  ],
])('the check %s catches: %s', async (checkName, faultSql) => {
  expect(await countViolations(checkName, faultSql)).toBeGreaterThan(0);
});

describe('the audit command', () => {
  const runAudit = () =>
    runScript('commands/audit-ledger.ts', { DATABASE_URL: server.config.databaseUrl });

  test('exits 0 on clean books', async () => {
    expect((await runAudit()).exitCode).toBe(0);
  });

  test('names the fault and exits 1', async () => {
    await server.database('cards').increment('balanceUv', 1);
    const result = await runAudit();
    await server.database('cards').decrement('balanceUv', 1);
    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('card-balances') });
  });
});

test.each([
  ['update ledger_entries set amount = 1', 'not allowed'],
  ['delete from ledger_entries', 'not allowed'],
  ['truncate ledger_entries', 'not allowed'],
  ['update cards set balance_uv = -1', 'balance_covers_holds'],
  ['update cards set points_balance = -1', 'non_negative_bigint'],
  [`update transactions set status = 'lost'`, 'transaction_status'],
  ['update points_rule set points_per_uv_spent = 0.2, uv_per_point = 5', 'points_are_worth_less'],
  ['delete from points_rule', 'not allowed'],
  [`update stations set fuels = '[{"fuelType": "diesel", "priceUv": 0}]'`, 'stations_fuels_check'],
  ['update mobile_money_operators set max_amount = 0', 'amounts_are_ordered'],
])('the database refuses: %s', async (sql, message) => {
  await expect(server.database.raw(sql)).rejects.toThrow(message);
});
