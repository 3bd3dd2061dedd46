export const sql = `
create table payment_tokens (
  id uuid primary key,
  holder_card_id uuid not null references cards,
  paying_card_id uuid not null references cards,
  token_hash text collate "C" not null unique,
  status text not null check (status in ('active', 'used', 'replaced', 'expired')),
  request_id uuid,
  expires_at timestamptz not null
);
create index on payment_tokens (holder_card_id) where status = 'active';
create index on payment_tokens (expires_at) where status = 'active';

create table payment_requests (
  id uuid primary key,
  token_id uuid not null,
  holder_card_id uuid not null references cards,
  paying_card_id uuid not null references cards,
  terminal_id uuid not null references terminals,
  station_id uuid not null,
  station_name text not null,
  fuel_type text not null check (fuel_type in ('petrol', 'diesel')),
  litres numeric not null check (litres > 0),
  unit_price_uv bigint not null,
  amount_uv bigint not null check (amount_uv > 0),
  status text not null check (status in ('pending', 'paid', 'declined', 'cancelled', 'expired')),
  transaction_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on payment_requests (holder_card_id) where status = 'pending';
create index on payment_requests (expires_at) where status = 'pending';
`;
