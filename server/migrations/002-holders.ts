export const sql = `
create table users (
  id uuid primary key,
  phone text collate "C" unique check (phone ~ '^[+][1-9][0-9]{6,14}$'),
  full_name text not null,
  account_type text not null check (account_type in ('individual', 'pro')),
  company_name text,
  city text not null,
  created_at timestamptz not null,
  constraint pro_has_a_company check (account_type <> 'pro' or company_name is not null)
);

-- The tables that a payment writes check single columns through domains. PostgreSQL compiles a
-- domain's CHECK once for each connection, and a table's for every statement.
create domain non_negative_bigint as bigint check (value >= 0);
create domain positive_bigint as bigint check (value > 0);
create domain card_status as text check (value in ('active', 'frozen', 'closed'));
create domain language_code as text check (value in ('fr', 'en'));
create domain budget_mode as text check (value in ('warn', 'block'));

-- Everything that a debit decides on is in this one row, so that one lock covers it.
create table cards (
  id uuid primary key,
  user_id uuid not null unique references users,
  status card_status not null default 'active',
  balance_uv bigint not null default 0,
  held_uv bigint not null default 0,
  points_balance non_negative_bigint not null default 0,
  pin_hash text,
  failed_pin_count integer not null default 0,
  blocked_until timestamptz,
  wrong_pin_streak integer not null default 0,
  failed_sign_in_count integer not null default 0,
  pump_only_until timestamptz,
  language language_code not null,
  time_zone text not null,
  month text collate "C" not null,
  month_spend_uv non_negative_bigint not null default 0,
  monthly_limit_uv positive_bigint,
  per_tx_limit_uv positive_bigint,
  budget_mode budget_mode not null default 'warn',
  budget_alert_month text,
  constraint balance_covers_holds check (balance_uv >= held_uv and held_uv >= 0)
) with (fillfactor = 70);

create table sessions (
  id uuid primary key,
  phone text not null,
  card_id uuid references cards,
  phone_verified_at timestamptz,
  device_name text,
  pin_verifier text,
  push_token text unique,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz
);
create index on sessions (card_id);
create index on sessions (phone) where card_id is null;
create index on sessions (expires_at);

create table sms_codes (
  phone text primary key,
  code_hash text,
  expires_at timestamptz not null,
  attempt_count integer not null default 0,
  recent_sends timestamptz[] not null default '{}'
);
create index on sms_codes (expires_at);
`;
