export const sql = `
create table vehicles (
  id uuid primary key,
  card_id uuid not null references cards,
  label text not null check (length(trim(label)) between 1 and 60),
  litres_per_hundred_km numeric not null check (litres_per_hundred_km > 0),
  fuel_type text not null check (fuel_type in ('petrol', 'diesel')),
  created_at timestamptz not null
);
create index on vehicles (card_id);
`;
