export const sql = `
create table top_ups (
  id uuid primary key references transactions,
  card_id uuid not null references cards,
  operator_id uuid not null references mobile_money_operators,
  payer_phone text,
  amount bigint not null,
  fee_uv bigint not null,
  rate_percent numeric not null,
  currency text not null,
  status text not null check (status in ('pending', 'succeeded', 'failed', 'timed_out')),
  provider_state text,
  next_action jsonb,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  next_poll_at timestamptz,
  settled_at timestamptz,
  constraint amount_covers_its_fee check (amount > fee_uv and fee_uv >= 0)
);
create index on top_ups (card_id);
-- "is not null" keeps a look-up by card from scanning this index when it seems to be empty.
create index on top_ups (expires_at) where status = 'pending' and expires_at is not null;
create index on top_ups (next_poll_at) where next_poll_at is not null;

create table gateway_events (
  id uuid primary key,
  top_up_id uuid not null references top_ups,
  source text not null,
  status text not null,
  amount numeric,
  currency text,
  operator_transaction_id text,
  reason text,
  effect text not null,
  created_at timestamptz not null
);
create index on gateway_events (top_up_id);
`;
