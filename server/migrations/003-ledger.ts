export const sql = `
create domain transaction_status as text
  check (value in ('pending', 'succeeded', 'failed', 'expired'));

create table transactions (
  id uuid primary key,
  -- Assigned under the card's lock, so it orders one card's rows whatever the clocks say.
  sequence bigint generated always as identity,
  card_id uuid not null references cards,
  type text not null,
  status transaction_status not null,
  amount_uv bigint not null,
  fee_uv non_negative_bigint not null,
  balance_after_uv bigint,
  month text collate "C" not null,
  spend_uv bigint not null,
  spend_month text collate "C" not null,
  is_over_budget boolean not null,
  failure_reason text,
  counterparty_name text,
  counterparty_card_id uuid references cards,
  -- No foreign keys on these two: every sale would take a shared lock on its station's row.
  station_id uuid,
  operator_id uuid,
  litres numeric,
  fuel_type text,
  unit_price_uv bigint,
  external_ref text,
  note text,
  points_earned bigint not null,
  points_converted bigint,
  points_deduction_uv bigint,
  points_per_uv_spent numeric,
  uv_per_point numeric,
  reverses_transaction_id uuid references transactions,
  reversed_uv bigint not null,
  created_at timestamptz not null,
  constraint reversals_stay_within_the_amount check (reversed_uv between 0 and abs(amount_uv))
);
create index transactions_by_card on transactions (card_id, month, sequence);

create domain ledger_account_type as text check (
  value in ('card', 'station', 'operator', 'fees', 'shop', 'loyalty', 'refunds_owed', 'bank', 'adjustments')
);
create domain ledger_unit as text check (value in ('uv', 'points'));
create domain non_zero_bigint as bigint check (value <> 0);

create table ledger_entries (
  id bigint generated always as identity primary key,
  posting_id uuid not null,
  reverses_posting_id uuid,
  account_type ledger_account_type not null,
  account_id uuid,
  unit ledger_unit not null,
  amount non_zero_bigint not null,
  balance_after bigint,
  transaction_id uuid,
  created_at timestamptz not null,
  constraint card_entries_are_traceable
    check ((account_type = 'card') = (balance_after is not null and transaction_id is not null))
);
create index on ledger_entries using brin (created_at) with (autosummarize = on);

create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_statement();

create table holds (
  id uuid primary key,
  card_id uuid not null references cards,
  amount_uv bigint not null check (amount_uv > 0),
  spend_month text collate "C" not null,
  created_at timestamptz not null,
  released_at timestamptz
);
create index on holds (card_id) where released_at is null;

create domain operation_outcome as text check (value in ('done', 'refused', 'cancelled'));

create table operations (
  -- "<caller id>:<idempotency key>"
  id text collate "C" primary key,
  fingerprint text,
  outcome operation_outcome not null,
  answer json,
  created_at timestamptz not null
);

create table notices (
  id uuid primary key,
  sequence bigint generated always as identity,
  card_id uuid not null references cards,
  transaction_id uuid,
  link text,
  texts json not null,
  created_at timestamptz not null
);
create index on notices (card_id, sequence);

create table push_outbox (
  id uuid primary key,
  notice_ids json not null,
  created_at timestamptz not null
);
create index on push_outbox (created_at);

create table inboxes (
  card_id uuid primary key references cards,
  last_read_sequence bigint not null
);

create table refunds (
  id uuid primary key,
  card_id uuid not null references cards,
  amount_uv bigint not null check (amount_uv > 0),
  payee_phone text,
  status text not null check (status in ('pending', 'paid', 'cancelled')),
  created_at timestamptz not null,
  closed_at timestamptz,
  constraint pending_has_a_payee check (status <> 'pending' or payee_phone is not null)
);
create index on refunds (card_id);

create table review_items (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  reference text not null,
  card_id uuid references cards,
  details jsonb not null,
  created_at timestamptz not null,
  settled_at timestamptz,
  unique (kind, reference)
);
`;
