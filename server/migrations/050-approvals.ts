export const sql = `
create table approvals (
  id uuid primary key,
  kind text not null,
  details jsonb not null,
  subject_id uuid not null,
  subject_name text,
  card_id uuid references cards,
  amount_uv bigint not null,
  reason text not null,
  reference text not null,
  reference_key text not null,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  requested_by uuid not null references staff_members,
  requested_at timestamptz not null,
  decided_by uuid references staff_members,
  decided_at timestamptz,
  rejection_reason text,
  constraint decision_has_an_author check ((status = 'pending') = (decided_by is null)),
  constraint approval_takes_a_second_person check (status <> 'approved' or decided_by <> requested_by)
);
create unique index on approvals (reference_key) where status <> 'rejected';
create unique index on approvals (subject_id, kind) where status = 'pending';
create index on approvals (subject_id);
create index on approvals (kind, decided_at) where status = 'approved';
create index on approvals (status, requested_at);

alter table review_items
  add resolution text check (resolution in ('card', 'network', 'dismissed', 'resolved_itself')),
  add approval_id uuid unique references approvals,
  add correction_uv bigint not null default 0,
  add dismissal_reason text,
  add constraint settled_has_a_resolution check ((settled_at is null) = (resolution is null));
create index on review_items (reference) where correction_uv <> 0;
create index on review_items (created_at);
create index on review_items (created_at) where settled_at is null;

alter table refunds
  drop constraint refunds_status_check,
  add constraint refunds_status_check check (status in ('pending', 'approved', 'paid', 'cancelled')),
  add constraint approved_has_a_payee check (status <> 'approved' or payee_phone is not null);
create index on refunds (status, created_at);
`;
