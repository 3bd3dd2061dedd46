import type { Database } from '../../platform/database/connection.ts';
import type { UserRow } from '../../tables/users.ts';
import { FLEET_ERASURE_STATEMENTS } from '../../wallet/fleet/erasure-statements.ts';

/** Other holders' transactions that name this holder. Each half of the union has an index. */
const COUNTERPARTY_TRANSACTIONS = `
  select id, card_id, counterparty_name from transactions where counterparty_card_id = :cardId
    and card_id = any(array(select distinct counterparty_card_id from transactions where card_id = :cardId))
  union
  select id, card_id, counterparty_name from transactions
    where counterparty_card_id = :cardId and status = 'failed'`;

/** An operation's id is `<card id>:<key>`, and `;` is the character after `:`. */
function matchOperationsOf(cardIdSql: string): string {
  return `operations.id between ${cardIdSql} || ':' and ${cardIdSql} || ';'`;
}

/** One statement, so that `named`, which reads each counterparty's whole history, is computed once. */
const ERASE_NAME_FROM_COUNTERPARTIES = `
  with named as (${COUNTERPARTY_TRANSACTIONS}),
  -- Notices are indexed only by card, so grouping reads each inbox once, not once per transaction.
  counterparties as (
    select card_id, jsonb_object_agg(id, counterparty_name) as names from named group by card_id
  ),
  updated_notices as (
    update notices
    set texts = replace(
      texts::text, substring(to_json(' · ' || (names ->> transaction_id::text))::text from '^"(.*)"$'), ''
    )::json
    from counterparties
    where notices.card_id = counterparties.card_id and names ->> transaction_id::text is not null
  ),
  updated_answers as (
    update operations
    set answer = (answer::jsonb - 'counterpartyName' - 'note')
      #- '{transaction,counterpartyName}' #- '{transaction,note}'
    from counterparties
    where ${matchOperationsOf('card_id')} and strpos(answer::text, :cardId) > 0
  )
  update transactions set counterparty_name = null, note = null where id in (select id from named)`;

/** Every table that holds personal data has a statement here. They run in this order. */
const ERASURE_STATEMENTS = [
  ERASE_NAME_FROM_COUNTERPARTIES,
  `update transactions set note = null where card_id = :cardId and note is not null`,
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

export async function erasePersonalData(
  transaction: Database,
  cardId: string,
  { id: userId, phone }: UserRow,
): Promise<void> {
  for (const sql of ERASURE_STATEMENTS) await transaction.raw(sql, { cardId, userId, phone });
}
