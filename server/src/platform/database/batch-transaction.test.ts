import { getDatabaseUrl } from '@fuel-card/dev/database-url';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { createBatchPool } from './batch-pool.ts';
import { runBatchTransaction } from './batch-transaction.ts';

let pool;

beforeEach(async () => {
  pool = createBatchPool(getDatabaseUrl('postgres'), { poolSize: 1 });
  await pool.query('create temporary table amounts (amount integer check (amount > 0))');
});

afterEach(() => pool.end());

async function readAmounts() {
  const { rows } = await pool.query('select amount from amounts order by amount');
  return rows.map(({ amount }) => amount);
}

function insertOneThenRun(finalSql) {
  return runBatchTransaction(pool, async ({ database }) => {
    await database('amounts').insert({ amount: 1 });
    return { result: 'done', finalStatement: { text: finalSql } };
  });
}

test("commits knex's queries together with the final statement", async () => {
  expect(await insertOneThenRun('insert into amounts values (2)')).toBe('done');
  expect(await readAmounts()).toEqual([1, 2]);
});

test('writes nothing if the final statement fails after COMMIT was sent', async () => {
  await expect(insertOneThenRun('insert into amounts values (-2)')).rejects.toThrow('constraint');
  expect(await readAmounts()).toEqual([]);
});

test('reports an unknown outcome if COMMIT gets no answer', async () => {
  await expect(
    insertOneThenRun('select pg_terminate_backend(pg_backend_pid())'),
  ).rejects.toMatchObject({ name: 'UnavailableError' });
});

test('rejects if an ignored error aborted the transaction', async () => {
  const transaction = runBatchTransaction(pool, async ({ database }) => {
    await Promise.allSettled([database('amounts').insert({ amount: -1 })]);
    return { result: 'done' };
  });
  await expect(transaction).rejects.toThrow('rolled the batch back');
});

test('refuses a nested transaction', async () => {
  const transaction = runBatchTransaction(pool, async ({ database }) => ({
    result: await database.transaction((nested) => nested('amounts').insert({ amount: 1 })),
  }));
  await expect(transaction).rejects.toThrow('cannot open a transaction');
});
