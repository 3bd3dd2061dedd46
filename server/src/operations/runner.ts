import { RefusalError } from '@fuel-card/domain/refusal';
import { Semaphore } from 'es-toolkit';
import type pg from 'pg';
import { isDeadlock, isUniqueViolation } from '../platform/database/errors.ts';
import type { Metrics } from '../platform/metrics.ts';
import { UnavailableError } from '../platform/unavailable-error.ts';
import type { Clock } from '../ports/clock.ts';
import { createConflictQueue, type QueueItem } from './conflict-queue.ts';
import type { IdempotencyKey } from './idempotency.ts';
import type { SpeculativeOperation } from './operation.ts';
import { runBatch, type BatchDecision, type Submission } from './run-batch.ts';

/** A batch lane never waits for a row that an operation names. A single lane does. */
const BATCH_LANE_COUNT = 2;
const SINGLE_LANE_COUNT = 4;
export const RUNNER_CONNECTION_COUNT = BATCH_LANE_COUNT + SINGLE_LANE_COUNT;

/** Below this size, a batch's fixed cost is a large part of its time. */
const EFFICIENT_BATCH_SIZE = 16;
const MAX_BATCH_SIZE = 128;
export const MAX_UNFINISHED_OPERATIONS = 2_000;
const MAX_ATTEMPT_COUNT = 3;

export interface Runner {
  /** Settles after COMMIT: with the result, or with a `RefusalError`. */
  run: <Result>(operation: SpeculativeOperation<Result>, key?: IdempotencyKey) => Promise<Result>;
}

interface RunnerDependencies {
  /** At least `RUNNER_CONNECTION_COUNT` connections, apart from those that slow reads use. */
  pool: pg.Pool;
  clock: Clock;
  metrics: Metrics;
}

interface QueuedSubmission extends Submission, QueueItem {
  decision: PromiseWithResolvers<BatchDecision>;
}

function listConflictKeys({ operation, key }: Submission): string[] {
  const conflictKeys = key ? [key.id] : [];
  for (const request of Object.values(operation.rows)) {
    if (request.kind === 'lock' && request.id) conflictKeys.push(request.id);
  }
  return conflictKeys;
}

/** Group commit: a free lane takes whatever is queued, and commits it as one transaction. */
export function createRunner(dependencies: RunnerDependencies): Runner {
  const queue = createConflictQueue<QueuedSubmission>();
  const singleLanes = new Semaphore(SINGLE_LANE_COUNT);
  const runningBatches = new Set<QueuedSubmission[]>();
  let unfinishedCount = 0;
  let isDispatchScheduled = false;

  async function runAlone(submission: Submission): Promise<BatchDecision> {
    await singleLanes.acquire();
    try {
      for (let attempt = 1; ; attempt += 1) {
        try {
          const decisions = await runBatch([submission], 'wait', dependencies);
          return decisions.get(submission) as BatchDecision;
        } catch (error) {
          // A unique violation means that another process stored the key first: a rerun replays it.
          const isRetryable = isUniqueViolation(error) || isDeadlock(error);
          if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) throw error;
        }
      }
    } finally {
      singleLanes.release();
    }
  }

  async function runBatchLane(batch: QueuedSubmission[]): Promise<void> {
    runningBatches.add(batch);
    try {
      const decisions = await runBatch(batch, 'skip_locked', dependencies);
      for (const item of batch) item.decision.resolve(decisions.get(item) ?? runAlone(item));
    } catch (error) {
      for (const item of batch) {
        // After a failed COMMIT the outcome is unknown, so a rerun could apply an operation twice.
        if (error instanceof UnavailableError) item.decision.reject(error);
        else item.decision.resolve(runAlone(item));
      }
    } finally {
      runningBatches.delete(batch);
      scheduleDispatch();
    }
  }

  /** A few operations do not start beside a larger batch: they wait for its end, or for more. */
  function canStartBatch(): boolean {
    if (runningBatches.size === BATCH_LANE_COUNT) return false;
    const queuedCount = queue.countQueuedItems();
    return (
      queuedCount >= EFFICIENT_BATCH_SIZE ||
      runningBatches.values().every((batch) => batch.length <= queuedCount)
    );
  }

  function scheduleDispatch(): void {
    if (isDispatchScheduled) return;
    isDispatchScheduled = true;
    // Lets the requests of this turn of the event loop join the batch.
    setImmediate(() => {
      isDispatchScheduled = false;
      while (canStartBatch()) {
        const batch = queue.take(MAX_BATCH_SIZE);
        if (batch.length === 0) return;
        void runBatchLane(batch);
      }
    });
  }

  async function queueSubmission({ operation, key }: Submission): Promise<BatchDecision> {
    if (unfinishedCount >= MAX_UNFINISHED_OPERATIONS) {
      throw new UnavailableError('The operation queue is full');
    }
    const item: QueuedSubmission = {
      operation,
      key,
      conflictKeys: listConflictKeys({ operation, key }),
      decision: Promise.withResolvers(),
    };
    unfinishedCount += 1;
    queue.add(item);
    scheduleDispatch();
    let outcome = 'error';
    try {
      const decision = await item.decision.promise;
      outcome = decision.outcome;
      return decision;
    } finally {
      dependencies.metrics.operationCount.inc({ operation: operation.name, outcome });
      unfinishedCount -= 1;
      queue.release(item);
      scheduleDispatch();
    }
  }

  return {
    async run<Result>(operation: SpeculativeOperation<Result>, key?: IdempotencyKey) {
      let decision = await queueSubmission({ operation, key });
      while (decision.outcome === 'replaced') {
        decision = await queueSubmission({ operation: decision.operation, key });
      }
      if (decision.outcome === 'refused') throw new RefusalError(decision.refusal);
      return decision.result as Result;
    },
  };
}
