export const sql = `
alter table transactions add column driver_name text;

-- A company's vehicle has a plate and a tank. One saved in the simulator has a rated consumption.
alter table vehicles
  alter column litres_per_hundred_km drop not null,
  add column plate_key text,
  add column tank_litres numeric check (tank_litres > 0),
  add column removed_at timestamptz,
  add constraint company_vehicle_has_a_tank check (plate_key is null or tank_litres is not null),
  add constraint saved_vehicle_has_a_rating
    check ((plate_key is null) = (litres_per_hundred_km is not null));
create unique index on vehicles (card_id, plate_key) where plate_key is not null and removed_at is null;

create table drivers (
  id uuid primary key,
  owner_card_id uuid not null references cards,
  holder_card_id uuid references cards check (holder_card_id <> owner_card_id),
  name text not null,
  phone text collate "C",
  status text not null check (status in ('invited', 'active', 'frozen', 'removed')),
  rules jsonb not null,
  is_declined boolean not null default false,
  invited_at timestamptz not null,
  constraint accepted_driver_has_a_card
    check (status not in ('active', 'frozen') or holder_card_id is not null)
);
create index on drivers (owner_card_id, invited_at);
create index on drivers (phone);
create index on drivers (holder_card_id);
create unique index on drivers (holder_card_id, owner_card_id) where status in ('active', 'frozen');

-- The driver's part of a payment token, kept apart so that a personal payment carries none of it.
create table driver_tokens (
  id uuid primary key,
  driver_id uuid not null references drivers,
  reading jsonb
);

create index payment_requests_by_driver on payment_requests (holder_card_id, paying_card_id, created_at)
  where holder_card_id <> paying_card_id;

create table driver_exceptions (
  id uuid primary key,
  driver_id uuid not null references drivers,
  status text not null check (status in ('offered', 'requested', 'allowed', 'denied', 'used')),
  broken_rules jsonb not null,
  amount_uv bigint not null check (amount_uv > 0),
  station_id uuid not null,
  station_name text not null,
  fuel_type text not null,
  used_by_request_id uuid unique references payment_requests,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  constraint used_exception_has_a_sale check ((status = 'used') = (used_by_request_id is not null))
);
create index on driver_exceptions (driver_id, expires_at);
create index on driver_exceptions (expires_at) where status = 'requested';

create table refuels (
  id uuid primary key references transactions,
  card_id uuid not null references cards,
  is_company boolean not null,
  driver_id uuid references drivers,
  vehicle_id uuid references vehicles on delete cascade,
  odometer_km integer check (odometer_km >= 0),
  original_odometer_km integer,
  is_tank_full boolean not null,
  station_name text not null,
  fuel_type text not null,
  litres numeric not null check (litres >= 0),
  amount_uv bigint not null check (amount_uv >= 0),
  warnings jsonb not null,
  month text collate "C" not null,
  created_at timestamptz not null,
  constraint vehicle_has_an_odometer check ((vehicle_id is null) = (odometer_km is null)),
  constraint driver_refuel_is_company check (driver_id is null or is_company)
);
create index on refuels (vehicle_id, created_at, id);
create index on refuels (driver_id, created_at, id);
create index on refuels (card_id, month);
create index refuels_with_warnings on refuels (card_id, month, created_at, id)
  where is_company and warnings <> '[]';

-- The sums of a company's refuels. The subject of those with no driver, or no vehicle, is the card.
create table fleet_totals (
  card_id uuid not null references cards,
  subject_type text not null check (subject_type in ('driver', 'vehicle')),
  month text collate "C" not null,
  subject_id uuid not null,
  sale_count integer not null,
  litres numeric not null,
  amount_uv bigint not null,
  primary key (card_id, subject_type, month, subject_id)
);
`;
