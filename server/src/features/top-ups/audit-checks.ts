import type { AuditCheck } from '../../ledger/audit.ts';

export const topUpAuditChecks: AuditCheck[] = [
  {
    name: 'top-ups',
    violation: "A top-up's amount or fee differs from its entries on the operator and on fees",
    sql: `select top_ups.id as top_up_id, status, amount, collected, fee_uv, fees from top_ups left join (
        select posting_id, min(account_id::text) as operator,
          -sum(amount) filter (where account_type = 'operator') as collected,
          sum(amount) filter (where account_type = 'fees') as fees
        from ledger_entries where account_type in ('operator', 'fees') group by posting_id
      ) sums on posting_id = top_ups.id
      where case when status = 'succeeded'
        then (operator_id::text, amount, fee_uv) is distinct from (operator, collected, coalesce(fees, 0))
        else posting_id is not null end`,
  },
];
