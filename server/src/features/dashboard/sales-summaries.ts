import type { LedgerSummary } from '../../ledger/summaries.ts';

/**
 * One row for each sale and each correction, which can have two entries on the station. The LIMIT
 * keeps the planner on the primary key, where a join could scan every transaction.
 */
const FUEL_POSTINGS_SQL = `(
    select posting_id, day, account_id as station_id, sum(amount) as amount_uv
    from entries where account_type = 'station' group by 1, 2, 3
  ) postings cross join lateral (
    select type, fuel_type, litres from transactions where id = postings.posting_id limit 1
  ) sale
  where sale.type in ('fuel', 'fuel_correction')`;

export const dailyFuelSalesSummary: LedgerSummary = {
  tableName: 'daily_fuel_sales',
  keyColumns: ['day', 'fuel_type'],
  sumColumns: ['amount_uv', 'litres', 'sale_count'],
  sql: `select day, fuel_type, sum(amount_uv)::bigint as amount_uv,
      coalesce(sum(litres * sign(amount_uv)), 0) as litres,
      count(*) filter (where amount_uv > 0) as sale_count
    from ${FUEL_POSTINGS_SQL} group by 1, 2`,
};

export const monthlyStationSalesSummary: LedgerSummary = {
  tableName: 'monthly_station_sales',
  keyColumns: ['month', 'station_id'],
  sumColumns: ['amount_uv'],
  sql: `select date_trunc('month', day::timestamp)::date as month, station_id,
      sum(amount_uv)::bigint as amount_uv
    from ${FUEL_POSTINGS_SQL} group by 1, 2`,
};
