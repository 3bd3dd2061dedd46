export const sql = `
-- The network's own identifier, by which an import recognizes a renamed or moved station.
alter table stations add column code text check (length(trim(code)) between 1 and 40);
create unique index station_codes_are_unique on stations (lower(code));

create table pictures (
  id uuid primary key,
  content_type text not null check (content_type in ('image/png', 'image/jpeg', 'image/webp')),
  bytes bytea not null
);

create index on orders (sequence);
`;
