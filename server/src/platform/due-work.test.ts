import { beforeAll, expect, test } from '@jest/globals';
import { createHolder, createOperator, requestTopUp } from '../../testing/fixtures.ts';
import { requireSuccess } from '../../testing/http-client.ts';
import { useTestServer } from '../../testing/test-server.ts';

const FAILING_ROW_COUNT = 100;

/** Pending top-ups that fall due just before `:id`, and that a constraint keeps from timing out. */
const INSERT_FAILING_TOP_UPS = `
  with copies as (
    insert into transactions (id, card_id, type, status, amount_uv, fee_uv, month, spend_uv,
      spend_month, is_over_budget, points_earned, reversed_uv, created_at)
    select gen_random_uuid(), card_id, type, status, amount_uv, fee_uv, month, spend_uv,
      spend_month, is_over_budget, points_earned, reversed_uv, created_at
    from transactions, generate_series(1, ${FAILING_ROW_COUNT}) where id = :id
    returning id
  )
  insert into top_ups (id, card_id, operator_id, amount, fee_uv, rate_percent, currency, status,
    created_at, expires_at)
  select copies.id, card_id, operator_id, amount, fee_uv, rate_percent, currency, status,
    created_at, expires_at - interval '1 second'
  from copies, top_ups where top_ups.id = :id`;

const server = useTestServer();
let lastTopUp;

const listTopUpIds = (status) => server.database('topUps').where({ status }).pluck('id');

beforeAll(async () => {
  const [holder, operator] = [await createHolder(server), await createOperator(server)];
  lastTopUp = await requireSuccess(requestTopUp(holder, operator, 5_000));
  await server.database.raw(INSERT_FAILING_TOP_UPS, { id: lastTopUp.id });
  await server.database.raw(`alter table top_ups add constraint injected_fault
    check (status = 'pending' or payer_phone is not null)`);
  await server.advanceClock(600);
});

test('a full batch of failing rows does not starve the row behind it', async () => {
  expect(await listTopUpIds('timed_out')).toEqual([lastTopUp.id]);
});

test('the log names each failing row', async () => {
  const loggedIds = server.logLines.flatMap((line) => JSON.parse(line).rowId ?? []);
  expect(loggedIds).toHaveLength(FAILING_ROW_COUNT);
  expect(loggedIds.sort()).toEqual((await listTopUpIds('pending')).sort());
});

test('failed rows are retried after a delay', async () => {
  await server.database.raw('alter table top_ups drop constraint injected_fault');
  await server.advanceClock(10);
  expect(await listTopUpIds('pending')).toEqual([]);
});
