import { noop } from 'es-toolkit';
import knex from 'knex';
import type pg from 'pg';
import { UnavailableError } from '../unavailable-error.ts';
import { KNEX_CONFIG, type Database } from './connection.ts';

/** A transaction whose BEGIN and COMMIT share a round trip with its first and last statements. */
export interface BatchTransaction {
  client: pg.ClientBase;
  /** `client` behind knex, for the queries that cannot be batched. */
  database: Database;
}

interface PendingCommit<Result> {
  result: Result;
  /** COMMIT is sent right behind it, and rolls back if it failed. */
  finalStatement?: pg.QueryConfig;
}

const databasesByClient = new WeakMap<pg.ClientBase, Database>();

function refuseNestedTransaction(): never {
  throw new Error('An operation cannot open a transaction: its COMMIT would end the whole batch');
}

function getClientDatabase(client: pg.ClientBase): Database {
  let database = databasesByClient.get(client);
  if (!database) {
    // A pool of one connection, which has no `release` because the transaction still needs it.
    const connectionPool = {
      connect: () => Promise.resolve({ query: client.query.bind(client) }),
      end: () => Promise.resolve(),
      totalCount: 1,
      idleCount: 1,
      waitingCount: 0,
    };
    database = knex({ ...KNEX_CONFIG, connectionPool });
    Object.defineProperty(database, 'transaction', { value: refuseNestedTransaction });
    databasesByClient.set(client, database);
  }
  return database;
}

function throwUnavailable(cause: unknown): never {
  throw new UnavailableError('The transaction failed to begin or to commit', { cause });
}

/** The statements that the caller sends before its next `await` leave in one socket write. */
function coalesceWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  queueMicrotask(() => stream.uncork());
}

/** Unlike `Promise.all`, it never settles while one of the two still uses the connection. */
async function waitForBoth(
  first: Promise<unknown>,
  second: Promise<unknown> | undefined,
): Promise<void> {
  await Promise.allSettled([first, second]);
  await first;
  await second;
}

/** Rejects with `UnavailableError` if BEGIN or COMMIT failed. Any other error wrote nothing. */
export async function runBatchTransaction<Result>(
  pool: pg.Pool,
  runStatements: (transaction: BatchTransaction) => Promise<PendingCommit<Result>>,
): Promise<Result> {
  const client = await pool.connect().catch(throwUnavailable);
  try {
    coalesceWrites(client);
    const begin = client.query('BEGIN;').catch((error: unknown) => {
      // Otherwise the writes that follow would each commit alone.
      void client.end();
      throwUnavailable(error);
    });
    const statements = runStatements({ client, database: getClientDatabase(client) });
    await waitForBoth(begin, statements);
    const { result, finalStatement } = await statements;

    coalesceWrites(client);
    const finalQuery = finalStatement && client.query(finalStatement);
    const commit = client.query('COMMIT;').catch(throwUnavailable);
    await waitForBoth(commit, finalQuery);
    if ((await commit).command !== 'COMMIT') throw new Error('PostgreSQL rolled the batch back');
    client.release();
    return result;
  } catch (error) {
    const rollback = await client.query('ROLLBACK;').catch(noop);
    const shouldDiscardClient = !rollback;
    client.release(shouldDiscardClient);
    throw error;
  }
}
