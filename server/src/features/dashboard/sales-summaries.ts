import type { LedgerSummary } from '../../ledger/summaries.ts';

/** The LIMIT keeps the planner on the primary key, where a join could scan every transaction. */
const FUEL_ENTRIES_SQL = `entries cross join lateral (
    select type, fuel_type, litres, amount_uv <> 0 as has_card_entry
    from transactions where id = entries.posting_id limit 1
  ) sale
  where unit = 'uv' and sale.type in ('fuel', 'fuel_correction')`;

/**
 * A correction can have two entries on the station, so its litres follow the card's entry. It has
 * none if converted points took the whole refund, and then the station has only one.
 */
export const dailyFuelSalesSummary: LedgerSummary = {
  tableName: 'daily_fuel_sales',
  keyColumns: ['day', 'fuel_type'],
  sumColumns: ['amount_uv', 'litres', 'sale_count'],
  sql: `select day, fuel_type,
      coalesce(sum(amount) filter (where account_type = 'station'), 0)::bigint as amount_uv,
      coalesce(sum(case
        when sale.type = 'fuel' then litres
        when account_type = 'card' or not has_card_entry then -litres
      end), 0) as litres,
      count(*) filter (where account_type = 'station' and amount > 0) as sale_count
    from ${FUEL_ENTRIES_SQL} and (account_type = 'station' or account_type = 'card' and amount > 0)
    group by 1, 2`,
};

export const monthlyStationSalesSummary: LedgerSummary = {
  tableName: 'monthly_station_sales',
  keyColumns: ['month', 'station_id'],
  sumColumns: ['amount_uv'],
  sql: `select date_trunc('month', day::timestamp)::date as month, account_id as station_id,
      sum(amount)::bigint as amount_uv
    from ${FUEL_ENTRIES_SQL} and account_type = 'station' group by 1, 2`,
};
