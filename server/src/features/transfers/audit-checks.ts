import type { AuditCheck } from '../../ledger/audit.ts';

export const transferAuditChecks: AuditCheck[] = [
  {
    name: 'transfers',
    violation: "A transfer's external_ref does not name an opposite transaction that names it back",
    // The LIMIT keeps the planner on the primary key. A plain join could compare every pair.
    sql: `select side.id as transaction_id from transactions side
      left join lateral (
        select * from transactions
        where id = substring(side.external_ref from '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$')::uuid limit 1
      ) opposite on opposite.type in ('transfer_out', 'transfer_in') and opposite.status = 'succeeded'
      where side.type in ('transfer_out', 'transfer_in') and side.status = 'succeeded'
        and (opposite.external_ref, opposite.card_id, opposite.amount_uv)
          is distinct from (side.id::text, side.counterparty_card_id, -side.amount_uv)`,
  },
];
