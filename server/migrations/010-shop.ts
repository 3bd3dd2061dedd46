export const sql = `
create table shop_items (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(trim(name)) between 1 and 100),
  price_uv bigint not null check (price_uv between 1 and 1000000000),
  stock integer not null check (stock >= 0),
  -- An absolute URL, a path relative to the API, or empty.
  image_url text not null default '' check (length(image_url) <= 2000),
  active boolean not null default true
);

create table orders (
  id uuid primary key references transactions,
  sequence bigint generated always as identity,
  card_id uuid not null references cards,
  items jsonb not null,
  total_uv bigint not null check (total_uv > 0),
  pickup_station_id uuid not null references stations,
  status text not null check (status in ('placed', 'ready', 'collected', 'cancelled')),
  wrong_code_count integer not null default 0,
  code_blocked_until timestamptz,
  created_at timestamptz not null,
  ready_at timestamptz,
  closed_at timestamptz
);
create index on orders (card_id, sequence);
create index on orders (pickup_station_id, sequence) where status in ('placed', 'ready');
`;
