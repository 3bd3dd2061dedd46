import type { Database } from '../../../platform/database/connection.ts';

/** Another amount and an unknown reference share their kinds, and so their items, with callbacks. */
const REVIEW_KIND_SQL = `case
  when outcome = 'duplicate' then 'duplicate_payment'
  when outcome = 'other_amount' then 'amount_mismatch'
  when top_up_id is null then 'unknown_reference'
  else outcome
end`;

/** New figures reopen an item, unless money has already moved for it. */
const RAISE_EXCEPTIONS_SQL = `
  insert into review_items as item (kind, reference, card_id, details, created_at)
  select ${REVIEW_KIND_SQL}, review_reference, card_id,
    jsonb_build_object(
      'operatorId', cast(:operatorId as text),
      'topUpId', top_up_id,
      'lineReference', reference,
      'operatorTransactionId', operator_transaction_id,
      'amount', case when outcome = 'credited_not_paid' then '0' else amount::text end
    ),
    :now
  from classified_lines where outcome not in ('matched', 'other_operator')
  on conflict (kind, reference) do update
    set details = excluded.details, settled_at = null, resolution = null, dismissal_reason = null
    where item.approval_id is null
      and (item.details->>'amount', item.details->>'operatorId')
        is distinct from (excluded.details->>'amount', excluded.details->>'operatorId')`;

const INSERT_LINES_SQL = `
  insert into operator_statement_lines (
    statement_id, position, row_number, reference, operator_transaction_id, day, amount, top_up_id,
    outcome, review_item_id
  )
  select :statementId, row_number() over (order by row_number, day, top_up_id), row_number, reference,
    operator_transaction_id, day, amount, top_up_id, outcome,
    case when outcome <> 'matched' then (
      select id from review_items item
      where kind = ${REVIEW_KIND_SQL} and item.reference = review_reference
    ) end
  from classified_lines where outcome <> 'other_operator'`;

/** A top-up from the last minutes of a period is often on the next statement. */
const CLOSE_PAID_SQL = `
  update review_items set settled_at = :now, resolution = 'resolved_itself'
  where kind = 'credited_not_paid' and settled_at is null and exists (
    select from identified_lines where top_up_id = cast(details->>'topUpId' as uuid)
  )`;

/** Stores what `matchLines` found in the same transaction, with a review item for each exception. */
export async function saveLines(
  transaction: Database,
  bindings: { statementId: string; operatorId: string; now: Date },
): Promise<void> {
  await transaction.raw(RAISE_EXCEPTIONS_SQL, bindings);
  await transaction.raw(INSERT_LINES_SQL, bindings);
  await transaction.raw(CLOSE_PAID_SQL, bindings);
}
