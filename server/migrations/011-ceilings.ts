export const sql = `
create table ceilings (
  id text primary key default 'current' check (id = 'current'),
  max_balance_uv bigint check (max_balance_uv between 1 and 1000000000000),
  max_monthly_top_up_uv bigint check (max_monthly_top_up_uv between 1 and 1000000000000),
  max_daily_transfer_uv bigint check (max_daily_transfer_uv between 1 and 1000000000000)
);
insert into ceilings default values;

create trigger keep_the_row before delete or truncate on ceilings
  for each statement execute function refuse_statement();
`;
