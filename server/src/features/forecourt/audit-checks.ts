import type { AuditCheck } from '../../ledger/audit.ts';

export const forecourtAuditChecks: AuditCheck[] = [
  {
    name: 'sale-corrections',
    violation: "What corrections took off a sale differs from the station's reversing entries",
    sql: `select id as request_id, reverses_posting_id, corrected_uv, reversed_uv
      from (
        select requests.id, transaction_id, station_id, amount_uv - min(net_amount_uv) as corrected_uv
        from sale_corrections join payment_requests requests on requests.id = request_id
        group by requests.id
      ) corrected full join (
        select reverses_posting_id, account_id, -sum(amount) as reversed_uv from ledger_entries
        where account_type = 'station' and reverses_posting_id is not null and amount < 0
        group by reverses_posting_id, account_id
      ) reversed on reverses_posting_id = transaction_id and account_id = station_id
      where corrected_uv is distinct from reversed_uv`,
  },
  {
    name: 'sale-shifts',
    violation: "A sale's shift or attendant does not belong to its terminal and station",
    sql: `select requests.id as request_id, shift_id, attendant_id from payment_requests requests
      left join shifts on shifts.id = shift_id
        and shifts.terminal_id = requests.terminal_id and shifts.station_id = requests.station_id
      left join attendants on attendants.id = attendant_id
        and attendants.station_id = requests.station_id
      where shifts.id is null or attendants.id is null`,
  },
];
