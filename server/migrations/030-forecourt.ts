export const sql = `
alter table stations add column out_of_stock_fuels jsonb not null default '[]'
  check (jsonb_typeof(out_of_stock_fuels) = 'array' and out_of_stock_fuels <@ '["petrol", "diesel"]');

create table pairing_codes (
  code_hash text collate "C" primary key,
  station_id uuid not null references stations,
  terminal_name text not null,
  expires_at timestamptz not null
);

create table attendants (
  id uuid primary key default gen_random_uuid(),
  station_id uuid not null references stations,
  name text not null check (length(trim(name)) between 1 and 100),
  role text not null check (role in ('attendant', 'supervisor')),
  pin_hash text not null,
  has_temporary_pin boolean not null,
  failed_pin_count integer not null default 0,
  blocked_until timestamptz,
  created_at timestamptz not null,
  removed_at timestamptz
);
create unique index on attendants (station_id, lower(name)) where removed_at is null;

create table shifts (
  id uuid primary key default gen_random_uuid(),
  station_id uuid not null references stations,
  terminal_id uuid not null references terminals,
  number integer not null,
  opened_by uuid not null references attendants,
  opened_at timestamptz not null,
  closed_by uuid references attendants,
  closed_at timestamptz,
  unique (terminal_id, number)
);
create index on shifts (station_id, closed_at);

alter table terminals
  add column attendant_id uuid references attendants,
  add column shift_id uuid references shifts,
  add column wrong_code_count integer not null default 0,
  add column wrong_codes_reset_at timestamptz;
`;
