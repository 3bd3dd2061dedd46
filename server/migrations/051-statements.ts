export const sql = `
create table operator_statements (
  id uuid primary key,
  sequence bigint generated always as identity,
  operator_id uuid not null references mobile_money_operators,
  file_name text not null,
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  mapping jsonb not null,
  column_names text[] not null,
  totals jsonb not null,
  imported_by uuid not null references staff_members,
  created_at timestamptz not null
);

-- No foreign keys: each would cost a look-up and a row lock for every imported line.
create table operator_statement_lines (
  statement_id uuid not null,
  position integer not null,
  -- Null for a credited top-up that the file lacks.
  row_number integer,
  reference text,
  operator_transaction_id text,
  day date,
  amount bigint not null,
  top_up_id uuid,
  outcome text not null check (
    outcome in ('matched', 'paid_not_credited', 'credited_not_paid', 'other_amount', 'duplicate')
  ),
  review_item_id uuid,
  primary key (statement_id, position),
  constraint exceptions_are_reviewed check ((outcome = 'matched') = (review_item_id is null))
);
create index on operator_statement_lines (top_up_id) where row_number is not null;
create index on operator_statement_lines (statement_id, review_item_id)
  where review_item_id is not null;

create index on top_ups using brin (created_at) with (autosummarize = on);
create index on gateway_events using brin (created_at) with (autosummarize = on);
`;
