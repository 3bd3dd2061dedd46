import type { AuditCheck } from '../../ledger/audit.ts';

export const passAuditChecks: AuditCheck[] = [
  {
    name: 'pass-holds',
    violation: "A pass's hold differs from its amount or card, or is open or released wrongly",
    sql: `select id as pass_id, status, passes.amount_uv, holds.amount_uv as held_uv, released_at
      from passes join holds using (id)
      where (holds.amount_uv, holds.card_id) <> (passes.amount_uv, passes.card_id)
        or (closed_at is null) <> (released_at is null)`,
  },
  {
    name: 'pass-claims',
    violation: "A pass's status differs from its sales, or it was spent more than once",
    sql: `select coalesce(passes.id, hold_id) as pass_id, status, claim_count, claim_status
      from passes full join (
        select hold_id, count(*) as claim_count, min(status) as claim_status
        from payment_requests where kind = 'pass' and status <> 'voided' group by hold_id
      ) claims on hold_id = passes.id
      where passes.id is null
        or coalesce(claim_count, 0) <> (status in ('claimed', 'used', 'lapsed'))::integer
        or (status = 'claimed') <> (claim_status = 'authorized')
        or (status = 'used' and claim_status <> 'paid')`,
  },
  {
    name: 'inactive-card-passes',
    violation: 'A frozen or closed card has an open pass',
    sql: `select passes.id as pass_id, card_id from passes join cards on cards.id = card_id
      where passes.status = 'open' and cards.status <> 'active'`,
  },
];
