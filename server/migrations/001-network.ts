/** What staff maintain. The constraints keep an edit made directly in SQL valid. */
export const sql = `
create function are_fuel_prices_valid(fuels jsonb) returns boolean language sql immutable as $$
  select case when jsonb_typeof(fuels) <> 'array' then false else (
    select count(*) = count(distinct fuel->>'fuelType') filter (
      where fuel->>'fuelType' in ('petrol', 'diesel')
        and jsonb_typeof(fuel->'priceUv') = 'number'
        and fuel->>'priceUv' ~ '^[1-9][0-9]{0,5}$'
    )
    from jsonb_array_elements(fuels) fuel
  ) end
$$;

create table stations (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(trim(name)) between 1 and 100),
  city text not null check (length(trim(city)) between 1 and 100),
  lat numeric(9, 6) not null check (lat between -90 and 90),
  lng numeric(9, 6) not null check (lng between -180 and 180),
  opening_hours text not null default '' check (length(opening_hours) <= 255),
  fuels jsonb not null default '[]' check (are_fuel_prices_valid(fuels)),
  active boolean not null default true
);

create table terminals (
  id uuid primary key default gen_random_uuid(),
  station_id uuid not null references stations,
  name text not null,
  credential_hash text collate "C" not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);
create index on terminals (station_id);

create table mobile_money_operators (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(trim(name)) between 1 and 100),
  code text,
  logo_url text,
  rate_percent numeric not null
    check (rate_percent >= 0 and rate_percent < 100 and scale(rate_percent) <= 6),
  min_amount bigint not null,
  max_amount bigint not null check (max_amount <= 1000000000),
  active boolean not null default true,
  constraint amounts_are_ordered check (min_amount between 1 and max_amount),
  constraint minimum_covers_its_fee check (min_amount > ceil(min_amount * rate_percent / 100))
);

create table points_rule (
  id text primary key default 'current' check (id = 'current'),
  points_per_uv_spent numeric not null check (points_per_uv_spent between 0 and 1000),
  uv_per_point numeric not null check (uv_per_point > 0 and uv_per_point <= 1000000),
  min_convert integer not null check (min_convert >= 1),
  constraint points_are_worth_less_than_the_spend check (points_per_uv_spent * uv_per_point < 1)
);
-- A new network gives no points until it sets its own rule.
insert into points_rule (points_per_uv_spent, uv_per_point, min_convert) values (0, 1, 100);

create function refuse_statement() returns trigger language plpgsql as $$
begin
  raise exception '% is not allowed on %', tg_op, tg_table_name;
end
$$;

create trigger keep_the_row before delete or truncate on points_rule
  for each statement execute function refuse_statement();
`;
