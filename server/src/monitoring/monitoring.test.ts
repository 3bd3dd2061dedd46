import { expect, test } from '@jest/globals';
import { createHolder, createOperator, requestTopUp, WRONG_PIN } from '../../testing/fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { waitUntil } from '../../testing/wait-until.ts';
import { serveMetrics } from '../platform/metrics.ts';
import { AUDIT_QUEUE } from './nightly-audit.ts';

const server = useTestServer();

const readMetrics = () => server.services.metrics.registry.metrics();

test('the metrics count operations, refusals and pending top-ups', async () => {
  const holder = await createHolder(server);
  await requestTopUp(holder, await createOperator(server), 5_000);
  await holder.post('/pin/verify', { pin: WRONG_PIN });
  expect((await readMetrics()).split('\n')).toEqual(
    expect.arrayContaining([
      'fuel_card_operations_total{operation="open-top-up",outcome="done"} 1',
      'fuel_card_refusals_total{route="POST /pin/verify",code="wrong_pin"} 1',
      'fuel_card_pending_top_ups 1',
    ]),
  );
});

test('the metrics are served on their own port, and not on the public one', async () => {
  const listener = await serveMetrics(server.services.metrics, '127.0.0.1', 0);
  const response = await fetch(`http://127.0.0.1:${listener.address().port}/metrics`);
  expect(await response.text()).toContain('fuel_card_push_lag_seconds');
  listener.close();
  expect((await server.anonymous.get('/metrics')).status).toBe(404);
});

test("the audit is scheduled every night, in the network's time zone", async () => {
  expect(await server.services.jobs.getSchedules()).toContainEqual(
    expect.objectContaining({
      name: AUDIT_QUEUE,
      cron: '30 2 * * *',
      timezone: 'Africa/Porto-Novo',
    }),
  );
});

test("the nightly audit's findings reach the metrics", async () => {
  const card = server.database('cards').where({ id: (await createHolder(server)).cardId });
  await card.clone().update({ balanceUv: 1 });
  await server.services.jobs.send(AUDIT_QUEUE);
  await waitUntil(() => server.database('auditRuns').first());
  await card.update({ balanceUv: 0 });
  expect(await readMetrics()).toContain('fuel_card_last_audit_failed_checks 1');
});
