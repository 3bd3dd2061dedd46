import type { AuditCheck } from '../../ledger/audit.ts';

export const shopAuditChecks: AuditCheck[] = [
  {
    name: 'orders',
    violation: "The shop's entries for an order differ from its total, or from zero once cancelled",
    sql: `select id as order_id, status, total_uv, credited from orders left join (
        select coalesce(reverses_posting_id, posting_id) as sale_id, sum(amount) as credited
        from ledger_entries where account_type = 'shop' group by 1
      ) sums on sale_id = id
      where credited is distinct from case status when 'cancelled' then 0 else total_uv end`,
  },
];
