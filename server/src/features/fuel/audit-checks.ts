import type { AuditCheck } from '../../ledger/audit.ts';

export const fuelAuditChecks: AuditCheck[] = [
  {
    name: 'fuel-sales',
    violation: "A paid or written-off request's amount differs from its entry on the station",
    sql: `select requests.id as request_id, amount_uv, amount as credited from payment_requests requests
      left join ledger_entries on posting_id = coalesce(requests.transaction_id, requests.id)
        and account_type = 'station' and account_id = station_id
      where status in ('paid', 'written_off') and amount is distinct from amount_uv`,
  },
  {
    name: 'sale-holds',
    violation: "A sale's hold differs from its ceiling or card, or is open or released wrongly",
    // The hold of a pass stays open when its claim is voided.
    sql: `select requests.id as request_id, status, ceiling_uv, holds.amount_uv as held_uv, released_at
      from payment_requests requests left join holds on holds.id = hold_id
      where (hold_id is not null or status = 'authorized') and (
        (holds.amount_uv, holds.card_id) is distinct from (ceiling_uv, paying_card_id)
        or (status = 'authorized' and released_at is not null)
        or (status = 'paid' and released_at is null)
        or (status <> 'authorized' and kind = 'fill' and released_at is null)
      )`,
  },
];
