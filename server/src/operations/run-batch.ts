import type { Database } from '../platform/database/connection.ts';
import type { Clock } from '../ports/clock.ts';
import { createBatchReads, type BatchReads } from './batch-reads.ts';
import { createBatchWrites, type BatchWrites } from './batch-writes.ts';
import {
  operationsTable,
  replayOperation,
  storeAnswer,
  type IdempotencyKey,
  type StoredOperation,
} from './idempotency.ts';
import { refuseOperation, type Decision, type Operation } from './operation.ts';

export interface Submission {
  operation: Operation<unknown>;
  key: IdempotencyKey | undefined;
}

export type BatchLockMode = 'skip_locked' | 'wait';

interface Batch {
  transaction: Database;
  locks: BatchReads;
  reads: BatchReads;
  writes: BatchWrites;
  now: Date;
}

async function acquireLocks(
  transaction: Database,
  submissions: Submission[],
  lockMode: BatchLockMode,
): Promise<BatchReads> {
  const locks = createBatchReads();
  for (const { operation } of submissions) {
    for (const request of Object.values(operation.rows)) {
      if (request.kind === 'lock' && request.id)
        locks.add(request.table.byId, request.id, lockMode);
    }
  }
  await locks.fetch(transaction);
  return locks;
}

function holdsAllLocks({ operation }: Submission, locks: BatchReads): boolean {
  return Object.values(operation.rows).every(
    (request) =>
      request.kind !== 'lock' ||
      request.id === undefined ||
      locks.getRows(request.table.byId, request.id).length > 0,
  );
}

/** A statement of its own, so that its snapshot includes all that the locks' last holders wrote. */
async function readAfterLocks(
  transaction: Database,
  submissions: Submission[],
): Promise<BatchReads> {
  const reads = createBatchReads();
  for (const { operation, key } of submissions) {
    if (key) reads.add(operationsTable.byId, key.id, 'none');
    for (const request of Object.values(operation.rows)) {
      if (request.kind !== 'read') continue;
      reads.add(request.selector, request.value, request.isLocking ? 'wait' : 'none');
    }
  }
  await reads.fetch(transaction);
  return reads;
}

async function decideOperation(
  operation: Operation<unknown>,
  { transaction, locks, reads, writes, now }: Batch,
): Promise<Decision<unknown>> {
  const values: Record<string, unknown> = {};
  for (const [name, request] of Object.entries(operation.rows)) {
    if (request.kind === 'lock') {
      const rows = locks.getRows(request.table.byId, request.id);
      if (request.isRequired && rows.length === 0) return refuseOperation({ code: 'not_found' });
      writes.registerLockedRows(request.table, rows);
      values[name] = rows[0];
    } else if (request.kind === 'read') {
      const rows = reads.getRows(request.selector, request.value);
      if (!request.isList && rows.length === 0) return refuseOperation({ code: 'not_found' });
      if (request.isLocking) writes.registerLockedRows(request.selector.table, rows);
      values[name] = request.isList ? rows : rows[0];
    } else {
      values[name] = await request.run(transaction);
    }
  }
  return operation.decide(values, now);
}

async function replayOrDecide(
  { operation, key }: Submission,
  batch: Batch,
): Promise<Decision<unknown>> {
  if (!key) return decideOperation(operation, batch);
  const [stored] = batch.reads.getRows(operationsTable.byId, key.id) as StoredOperation[];
  if (stored) return replayOperation(stored, key);
  return storeAnswer(await decideOperation(operation, batch), key, batch.now);
}

/**
 * Locks, reads, decides and writes `submissions`, which share no row and no key. With
 * `skip_locked`, a submission whose row is locked elsewhere, or missing, gets no decision.
 */
export async function runBatch(
  transaction: Database,
  submissions: Submission[],
  lockMode: BatchLockMode,
  clock: Clock,
): Promise<Map<Submission, Decision<unknown>>> {
  const locks = await acquireLocks(transaction, submissions, lockMode);
  const lockedSubmissions = submissions.filter(
    (submission) => lockMode === 'wait' || holdsAllLocks(submission, locks),
  );
  const reads = await readAfterLocks(transaction, lockedSubmissions);
  const now = clock.now();
  const writes = createBatchWrites(now);

  const decisions = new Map<Submission, Decision<unknown>>();
  for (const submission of lockedSubmissions) {
    const decision = await replayOrDecide(submission, { transaction, locks, reads, writes, now });
    for (const write of decision.writes) writes.apply(write);
    decisions.set(submission, decision);
  }
  await writes.flush(transaction);
  return decisions;
}
