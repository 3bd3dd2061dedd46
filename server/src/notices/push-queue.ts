import { randomUUIDv7 } from 'node:crypto';
import { fromKnex } from 'pg-boss';
import type { Database } from '../platform/database/connection.ts';
import { insertRow, type RowWrite } from '../platform/database/row-writes.ts';
import { defineTable } from '../platform/database/table.ts';
import { matchDueRows, selectDueRows } from '../platform/due-work.ts';
import type { Jobs } from '../platform/jobs.ts';

export const PUSH_QUEUE = 'push';

export interface PushTarget {
  noticeId: string;
  /** Absent on the first attempt, which goes to every open session of the card. */
  sessionId?: string;
  retryCount?: number;
}

export interface PushJob {
  targets: PushTarget[];
}

interface OutboxRow {
  id: string;
  noticeIds: string[];
  createdAt: Date;
}

const outboxTable = defineTable<OutboxRow>()({
  name: 'push_outbox',
  columns: { id: 'uuid', noticeIds: 'json', createdAt: 'timestamptz' },
  mutableFields: [],
});

/**
 * Commits with the notices, so a crash loses no push. Unlike a pg-boss job, it needs no statement
 * of its own.
 */
export function addToPushOutbox(noticeIds: string[], now: Date): RowWrite {
  return insertRow(outboxTable, { id: randomUUIDv7(), noticeIds, createdAt: now });
}

/** A due task: turns many rows of the outbox into one job. */
export async function relayPushOutbox(
  { database, jobs }: { database: Database; jobs: Jobs },
  now: Date,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const dueRows = selectDueRows(transaction, 'pushOutbox', 'createdAt', now);
    const rows = await transaction<OutboxRow>('pushOutbox')
      .where(matchDueRows(dueRows))
      .delete('noticeIds');
    const targets = rows.flatMap(({ noticeIds }) => noticeIds.map((noticeId) => ({ noticeId })));
    if (targets.length > 0) {
      await jobs.send(PUSH_QUEUE, { targets } satisfies PushJob, { db: fromKnex(transaction) });
    }
    return rows.length;
  });
}
