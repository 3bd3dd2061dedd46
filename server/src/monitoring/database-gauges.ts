import { Gauge } from 'prom-client';
import { PUSH_QUEUE } from '../notices/push-queue.ts';
import { queryRows } from '../platform/database/connection.ts';
import type { Services } from '../services.ts';

const GAUGES = [
  {
    name: 'fuel_card_pending_top_ups',
    help: 'Top-ups that wait for their operator',
    sql: `select count(*) from top_ups where status = 'pending'`,
  },
  {
    name: 'fuel_card_open_review_items',
    help: 'Callbacks and late charges that wait for staff',
    sql: 'select count(*) from review_items where settled_at is null',
  },
  {
    name: 'fuel_card_push_lag_seconds',
    help: 'The age of the oldest push that is not sent',
    sql: `select extract(epoch from now() - least(min(created_on), (select min(created_at) from push_outbox)))
      from pgboss.job where name = '${PUSH_QUEUE}' and state < 'completed'`,
  },
  {
    name: 'fuel_card_last_audit_timestamp_seconds',
    help: 'When the last nightly audit finished, or 0',
    sql: 'select extract(epoch from finished_at) from audit_runs order by id desc limit 1',
  },
  {
    name: 'fuel_card_last_audit_failed_checks',
    help: 'The checks that failed in the last nightly audit',
    sql: 'select failed_check_count from audit_runs order by id desc limit 1',
  },
];

/** These are read at each scrape, so every server reports the same values. */
export function registerDatabaseGauges({ metrics, database }: Services): void {
  for (const { name, help, sql } of GAUGES) {
    new Gauge({
      name,
      help,
      registers: [metrics.registry],
      async collect() {
        const [row] = await queryRows<{ value: number | null }>(
          database,
          `select (${sql})::float8 as value`,
        );
        this.set(row?.value ?? 0);
      },
    });
  }
}
