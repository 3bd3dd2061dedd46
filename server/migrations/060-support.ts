export const sql = `
create table recovery_codes (
  id uuid primary key references cards,
  code_hash text not null,
  created_at timestamptz not null
);

create table recovery_requests (
  id uuid primary key,
  card_id uuid not null references cards,
  status text not null check (
    status in ('pending', 'approved', 'completed', 'cancelled', 'rejected', 'expired')
  ),
  request_number text not null,
  device_key_hash text not null,
  device_name text,
  created_at timestamptz not null,
  approved_by uuid references staff_members,
  approved_at timestamptz,
  ready_at timestamptz,
  expires_at timestamptz not null,
  closed_at timestamptz,
  constraint final_status_is_closed check ((status in ('pending', 'approved')) = (closed_at is null))
);
create unique index on recovery_requests (card_id) where closed_at is null;
create index on recovery_requests (card_id, created_at);
create index on recovery_requests (status, created_at);
create index on recovery_requests (expires_at) where closed_at is null;

create table top_up_reports (
  id uuid primary key references top_ups,
  card_id uuid not null references cards,
  operator_reference text,
  created_at timestamptz not null,
  answer text,
  closed_at timestamptz,
  constraint closed_has_an_answer check ((closed_at is null) = (answer is null))
);
create index on top_up_reports (card_id);

-- The status follows the top-up, so that every way of crediting it also resolves its report.
create view top_up_report_states as
  select report.*, case
      when top_ups.status = 'succeeded' then 'credited'
      when report.closed_at is null then 'open'
      else 'closed'
    end as status
  from top_up_reports report join top_ups using (id);

-- A refund has no payee while its card has no number.
alter table refunds drop constraint pending_has_a_payee;

create function fold_search_text(source text) returns text language sql immutable parallel safe
  return lower(regexp_replace(normalize(translate(source, '’', ''''), nfd), '[\u0300-\u036f]', '', 'g'));

-- Stored, because folding every name for each search is too slow.
alter table users add search_text text generated always as
  (fold_search_text(full_name || ' ' || coalesce(company_name, '') || ' ' || city)) stored;
`;
