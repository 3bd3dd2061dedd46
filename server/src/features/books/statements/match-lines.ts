import { LINE_OUTCOMES, type LineOutcome } from '@fuel-card/domain/books';
import { chunk } from 'es-toolkit';
import { queryRows, type Database } from '../../../platform/database/connection.ts';
import type { OutcomeTotals, StatementRequest } from '../contract.ts';
import { buildIdKeySql } from '../operator-ids.ts';

/** An encoded text array for each column of `file_lines`. As objects, lines would bloat the heap. */
export type LineBatch = Buffer[];

const BATCHES_PER_STATEMENT = 10;

const SELECT_BATCH_SQL = `select unnest(?::text[])::integer, unnest(?::text[]), unnest(?::text[])::uuid,
  unnest(?::text[]), unnest(?::text[])::date, unnest(?::text[])::bigint`;

/** Finds each line's top-up: by our reference, then by the id that the gateway reported. */
const IDENTIFY_SQL = `
  create temporary table identified_lines on commit drop as
  with by_reference as materialized (
    select line.*, top_ups.id as top_up_id,
      ${buildIdKeySql('coalesce(line.operator_transaction_id, line.reference)')} as id_key
    from file_lines line left join top_ups on top_ups.id = line.reference_id
  ),
  reported_ids as (
    select distinct on (1) ${buildIdKeySql('event.operator_transaction_id')} as id_key, top_up_id
    from gateway_events event join top_ups on top_ups.id = top_up_id
    where event.created_at >= cast(:firstDay as date) - 7
      and ${buildIdKeySql('event.operator_transaction_id')}
        in (select id_key from by_reference where top_up_id is null)
    order by 1, operator_id = :operatorId desc
  )
  select row_number, reference, reference_id, operator_transaction_id, id_key, day, amount,
    coalesce(line.top_up_id, reported_ids.top_up_id) as top_up_id
  from by_reference line left join reported_ids using (id_key)`;

/**
 * A payment's key is the same in every file that lists it, and in the callback that reported it.
 * Its review item is unique by that key, so no import can raise an exception a second time.
 */
const CLASSIFY_SQL = `
  create temporary table classified_lines on commit drop as
  with unknown_payments as (
    select reference, details->>'operatorTransactionId' as operator_transaction_id,
      coalesce(details->>'lineReference', reference) as line_reference
    from review_items
    where kind = 'unknown_reference' and coalesce(details->>'operatorId', :operatorId) = :operatorId
  ),
  keyed as (
    select line.*, coalesce(
      top_up_id::text, same_id.reference, same_reference.reference, reference_id::text,
      line.id_key || '@' || :operatorId
    ) collate "C" as payment_key
    from identified_lines line
    left join (
      select ${buildIdKeySql('operator_transaction_id')} as id_key, min(reference) as reference
      from unknown_payments group by 1
    ) same_id on same_id.id_key = line.id_key
    left join (
      select line_reference, min(reference) as reference, count(operator_transaction_id) as id_count
      from unknown_payments group by line_reference
    ) same_reference on line_reference = line.reference
      and (id_count = 0 or line.operator_transaction_id is null)
  ),
  -- Payments of the same top-up that another period's file listed under another id.
  earlier_payments as (
    select top_up_id, count(*) as payment_count from (
      select top_up_id, ${buildIdKeySql('operator_transaction_id')} from operator_statement_lines
      join operator_statements statement on statement.id = statement_id
      where (last_day < :firstDay or first_day > :lastDay)
        and row_number is not null and operator_transaction_id is not null
        and top_up_id in (select top_up_id from identified_lines where operator_transaction_id is not null)
      except select top_up_id, id_key from identified_lines
    ) payments group by top_up_id
  ),
  corrected as (
    select reference from review_items where correction_uv <> 0
    group by reference having sum(correction_uv) < 0
  ),
  numbered as (
    select line.*, top_up.card_id, top_up.operator_id, top_up.amount as top_up_amount,
      top_up.status = 'succeeded' and corrected.reference is null as is_credited,
      coalesce(payment_count, 0) + row_number() over (
        partition by payment_key order by line.amount <> top_up.amount, line.amount, id_key, line.row_number
      ) as occurrence
    from keyed line
    left join top_ups top_up on top_up.id = line.top_up_id
    left join earlier_payments using (top_up_id)
    left join corrected on corrected.reference = payment_key
  )
  select row_number, reference, operator_transaction_id, day, amount, top_up_id, card_id,
    case
      when operator_id <> :operatorId then 'other_operator'
      when occurrence > 1 then 'duplicate'
      when amount <> top_up_amount then 'other_amount'
      when is_credited then 'matched'
      else 'paid_not_credited'
    end as outcome,
    (payment_key || case when occurrence > 1 then '#' || occurrence else '' end)
      collate "default" as review_reference
  from numbered`;

