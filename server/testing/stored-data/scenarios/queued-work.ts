import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { addSeconds } from '@fuel-card/domain/time';
import { createAdaptorServer } from '@hono/node-server';
import { createApp } from '../../../src/app.ts';
import { AUDIT_QUEUE } from '../../../src/monitoring/nightly-audit.ts';
import { RECEIPT_QUEUE } from '../../../src/notices/push-delivery.ts';
import { PUSH_QUEUE } from '../../../src/notices/push-queue.ts';
import { createRunner, RUNNER_CONNECTION_COUNT } from '../../../src/operations/runner.ts';
import { createBatchPool } from '../../../src/platform/database/batch-pool.ts';
import { createPhone } from '../../fixtures.ts';
import { chargeFill } from '../../fuel-fixtures.ts';
import { requireSuccess } from '../../http-client.ts';
import { cancelPass, claimPass, requestPass, sendPass } from '../../pass-fixtures.ts';
import { waitUntil } from '../../wait-until.ts';
import { sendTransfer } from '../../wallet-fixtures.ts';

const PUSH_TOKEN = 'ExponentPushToken[stored-data]';

/** Returns the URL of an API with no workers. Its clock is ahead, so what it queues is not yet due. */
async function startApiAheadOf({ services, config }, cleanup) {
  const clock = { now: () => addSeconds(services.clock.now(), 1) };
  const pool = createBatchPool(config.databaseUrl, { poolSize: RUNNER_CONNECTION_COUNT });
  cleanup.defer(() => pool.end());
  const runner = createRunner({ ...services, pool, clock });
  const api = createAdaptorServer({ fetch: createApp({ ...services, clock, runner }, {}).fetch });
  await once(api.listen(0, '127.0.0.1'), 'listening');
  cleanup.use(api);
  return `http://127.0.0.1:${api.address().port}`;
}

/** Leaves a job in each pg-boss queue. Returns the transaction whose push is queued. */
async function queueJobs({ server, holder, driver }) {
  const { database, services, push } = server;
  const { jobs } = services;
  // The stand-in's own tickets have no receipt to check.
  push.send = async (messages) =>
    messages.map(() => ({ status: 'accepted', receiptId: randomUUID() }));
  await requireSuccess(holder.put('/push-token', { token: PUSH_TOKEN }));
  await requireSuccess(sendTransfer(holder, driver, 100));
  await jobs.send(AUDIT_QUEUE);
  await waitUntil(() => database('pgboss.job').where({ name: RECEIPT_QUEUE }).first());
  await waitUntil(() => database('auditRuns').first());

  for (const queue of [PUSH_QUEUE, AUDIT_QUEUE]) await jobs.offWork(queue, { wait: true });
  await jobs.send(AUDIT_QUEUE);
  const transfer = await requireSuccess(sendTransfer(holder, driver, 200));
  await server.advanceClock(0);
  return transfer;
}

/** Leaves unsent pushes and SMS messages, and returns what a test should see delivered. */
export async function addQueuedWork(context) {
  const { server, holder, driver, terminal } = context;
  const cancelledPass = await sendPass(server, holder);
  const usedPass = await sendPass(server, holder);
  const claim = await requireSuccess(claimPass(terminal, usedPass));
  const jobTransfer = await queueJobs(context);

  await using cleanup = new AsyncDisposableStack();
  const options = { url: await startApiAheadOf(server, cleanup) };
  const phone = createPhone();
  await requireSuccess(requestPass(holder, { phone }, options));
  await requireSuccess(cancelPass(holder, cancelledPass, options));
  await requireSuccess(chargeFill(terminal, claim, 4_500, options));
  const outboxTransfer = await requireSuccess(sendTransfer(holder, driver, 300, options));
  return {
    smsPhones: { code: phone, cancellation: cancelledPass.phone, receipt: usedPass.phone },
    pushToken: PUSH_TOKEN,
    pushTransactionIds: { job: jobTransfer.id, outbox: outboxTransfer.id },
  };
}
