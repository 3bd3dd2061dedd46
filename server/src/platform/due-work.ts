import { setTimeout as delay } from 'node:timers/promises';
import { addSeconds } from '@fuel-card/domain/time';
import { forEachAsync, Mutex } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Database } from './database/connection.ts';
import type { Logger } from './logger.ts';

const LOOP_INTERVAL_MS = 1_000;

/** How many rows a due task takes at a time. */
const DUE_BATCH_SIZE = 100;

const ROW_RETRY_DELAY_SECONDS = 10;

/**
 * Runs `processRow` for each row of `dueRows`, and returns their count. A row that fails is left
 * out of the query until its retry, so that failing rows cannot fill every batch.
 */
export type ProcessRows = <Row extends { id: string }>(
  dueRows: Knex.QueryBuilder<Row, Row[]>,
  processRow: (row: Row) => Promise<unknown>,
) => Promise<number>;

/** Handles up to `DUE_BATCH_SIZE` rows whose deadline has passed, and returns their count. */
export type DueTask<Context> = (
  context: Context,
  now: Date,
  processRows: ProcessRows,
) => Promise<number>;

/** A query for the next batch of rows whose deadline has passed, less those locked elsewhere. */
export function selectDueRows<Row extends object>(
  database: Database,
  tableName: string,
  deadlineField: string,
  now: Date,
): Knex.QueryBuilder<Row, Row[]> {
  return database<Row, Row[]>(tableName)
    .where(deadlineField, '<=', now)
    .orderBy(deadlineField)
    .limit(DUE_BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
}

/**
 * The condition with which an UPDATE or a DELETE takes `dueRows`. `array` evaluates them once:
 * with `in`, PostgreSQL may do so again for every row of the table, and pass the limit.
 */
export function matchDueRows(dueRows: Knex.QueryBuilder, keyField = 'id'): Knex.QueryCallback {
  const dueKeys = dueRows.select(keyField);
  return (query) => void query.whereRaw('?? = any(array?)', [keyField, dueKeys]);
}

export interface DueWork {
  /** Runs each task, in order, until nothing is due at `now`. */
  runDueWork: (now: Date) => Promise<void>;
  stop: () => Promise<void>;
}

interface DueWorkContext {
  clock: { now: () => Date };
  logger: Logger;
}

/** `retryTimes` has the task's failed rows by id, and lasts from one run of the task to the next. */
function createRowProcessor(
  retryTimes: Map<string, Date>,
  now: Date,
  logFailure: (error: unknown, rowId: string) => void,
): ProcessRows {
  for (const [rowId, retryAt] of retryTimes) if (retryAt <= now) retryTimes.delete(rowId);
  return async <Row extends { id: string }>(
    dueRows: Knex.QueryBuilder<Row, Row[]>,
    processRow: (row: Row) => Promise<unknown>,
  ) => {
    const rows = (await dueRows.whereRaw('id <> all(?)', [[...retryTimes.keys()]])) as Row[];
    await forEachAsync(rows, async (row) => {
      try {
        await processRow(row);
      } catch (error) {
        retryTimes.set(row.id, addSeconds(now, ROW_RETRY_DELAY_SECONDS));
        logFailure(error, row.id);
      }
    });
    return rows.length;
  };
}

/** Each task gets its own loop, so that one that waits on a provider delays no other. */
export function startDueWork<Context extends DueWorkContext>(
  tasks: DueTask<Context>[],
  context: Context,
): DueWork {
  const stopController = new AbortController();
  const { signal } = stopController;

  const drainers = tasks.map((task) => {
    const mutex = new Mutex();
    const retryTimes = new Map<string, Date>();
    function logFailure(error: unknown, rowId?: string): void {
      context.logger.error({ error, taskName: task.name, rowId }, 'due task failed');
    }
    async function drainTask(now: Date): Promise<void> {
      await mutex.acquire();
      try {
        const processRows = createRowProcessor(retryTimes, now, logFailure);
        let rowCount = DUE_BATCH_SIZE;
        while (rowCount >= DUE_BATCH_SIZE && !signal.aborted) {
          rowCount = await task(context, now, processRows);
        }
      } finally {
        mutex.release();
      }
    }
    return { drainTask, logFailure };
  });

  const loops = drainers.map(async ({ drainTask, logFailure }) => {
    while (await delay(LOOP_INTERVAL_MS, true, { signal }).catch(() => false)) {
      await drainTask(context.clock.now()).catch(logFailure);
    }
  });

  return {
    async runDueWork(now) {
      for (const { drainTask } of drainers) await drainTask(now);
    },
    async stop() {
      stopController.abort();
      await Promise.all(loops);
    },
  };
}