const ADD_UNPAID_SQL = `
  insert into classified_lines (reference, day, amount, top_up_id, card_id, outcome, review_reference)
  select id, (created_at at time zone :timeZone)::date, amount, id, card_id, 'credited_not_paid', id
  from top_ups
  where operator_id = :operatorId and status = 'succeeded'
    and created_at >= timezone(:timeZone, cast(:firstDay as timestamp))
    and created_at < timezone(:timeZone, cast(:lastDay as date) + interval '1 day')
    and not exists (select from identified_lines where top_up_id = top_ups.id)
    and not exists (
      select from operator_statement_lines where top_up_id = top_ups.id and row_number is not null
    )`;

async function loadLines(transaction: Database, lineBatches: LineBatch[]): Promise<void> {
  await transaction.raw(`create temporary table file_lines (
    row_number integer, reference text, reference_id uuid, operator_transaction_id text, day date,
    amount bigint
  ) on commit drop`);
  for (const batches of chunk(lineBatches, BATCHES_PER_STATEMENT)) {
    const selectSql = batches.map(() => SELECT_BATCH_SQL).join(' union all ');
    await transaction.raw(`insert into file_lines ${selectSql}`, batches.flat());
  }
}

/** Fills the temporary table `classified_lines`, which lasts until `transaction` ends. */
export async function matchLines(
  transaction: Database,
  lineBatches: LineBatch[],
  { operatorId, firstDay, lastDay }: StatementRequest,
  timeZone: string,
): Promise<{ totals: OutcomeTotals; otherOperatorLineCount: number }> {
  const bindings = { operatorId, firstDay, lastDay, timeZone };
  // Compiling these statements would take longer than running them.
  await transaction.raw(`set local jit = off; set local work_mem = '32MB'`);
  await loadLines(transaction, lineBatches);
  // Autovacuum never analyzes a temporary table.
  await transaction.raw('analyze file_lines (reference_id)');
  await transaction.raw(IDENTIFY_SQL, bindings);
  await transaction.raw(
    'create index on identified_lines (top_up_id); analyze identified_lines (top_up_id)',
  );
  await transaction.raw(CLASSIFY_SQL, bindings);
  await transaction.raw(ADD_UNPAID_SQL, bindings);

  const sums = await queryRows<{ outcome: string; lineCount: number; amount: number }>(
    transaction,
    `select outcome, count(*) as line_count, sum(amount)::bigint as amount
     from classified_lines group by outcome`,
  );
  function getTotal(outcome: LineOutcome | 'other_operator'): OutcomeTotals[LineOutcome] {
    const { lineCount = 0, amount = 0 } = sums.find((sum) => sum.outcome === outcome) ?? {};
    return { lineCount, amount };
  }
  const totalEntries = LINE_OUTCOMES.map((outcome) => [outcome, getTotal(outcome)]);
  return {
    totals: Object.fromEntries(totalEntries) as OutcomeTotals,
    otherOperatorLineCount: getTotal('other_operator').lineCount,
  };
}
