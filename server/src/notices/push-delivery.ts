import { HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { chunk } from 'es-toolkit';
import pTimeout from 'p-timeout';
import { queryRows, type Database } from '../platform/database/connection.ts';
import type { Jobs } from '../platform/jobs.ts';
import type { Logger } from '../platform/logger.ts';
import type { Clock } from '../ports/clock.ts';
import {
  MAX_PUSH_BATCH_SIZE,
  type PushSender,
  type PushStatus,
  type PushTicket,
} from '../ports/push-sender.ts';
import type { NoticeText } from '../tables/notices.ts';
import { PUSH_QUEUE, type PushJob, type PushTarget } from './push-queue.ts';

export const RECEIPT_QUEUE = 'push-receipts';

const SEND_TIMEOUT_MS = 15_000;
const RECEIPT_DELAY_SECONDS = 15 * MINUTE_SECONDS;
// With delays of 2, 4, 8... seconds, the last retry comes about nine hours after the first send.
const MAX_RETRY_COUNT = 14;
const JOBS_PER_FETCH = 20;

interface PushDependencies {
  database: Database;
  jobs: Jobs;
  push: PushSender;
  clock: Clock;
  logger: Logger;
}

/** One notice sent to one device. A job holds the token's digest, never the token. */
interface Delivery extends Required<PushTarget> {
  tokenDigest: string;
}

interface OutgoingPush extends Delivery {
  pushToken: string;
  text: NoticeText;
  transactionId: string | null;
  link: string | null;
}

interface ReceiptJob {
  deliveries: (Delivery & { receiptId: string })[];
}

// "offset 0" keeps each subquery a look-up by key, even when the tables' statistics are stale.
const SELECT_OUTGOING_PUSHES = `
  select notice.id as notice_id, session.id as session_id,
    coalesce(target."retryCount", 0) as retry_count,
    session.push_token, md5(session.push_token) as token_digest, notice.transaction_id, notice.link,
    notice.texts->(select language from cards where id = notice.card_id) as text
  from json_to_recordset(?::json) as target("noticeId" uuid, "sessionId" uuid, "retryCount" integer),
    lateral (select * from notices where id = target."noticeId" offset 0) notice,
    lateral (select * from sessions where card_id = notice.card_id offset 0) session
  where session.id = coalesce(target."sessionId", session.id)
    and session.push_token is not null and session.revoked_at is null and session.expires_at > ?
  order by notice.sequence`;

async function handleFailures(
  { database, jobs, logger }: PushDependencies,
  results: (Delivery & { status?: PushStatus })[],
): Promise<void> {
  const retryTargets: Required<PushTarget>[] = [];
  for (const { noticeId, sessionId, retryCount, tokenDigest, status } of results) {
    if (status === 'dead_token') {
      await database('sessions')
        .where({ id: sessionId })
        .whereRaw('md5(push_token) = ?', [tokenDigest])
        .update({ pushToken: null });
    } else if (status === 'retry' && retryCount < MAX_RETRY_COUNT) {
      retryTargets.push({ noticeId, sessionId, retryCount: retryCount + 1 });
    } else if (status === 'retry' || status === 'rejected') {
      logger.error({ noticeId, status, retryCount }, 'push abandoned');
    }
  }
  for (const [retryCount, targets] of Map.groupBy(retryTargets, (target) => target.retryCount)) {
    await jobs.send(PUSH_QUEUE, { targets } satisfies PushJob, { startAfter: 2 ** retryCount });
  }
}

async function requestTickets(
  { push, logger }: PushDependencies,
  pushes: OutgoingPush[],
): Promise<PushTicket[]> {
  const messages = pushes.map(({ pushToken, text, noticeId, transactionId, link }) => ({
    to: pushToken,
    ...text,
    data: { noticeId, transactionId: transactionId ?? undefined, link: link ?? undefined },
  }));
  try {
    return await pTimeout(push.send(messages), { milliseconds: SEND_TIMEOUT_MS });
  } catch (error) {
    logger.warn({ error }, 'PushSender.send failed');
    return messages.map(() => ({ status: 'retry' }));
  }
}

async function sendPushes(dependencies: PushDependencies, pushes: OutgoingPush[]): Promise<void> {
  const tickets = await requestTickets(dependencies, pushes);
  const results = pushes.map(({ noticeId, sessionId, retryCount, tokenDigest }, index) => ({
    noticeId,
    sessionId,
    retryCount,
    tokenDigest,
    ...tickets[index],
  }));
  await handleFailures(dependencies, results);
  const deliveries = results.filter(({ receiptId }) => receiptId !== undefined);
  if (deliveries.length === 0) return;
  await dependencies.jobs.send(
    RECEIPT_QUEUE,
    { deliveries },
    { startAfter: RECEIPT_DELAY_SECONDS },
  );
}

async function checkReceipts(dependencies: PushDependencies, job: ReceiptJob): Promise<void> {
  const receiptIds = job.deliveries.map(({ receiptId }) => receiptId);
  const statuses = await pTimeout(dependencies.push.getReceipts(receiptIds), {
    milliseconds: SEND_TIMEOUT_MS,
  });
  await handleFailures(
    dependencies,
    job.deliveries.map((delivery) => ({ ...delivery, status: statuses[delivery.receiptId] })),
  );
}

export async function startPushDelivery(dependencies: PushDependencies): Promise<void> {
  const { jobs, database, clock } = dependencies;
  for (const queue of [PUSH_QUEUE, RECEIPT_QUEUE]) {
    await jobs.createQueue(queue, {
      retryLimit: MAX_RETRY_COUNT,
      retryDelay: 1,
      retryBackoff: true,
      expireInSeconds: 5 * MINUTE_SECONDS,
      deleteAfterSeconds: HOUR_SECONDS,
    });
  }
  const fetchOptions = { batchSize: JOBS_PER_FETCH, burstWhenBatchFull: true };

  await jobs.work<PushJob>(
    PUSH_QUEUE,
    { ...fetchOptions, pollingIntervalSeconds: 0.5 },
    async (pushJobs) => {
      const targets = JSON.stringify(pushJobs.flatMap(({ data }) => data.targets));
      const bindings = [targets, clock.now()];
      const pushes = await queryRows<OutgoingPush>(database, SELECT_OUTGOING_PUSHES, bindings);
      for (const batch of chunk(pushes, MAX_PUSH_BATCH_SIZE)) await sendPushes(dependencies, batch);
    },
  );
  await jobs.work<ReceiptJob>(RECEIPT_QUEUE, fetchOptions, (receiptJobs) =>
    checkReceipts(dependencies, { deliveries: receiptJobs.flatMap(({ data }) => data.deliveries) }),
  );
}
