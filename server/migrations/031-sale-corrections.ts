export const sql = `
create table sale_corrections (
  id uuid primary key references transactions,
  request_id uuid not null references payment_requests,
  supervisor_id uuid not null references attendants,
  reason text not null,
  net_amount_uv bigint not null check (net_amount_uv >= 0),
  net_litres numeric not null check (net_litres >= 0),
  created_at timestamptz not null,
  unique (request_id, net_amount_uv)
);

-- A correction only lowers a sale, so the smallest figures are the current ones.
create view net_sales as
  select payment_requests.*,
    coalesce(corrected.amount_uv, payment_requests.amount_uv) as net_amount_uv,
    coalesce(corrected.litres, payment_requests.litres) as net_litres,
    corrected.correction_count
  from payment_requests, lateral (
    select min(net_amount_uv) as amount_uv, min(net_litres) as litres, count(*) as correction_count
    from sale_corrections where request_id = payment_requests.id
  ) corrected;
`;
