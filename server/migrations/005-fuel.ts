export const sql = `
create table payment_tokens (
  id uuid primary key,
  holder_card_id uuid not null references cards,
  paying_card_id uuid not null references cards,
  token_hash text collate "C" not null unique,
  short_code_hash text collate "C" not null,
  status text not null check (status in ('active', 'used', 'replaced', 'expired')),
  request_id uuid,
  expires_at timestamptz not null
);
create index on payment_tokens (holder_card_id) where status = 'active';
-- "is not null" keeps a look-up by holder from scanning another index that seems to be empty.
create index on payment_tokens (expires_at) where status = 'active' and expires_at is not null;
create unique index on payment_tokens (short_code_hash)
  where status = 'active' and short_code_hash is not null;

create domain sale_kind as text check (value in ('fixed', 'fill', 'pass'));
create domain fuel_type as text check (value in ('petrol', 'diesel'));
create domain non_negative_numeric as numeric check (value >= 0);
create domain payment_request_status as text check (
  value in ('pending', 'authorized', 'paid', 'declined', 'cancelled', 'expired', 'voided', 'lapsed',
    'in_review', 'written_off', 'rejected')
);

create table payment_requests (
  id uuid primary key,
  kind sale_kind not null,
  token_id uuid,
  holder_card_id uuid not null references cards,
  paying_card_id uuid not null references cards,
  -- No foreign keys on these four: every sale would take a shared lock on their rows.
  terminal_id uuid not null,
  station_id uuid not null,
  shift_id uuid not null,
  attendant_id uuid not null,
  station_name text not null,
  fuel_type fuel_type not null,
  litres non_negative_numeric not null,
  unit_price_uv bigint not null,
  amount_uv non_negative_bigint not null,
  hold_id uuid references holds,
  ceiling_uv bigint,
  status payment_request_status not null,
  transaction_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  constraint charge_stays_within_the_ceiling check (amount_uv <= ceiling_uv)
);
create index on payment_requests (shift_id);
create index on payment_requests (holder_card_id) where status = 'pending';
create index on payment_requests (expires_at)
  where status in ('pending', 'authorized') and expires_at is not null;
create unique index on payment_requests (hold_id) where status = 'authorized' and hold_id is not null;
`;
