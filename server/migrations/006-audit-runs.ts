export const sql = `
create table audit_runs (
  id bigint generated always as identity primary key,
  finished_at timestamptz not null,
  failed_check_count integer not null,
  findings jsonb not null
);
`;
