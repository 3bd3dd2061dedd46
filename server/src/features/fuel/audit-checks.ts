import type { AuditCheck } from '../../ledger/audit.ts';

export const fuelAuditChecks: AuditCheck[] = [
  {
    name: 'fuel-sales',
    violation: "A paid request's amount differs from its entry on the station",
    sql: `select payment_requests.id as request_id, amount_uv, amount as credited from payment_requests
      left join ledger_entries on posting_id = payment_requests.transaction_id
        and account_type = 'station' and account_id = station_id
      where status = 'paid' and amount is distinct from amount_uv`,
  },
];
