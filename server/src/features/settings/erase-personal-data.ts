import type { Database } from '../../platform/database/connection.ts';
import type { UserRow } from '../../tables/users.ts';
import { FLEET_ERASURE_STATEMENTS } from '../../wallet/fleet/erasure-statements.ts';
import { OPPOSITE_SIDE_SQL } from '../../wallet/opposite-side-sql.ts';

/** The rows that the statements share, so that the card's history is read only once. */
const SHARED_QUERIES = `
  own_transactions as (
    select id, counterparty_card_id, external_ref, note, driver_name from transactions
    where card_id = :cardId and num_nonnulls(counterparty_card_id, note, driver_name) > 0
  ),
  -- Other holders' transactions that name this holder. A failed one has no opposite side.
  counterparty_transactions as (
    select opposite.* from own_transactions side, ${OPPOSITE_SIDE_SQL} opposite
      where opposite.counterparty_card_id = :cardId
    union all
    select * from transactions where counterparty_card_id = :cardId and status = 'failed'
  ),
  -- Notices are indexed only by card, so grouping reads each inbox once, not once per transaction.
  counterparties as (
    select card_id, jsonb_object_agg(id, counterparty_name) as names,
      bool_or(amount_uv < 0) as is_sender
    from counterparty_transactions group by card_id
  )`;

/** An operation's id is `<card id>:<key>`, and `;` is the character after `:`. */
function matchOperationsOf(cardIdSql: string): string {
  return `operations.id between ${cardIdSql} || ':' and ${cardIdSql} || ';'`;
}

/**
 * Every table that holds personal data has a statement here. They run as parts of one statement,
 * so no two of them may change the same row.
 */
const ERASURE_STATEMENTS = [
  `update transactions set counterparty_name = null, note = null
    where id in (select id from counterparty_transactions)`,
  `update notices set texts = replace(
      texts::text, substring(to_json(' · ' || (names ->> transaction_id::text))::text from '^"(.*)"$'), ''
    )::json
    from counterparties
    where notices.card_id = counterparties.card_id and names ->> transaction_id::text is not null`,
  `update operations set answer = (answer::jsonb - 'counterpartyName' - 'note')
      #- '{transaction,counterpartyName}' #- '{transaction,note}'
    from counterparties
    where is_sender and ${matchOperationsOf('card_id')} and strpos(answer::text, :cardId) > 0`,
  `update transactions set note = null, driver_name = null
    where id in (select id from own_transactions where num_nonnulls(note, driver_name) > 0)`,
  `delete from operations where ${matchOperationsOf(':cardId')}`,
  `delete from notices where card_id = :cardId`,
  `delete from inboxes where card_id = :cardId`,
  `delete from recipient_quotas where id = :cardId`,
  ...FLEET_ERASURE_STATEMENTS,
  `delete from vehicles where card_id = :cardId`,
  `delete from recovery_codes where id = :cardId`,
  `delete from recovery_requests where card_id = :cardId`,
  `delete from top_up_reports where card_id = :cardId`,
  // The operator may still collect a timed-out top-up, which is then owed back to its payer.
  `update top_ups set payer_phone = null, provider_state = null, next_action = null
    where card_id = :cardId and status <> 'timed_out'`,
  // An operator's own wording may quote the payer.
  `update gateway_events set reason = null
    where reason is not null and top_up_id in (select id from top_ups where card_id = :cardId)`,
  `update review_items set details = details - 'reason' where card_id = :cardId`,
  `update refunds set payee_phone = null where card_id = :cardId and status in ('paid', 'cancelled')`,
  `update passes set bearer_phone = null
    where closed_at is not null and (card_id = :cardId or bearer_phone = :phone)`,
  `delete from sessions where card_id = :cardId or (card_id is null and phone = :phone)`,
  `delete from sms_codes where phone = :phone`,
  `update users set phone = null, full_name = '', account_type = 'individual', company_name = null, city = ''
    where id = :userId`,
];

const ERASURE_SQL = `with ${SHARED_QUERIES},
  ${ERASURE_STATEMENTS.map((sql, index) => `erasure_${index} as (${sql})`).join()}
  select`;

export async function erasePersonalData(
  transaction: Database,
  cardId: string,
  { id: userId, phone }: UserRow,
): Promise<void> {
  await transaction.raw(ERASURE_SQL, { cardId, userId, phone });
}
