import type pg from 'pg';
import { runBatchTransaction } from '../platform/database/batch-transaction.ts';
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
import {
  refuseOperation,
  type Decision,
  type Replaced,
  type SpeculativeOperation,
} from './operation.ts';

export interface Submission {
  operation: SpeculativeOperation<unknown>;
  key: IdempotencyKey | undefined;
}

export type BatchDecision = Decision<unknown> | Replaced<unknown>;

export type BatchLockMode = 'skip_locked' | 'wait';

interface Batch {
  database: Database;
  locks: BatchReads;
  reads: BatchReads;
  ownedRows: BatchReads;
  writes: BatchWrites;
  now: Date;
}

function collectLocks(submissions: Submission[], lockMode: BatchLockMode): BatchReads {
  const locks = createBatchReads(lockMode);
  for (const { operation } of submissions) {
    for (const request of Object.values(operation.rows)) {
      if (request.kind === 'lock' && request.id) locks.add(request.table.byId, request.id);
    }
  }
  return locks;
}

function collectReads(submissions: Submission[]): BatchReads {
  const reads = createBatchReads('none');
  for (const { operation, key } of submissions) {
    if (key) reads.add(operationsTable.byId, key.id);
    for (const request of Object.values(operation.rows)) {
      if (request.kind === 'read' && !request.isLocking) reads.add(request.selector, request.value);
    }
  }
  return reads;
}

function collectOwnedRows(submissions: Submission[]): BatchReads {
  const ownedRows = createBatchReads('wait');
  for (const { operation } of submissions) {
    for (const request of Object.values(operation.rows)) {
      if (request.kind === 'read' && request.isLocking) {
        ownedRows.add(request.selector, request.value);
      }
    }
  }
  return ownedRows;
}

function holdsAllLocks({ operation }: Submission, locks: BatchReads): boolean {
  return Object.values(operation.rows).every(
    (request) =>
      request.kind !== 'lock' ||
      request.id === undefined ||
      locks.getRows(request.table.byId, request.id).length > 0,
  );
}

async function decideOperation(
  operation: SpeculativeOperation<unknown>,
  { database, locks, reads, ownedRows, writes, now }: Batch,
): Promise<BatchDecision> {
  const values: Record<string, unknown> = {};
  for (const [name, request] of Object.entries(operation.rows)) {
    if (request.kind === 'lock') {
      const rows = locks.getRows(request.table.byId, request.id);
      if (request.isRequired && rows.length === 0) return refuseOperation({ code: 'not_found' });
      writes.registerLockedRows(request.table, rows);
      values[name] = rows[0];
    } else if (request.kind === 'read') {
      const rows = (request.isLocking ? ownedRows : reads).getRows(request.selector, request.value);
      if (!request.isList && rows.length === 0) return refuseOperation({ code: 'not_found' });
      if (request.isLocking) writes.registerLockedRows(request.selector.table, rows);
      values[name] = request.isList ? rows : rows[0];
    } else {
      values[name] = await request.run(database);
    }
  }
  return operation.decide(values, now);
}

async function replayOrDecide(
  { operation, key }: Submission,
  batch: Batch,
): Promise<BatchDecision> {
  if (!key) return decideOperation(operation, batch);
  const [stored] = batch.reads.getRows(operationsTable.byId, key.id) as StoredOperation[];
  if (stored) return replayOperation(stored, key);
  const decision = await decideOperation(operation, batch);
  return decision.outcome === 'replaced' ? decision : storeAnswer(decision, key, batch.now);
}

/**
 * Locks, reads, decides and commits `submissions`, which share no row and no key. With
 * `skip_locked`, a submission whose row is locked elsewhere, or missing, gets no decision.
 */
export function runBatch(
  submissions: Submission[],
  lockMode: BatchLockMode,
  { pool, clock }: { pool: pg.Pool; clock: Clock },
): Promise<Map<Submission, BatchDecision>> {
  return runBatchTransaction(pool, async (transaction) => {
    const { client, database } = transaction;
    const locks = collectLocks(submissions, lockMode);
    const reads = collectReads(submissions);
    // Two statements, so that the reads' snapshot includes all that the locks' last holders wrote.
    await Promise.all([locks.fetch(client), reads.fetch(client)]);
    const lockedSubmissions = submissions.filter(
      (submission) => lockMode === 'wait' || holdsAllLocks(submission, locks),
    );
    const ownedRows = collectOwnedRows(lockedSubmissions);
    await ownedRows.fetch(client);

    const now = clock.now();
    const batch = { database, locks, reads, ownedRows, writes: createBatchWrites(now), now };
    const decisions = new Map<Submission, BatchDecision>();
    for (const submission of lockedSubmissions) {
      const decision = await replayOrDecide(submission, batch);
      decisions.set(submission, decision);
      if (decision.outcome === 'replaced') continue;
      for (const write of decision.writes) batch.writes.apply(write);
    }
    return { result: decisions, finalStatement: await batch.writes.flush(transaction) };
  });
}
