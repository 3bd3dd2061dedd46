export const sql = `
create table account_totals (
  grain text not null check (grain in ('day', 'month')),
  first_day date not null,
  account_type text collate "C" not null,
  account_id uuid not null,
  debit_uv bigint not null,
  credit_uv bigint not null,
  primary key (grain, first_day, account_type, account_id)
) with (fillfactor = 80);

create table daily_fuel_sales (
  day date not null,
  fuel_type text not null,
  amount_uv bigint not null,
  litres numeric not null,
  sale_count bigint not null,
  primary key (day, fuel_type)
);

create table monthly_station_sales (
  month date not null,
  station_id uuid not null,
  amount_uv bigint not null,
  primary key (month, station_id)
) with (fillfactor = 80);

-- Each summary table holds exactly the entries up to its last_entry_id, by days in its time_zone.
create table ledger_summaries (
  table_name text primary key,
  last_entry_id bigint not null default 0,
  time_zone text not null default 'UTC'
);
insert into ledger_summaries (table_name)
  values ('account_totals'), ('daily_fuel_sales'), ('monthly_station_sales');

-- EXECUTE plans the scan for the actual id, and STABLE keeps it on the caller's snapshot.
create function list_unsummed_entries(summary_name text) returns setof ledger_entries
language plpgsql stable as $$
begin
  return query execute format(
    'select * from ledger_entries where id > %s',
    (select last_entry_id from ledger_summaries where table_name = summary_name)
  );
end
$$;
`;
