import type { AuditCheck } from './audit.ts';

/** The invariants that hold across all features. A feature adds its own. */
export const ledgerAuditChecks: AuditCheck[] = [
  {
    name: 'postings-balance',
    violation: 'The entries of a posting do not add up to zero',
    sql: `select posting_id, unit, sum(amount) as difference from ledger_entries
      group by posting_id, unit having sum(amount) <> 0`,
  },
  {
    name: 'card-balances',
    violation: "A card's balance of UV or points differs from the sum of its entries",
    sql: `select coalesce(cards.id, account_id) as card_id, balance_uv, uv, points_balance, points
      from cards full join (
        select account_id, sum(amount) filter (where unit = 'uv') as uv,
          sum(amount) filter (where unit = 'points') as points
        from ledger_entries where account_type = 'card' group by account_id
      ) sums on account_id = cards.id
      where (balance_uv, points_balance) is distinct from (coalesce(uv, 0), coalesce(points, 0))`,
  },
  {
    name: 'running-balances',
    violation:
      "An entry's balance_after is negative, or differs from the sum of the entries so far",
    sql: `select * from (
        select id as entry_id, account_id as card_id, balance_after,
          sum(amount) over (partition by account_id, unit order by id) as expected
        from ledger_entries where account_type = 'card'
      ) entries where balance_after <> expected or balance_after < 0`,
  },
  {
    name: 'transactions-match-entries',
    violation: "A transaction's amount or points differ from its entries on the card",
    sql: `select coalesce(id, transaction_id) as transaction_id, amount_uv, uv, points_earned, points
      from (select * from transactions where status = 'succeeded') succeeded full join (
        select transaction_id, account_id, sum(amount) filter (where unit = 'uv') as uv,
          sum(amount) filter (where unit = 'points') as points
        from ledger_entries where account_type = 'card' group by transaction_id, account_id
      ) sums on transaction_id = id and account_id = card_id
      where (amount_uv, points_earned - coalesce(points_converted, 0))
        is distinct from (coalesce(uv, 0), coalesce(points, 0))`,
  },
  {
    name: 'held-amounts',
    violation: "A card's held_uv differs from the sum of its open holds",
    sql: `select cards.id as card_id, held_uv, expected from cards left join (
        select card_id, sum(amount_uv) as expected from holds where released_at is null group by card_id
      ) sums on card_id = cards.id where held_uv <> coalesce(expected, 0)`,
  },
  {
    name: 'month-spend',
    violation: "A card's month_spend_uv differs from its transactions and open holds of that month",
    sql: `select cards.id as card_id, month, month_spend_uv, expected from cards left join (
        select card_id, spend_month, sum(spend_uv) as expected from (
          select card_id, spend_month, spend_uv from transactions where status = 'succeeded'
          union all
          select card_id, spend_month, amount_uv from holds where released_at is null
        ) spends group by card_id, spend_month
      ) sums on card_id = cards.id and spend_month = month
      where month_spend_uv <> coalesce(expected, 0)`,
  },
  {
    name: 'reversals',
    violation: "A transaction's reversed_uv differs from the transactions that reverse it",
    sql: `select id as transaction_id, reversed_uv, expected from transactions left join (
        select reverses_transaction_id as original_id,
          sum(abs(amount_uv) + coalesce(points_deduction_uv, 0)) as expected
        from transactions where status = 'succeeded' and reverses_transaction_id is not null group by 1
      ) sums on original_id = id where reversed_uv <> coalesce(expected, 0)`,
  },
  {
    name: 'refunds-owed',
    violation: 'The refunds_owed account differs from the sum of the pending refunds',
    sql: `select * from
        (select coalesce(sum(amount), 0) as balance from ledger_entries
          where account_type = 'refunds_owed') account,
        (select coalesce(sum(amount_uv), 0) as expected from refunds where status = 'pending') pending
      where balance <> expected`,
  },
  {
    name: 'notices',
    violation: 'A final transaction of an open card has no notice',
    sql: `select transactions.id as transaction_id from transactions
      join cards on cards.id = card_id and cards.status <> 'closed'
      where transactions.status <> 'pending'
        and not exists (select from notices where transaction_id = transactions.id)`,
  },
];
