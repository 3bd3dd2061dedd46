import { fromKnex } from 'pg-boss';
import type { Database } from '../platform/database/connection.ts';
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

/** The job commits with the notices, so a crash between the commit and the send loses no push. */
export async function enqueuePushes(
  jobs: Jobs,
  transaction: Database,
  noticeIds: string[],
): Promise<void> {
  if (noticeIds.length === 0) return;
  const job: PushJob = { targets: noticeIds.map((noticeId) => ({ noticeId })) };
  await jobs.send(PUSH_QUEUE, job, { db: fromKnex(transaction) });
}
