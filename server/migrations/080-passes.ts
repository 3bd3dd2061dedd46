export const sql = `
create table passes (
  id uuid primary key references holds,
  card_id uuid not null references cards,
  amount_uv bigint not null check (amount_uv > 0),
  status text not null check (status in ('open', 'claimed', 'used', 'cancelled', 'expired', 'lapsed')),
  -- No foreign key: expired sessions are purged.
  session_id uuid not null,
  bearer_phone text,
  sms_status text check (sms_status in ('pending', 'accepted', 'refused', 'unknown')),
  token_hash text collate "C" not null unique,
  code_hash text collate "C" not null unique,
  is_revoked boolean not null,
  transaction_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  closed_at timestamptz,
  constraint final_status_is_closed check ((status in ('open', 'claimed')) = (closed_at is null)),
  constraint used_pass_has_a_transaction check ((status = 'used') = (transaction_id is not null))
);
create index on passes (card_id, closed_at, created_at);
create index on passes (card_id, created_at) where sms_status is not null;
create index on passes (expires_at) where status = 'open';
create index on passes (bearer_phone);

-- The SMS outbox. A message's text is built when it is sent, so no row holds a code.
create table pass_messages (
  id uuid primary key,
  pass_id uuid not null references passes,
  kind text not null check (kind in ('code', 'cancellation', 'receipt')),
  attempt_count integer not null,
  due_at timestamptz not null
);
create index on pass_messages (due_at);
`;
