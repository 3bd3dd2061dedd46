import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder, creditCard, readHome } from '../../testing/fixtures.ts';
import { confirmRequest, createTerminal, openRequest } from '../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { writeWithQuery } from '../platform/database/row-writes.ts';
import { cardsTable, updateCard } from '../tables/cards.ts';
import { acceptOperation, defineOperation, replaceOperation } from './operation.ts';
import { lockRow } from './row-requests.ts';
import { MAX_UNFINISHED_OPERATIONS } from './runner.ts';

const server = useTestServer();
let terminal;
let holder;
let otherHolder;
let key;

beforeAll(async () => {
  terminal = await createTerminal(server);
});

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 1_000 });
  otherHolder = await createHolder(server, { balanceUv: 1_000 });
  key = randomUUID();
});

function runWrites(lockedCardId, writes) {
  const rows = lockedCardId ? { card: lockRow(cardsTable, lockedCardId) } : {};
  const operation = defineOperation({
    name: 'test',
    rows,
    decide: () => acceptOperation('done', writes),
  });
  return server.services.runner.run(operation);
}

function runEmptyOperations(operationCount) {
  return Promise.all(Array.from({ length: operationCount }, () => runWrites(undefined, [])));
}

/** The batch stays open until the returned function is called. */
async function startSlowBatch(batchSize) {
  const queryStart = Promise.withResolvers();
  const queryEnd = Promise.withResolvers();
  const slowWrite = writeWithQuery(() => {
    queryStart.resolve();
    return queryEnd.promise;
  });
  const runs = [runWrites(holder.cardId, [slowWrite]), runEmptyOperations(batchSize - 1)];
  await queryStart.promise;
  return () => {
    queryEnd.resolve();
    return Promise.all(runs);
  };
}

describe('an idempotency key', () => {
  test('is refused with another body', async () => {
    const request = await openRequest(holder, terminal, 750);
    await confirmRequest(holder, request, { key });
    const { body } = await confirmRequest(holder, { ...request, amountUv: 100 }, { key });
    expect(body.code).toBe('key_reused');
  });

  test('replays a refusal even after its cause is gone', async () => {
    const request = await openRequest(holder, terminal, 1_500);
    const refusal = await confirmRequest(holder, request, { key });
    await creditCard(server, holder, 5_000);
    expect((await confirmRequest(holder, request, { key })).body).toEqual(refusal.body);
  });

  test('of a refused debit resolves to its failed transaction', async () => {
    await confirmRequest(holder, await openRequest(holder, terminal, 1_500), { key });
    const { body } = await holder.post(`/operations/${key}/resolve`);
    expect(body).toMatchObject({ outcome: 'refused', transaction: { status: 'failed' } });
  });

  test('cannot be cancelled by another caller', async () => {
    await otherHolder.post(`/operations/${key}/resolve`);
    const { status } = await confirmRequest(holder, await openRequest(holder, terminal, 750), {
      key,
    });
    expect(status).toBe(200);
  });

  test('must be a UUID', async () => {
    const { body } = await confirmRequest(holder, await openRequest(holder, terminal, 750), {
      key: 'abc',
    });
    expect(body.fields).toEqual({ 'Idempotency-Key': 'not_a_uuid' });
  });
});

describe('the runner', () => {
  test('commits other cards while one is locked elsewhere', async () => {
    const request = await openRequest(holder, terminal, 750);
    const otherRequest = await openRequest(otherHolder, terminal, 750);
    const lockTransaction = await server.database.transaction();
    await lockTransaction('cards').where({ id: holder.cardId }).forUpdate();

    const blockedConfirmation = confirmRequest(holder, request);
    expect((await confirmRequest(otherHolder, otherRequest)).status).toBe(200);
    await lockTransaction.commit();
    expect((await blockedConfirmation).status).toBe(200);
  });

  test('commits other cards while a batch is slow', async () => {
    const finishBatch = await startSlowBatch(1);
    expect(await runWrites(otherHolder.cardId, [])).toBe('done');
    await finishBatch();
  });

  test('commits 16 operations while a larger batch is slow', async () => {
    const finishBatch = await startSlowBatch(40);
    expect(await runEmptyOperations(16)).toEqual(Array(16).fill('done'));
    await finishBatch();
  });

  test('commits one operation once the larger batch beside it ends', async () => {
    const finishBatch = await startSlowBatch(3);
    const queuedRun = runWrites(otherHolder.cardId, []);
    await finishBatch();
    expect(await queuedRun).toBe('done');
  });

  test("stores a replacement's answer under the key of the operation that it replaces", async () => {
    const createOperation = (decision) => ({ name: 'test', rows: {}, decide: () => decision });
    const runReplaced = (result) =>
      server.services.runner.run(
        createOperation(replaceOperation(createOperation(acceptOperation(result)))),
        { id: key, fingerprint: 'same' },
      );
    expect(await runReplaced('first')).toBe('first');
    expect(await runReplaced('second')).toBe('first');
  });

  test('commits the rest of a batch in which one operation violates a constraint', async () => {
    const results = await Promise.allSettled([
      runWrites(holder.cardId, [updateCard(holder.cardId, { monthlyLimitUv: -1 })]),
      runWrites(otherHolder.cardId, [updateCard(otherHolder.cardId, { monthlyLimitUv: 5 })]),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect((await readHome(otherHolder)).budget.monthlyLimitUv).toBe(5);
  });

  test('refuses a write to a row that the operation did not lock', async () => {
    const write = updateCard(otherHolder.cardId, { monthlyLimitUv: 5 });
    await expect(runWrites(holder.cardId, [write])).rejects.toThrow('did not lock');
  });

  test('rejects what exceeds its queue', async () => {
    const runs = Array.from({ length: MAX_UNFINISHED_OPERATIONS + 1 }, () =>
      runWrites(undefined, []),
    );
    const results = await Promise.allSettled(runs);
    expect(results.at(-1).reason.name).toBe('UnavailableError');
    expect(results[0].value).toBe('done');
  });
});
