import type { AuditCheck } from '../../ledger/audit.ts';

export const fleetAuditChecks: AuditCheck[] = [
  {
    name: 'driver-authority',
    violation: 'A request names a paying card whose owner never made its holder a driver',
    sql: `select requests.id as request_id from payment_requests requests
      left join driver_tokens on driver_tokens.id = token_id
      left join drivers on drivers.id = driver_id
      where requests.holder_card_id <> paying_card_id
        and (drivers.holder_card_id, owner_card_id) is distinct from (requests.holder_card_id, paying_card_id)`,
  },
  {
    name: 'driver-sales',
    violation: "A driver's paid sale is not logged under that driver and the owner's card",
    // Deleting an account erases its refuels.
    sql: `select requests.id as request_id from payment_requests requests
      join driver_tokens on driver_tokens.id = token_id
      join cards on cards.id = paying_card_id and cards.status <> 'closed'
      left join refuels on refuels.id = transaction_id
      where holder_card_id <> paying_card_id and requests.status = 'paid'
        and (refuels.driver_id, refuels.card_id) is distinct from (driver_tokens.driver_id, paying_card_id)`,
  },
  {
    name: 'refuel-amounts',
    violation: "A refuel's amount, month or card differs from that of its sale, net of corrections",
    sql: `select id as refuel_id, refuels.amount_uv, -sales.amount_uv - reversed_uv as net_amount_uv
      from refuels join transactions sales using (id)
      where (refuels.amount_uv, refuels.month, refuels.card_id, 'fuel', 'succeeded')
        <> (-sales.amount_uv - reversed_uv, sales.month, sales.card_id, type, status)`,
  },
  {
    name: 'fleet-totals',
    violation: "A driver's or a vehicle's monthly total differs from the sum of its refuels",
    sql: `select card_id, subject_type, month, subject_id from (
        select card_id, subject_type, month, subject_id, sale_count, litres, amount_uv from fleet_totals
        union all
        select card_id, subject_type, month, coalesce(subject_id, card_id), -1, -litres, -amount_uv
        from refuels,
          lateral (values ('driver', driver_id), ('vehicle', vehicle_id)) subjects(subject_type, subject_id)
        where is_company and amount_uv > 0
      ) differences group by card_id, subject_type, month, subject_id
      having sum(sale_count) <> 0 or sum(litres) <> 0 or sum(amount_uv) <> 0`,
  },
  {
    name: 'driver-exceptions',
    violation:
      "An exception covered a larger amount than the owner allowed, or another driver's sale",
    sql: `select exceptions.id as exception_id from driver_exceptions exceptions
      join payment_requests requests on requests.id = used_by_request_id
      left join driver_tokens on driver_tokens.id = token_id
      where coalesce(ceiling_uv, requests.amount_uv) > exceptions.amount_uv
        or driver_tokens.driver_id is distinct from exceptions.driver_id`,
  },
];
