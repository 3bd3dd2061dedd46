export const sql = `
create table staff_members (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  full_name text not null,
  role text not null check (role in ('admin', 'finance', 'support')),
  active boolean not null default true,
  password_hash text,
  encrypted_totp_secret text,
  last_totp_step bigint not null default 0,
  failed_sign_in_count integer not null default 0,
  locked_until timestamptz,
  enrolment_token_hash text collate "C" unique,
  enrolment_expires_at timestamptz,
  last_sign_in_at timestamptz,
  created_at timestamptz not null,
  constraint password_has_a_second_factor
    check (password_hash is null or encrypted_totp_secret is not null)
);

create table staff_sessions (
  id uuid primary key default gen_random_uuid(),
  staff_id uuid not null references staff_members,
  token_hash text collate "C" not null unique,
  expires_at timestamptz not null
);
create index on staff_sessions (staff_id);

create table staff_log (
  id uuid primary key,
  sequence bigint generated always as identity unique,
  -- Null for a server command.
  staff_id uuid references staff_members,
  action text not null,
  subject_id text,
  subject_name text,
  card_id uuid,
  details jsonb not null,
  created_at timestamptz not null
);
create index on staff_log (staff_id, sequence);
create index on staff_log (action, sequence);
create index on staff_log (card_id, sequence) where card_id is not null;
create index on staff_log (created_at);

create trigger append_only before update or delete or truncate on staff_log
  for each statement execute function refuse_statement();
`;
