import { setTimeout as delay } from 'node:timers/promises';
import { Mutex } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Database } from './database/connection.ts';
import type { Logger } from './logger.ts';

const LOOP_INTERVAL_MS = 1_000;

/** How many rows a due task takes at a time. */
const DUE_BATCH_SIZE = 100;

/** Handles up to `DUE_BATCH_SIZE` rows whose deadline has passed, and returns their count. */
export type DueTask<Context> = (context: Context, now: Date) => Promise<number>;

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

export interface DueWork {
  /** Runs each task, in order, until nothing is due at `now`. */
  runDueWork: (now: Date) => Promise<void>;
  stop: () => Promise<void>;
}

interface DueWorkContext {
  clock: { now: () => Date };
  logger: Logger;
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
    async function drainTask(now: Date): Promise<void> {
      await mutex.acquire();
      try {
        let rowCount = DUE_BATCH_SIZE;
        while (rowCount >= DUE_BATCH_SIZE && !signal.aborted) rowCount = await task(context, now);
      } finally {
        mutex.release();
      }
    }
    return { taskName: task.name, drainTask };
  });

  const loops = drainers.map(async ({ taskName, drainTask }) => {
    while (await delay(LOOP_INTERVAL_MS, true, { signal }).catch(() => false)) {
      await drainTask(context.clock.now()).catch((error: unknown) => {
        context.logger.error({ error, taskName }, 'due task failed');
      });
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
