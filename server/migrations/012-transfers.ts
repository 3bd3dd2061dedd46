export const sql = `
create table recipient_quotas (
  id uuid primary key references cards,
  lookups json not null
);

-- What a transfer needs before it locks anything, in one look-up.
create view transfer_parties as
  select cards.id, users.phone, users.full_name,
    exists (
      select from ceilings where max_balance_uv is not null or max_daily_transfer_uv is not null
    ) as has_ceilings
  from cards join users on users.id = cards.user_id;

-- A failed transfer leaves no row on its recipient's card, so erasure finds it through this index.
create index failed_transactions_by_counterparty on transactions (counterparty_card_id)
  where counterparty_card_id is not null and status = 'failed';
`;
