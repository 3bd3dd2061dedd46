import type { Month } from '@fuel-card/domain/month';
import { getMonthPeriod } from '@fuel-card/domain/period';
import { accountTotalsSummary } from '../../ledger/account-totals.ts';
import { buildSummarySql } from '../../ledger/summaries.ts';
import { queryRows } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import type { DailyFuelSales, Dashboard, OperatorPerformance, StationSales } from './contract.ts';
import { dailyFuelSalesSummary, monthlyStationSalesSummary } from './sales-summaries.ts';

const TOP_STATION_COUNT = 8;

/** The rows with no day are each fuel's totals for the month. */
const FUEL_SALES_SQL = `
  select day, fuel_type, sum(amount_uv)::bigint as amount_uv, trim_scale(sum(litres)) as litres,
    sum(sale_count)::bigint as sale_count
  from (${buildSummarySql(dailyFuelSalesSummary)}) sales where day between :firstDay and :lastDay
  group by fuel_type, rollup (day) order by day, fuel_type`;

const TOP_STATIONS_SQL = `
  select id, name, sum(amount_uv)::bigint as amount_uv
  from (${buildSummarySql(monthlyStationSalesSummary)}) sales join stations on id = station_id
  where month = :firstDay group by id order by amount_uv desc, name limit ${TOP_STATION_COUNT}`;

/** Read from the top-ups themselves, since a late callback can still change an old one. */
const OPERATORS_SQL = `
  select id, name, finished_count, succeeded_count, late_count,
    extract(epoch from mean_delay)::integer as mean_delay_seconds
  from mobile_money_operators join (
    select operator_id, count(*) as finished_count,
      count(*) filter (where status = 'succeeded') as succeeded_count,
      count(*) filter (where status = 'succeeded' and settled_at > expires_at) as late_count,
      avg(settled_at - created_at) filter (where status = 'succeeded' and settled_at <= expires_at)
        as mean_delay
    from top_ups
    where status <> 'pending' and created_at >= timezone(:timeZone, cast(:firstDay as timestamp))
      and created_at < timezone(:timeZone, cast(:lastDay as date) + interval '1 day')
    group by operator_id
  ) counts on operator_id = id order by finished_count desc, name`;

const OWED_SQL = `
  select coalesce(sum(balance_uv) filter (where account_type = 'card'), 0)::bigint as holders_uv,
    coalesce(sum(balance_uv) filter (where account_type = 'refunds_owed'), 0)::bigint as refunds_uv,
    coalesce(sum(balance_uv) filter (where account_type = 'station'), 0)::bigint as stations_uv
  from (
    select account_type, credit_uv - debit_uv as balance_uv
    from (${buildSummarySql(accountTotalsSummary)}) totals where grain = 'month'
  ) balances`;

const QUEUES_SQL = `
  select (select count(*) from review_items where settled_at is null) as review_item_count,
    (select count(*) from approvals where status = 'pending') as approval_count,
    (select count(*) from refunds where status in ('pending', 'approved')) as refund_count`;

export async function readDashboard(
  month: Month,
  { database, config }: Services,
): Promise<Dashboard> {
  const bindings = { ...getMonthPeriod(month), timeZone: config.network.timeZone };
  const [sales, topStations, operators, [owed], [queues]] = await Promise.all([
    queryRows<DailyFuelSales>(database, FUEL_SALES_SQL, bindings),
    queryRows<StationSales>(database, TOP_STATIONS_SQL, bindings),
    queryRows<OperatorPerformance>(database, OPERATORS_SQL, bindings),
    queryRows<Dashboard['owed']>(database, OWED_SQL, bindings),
    queryRows<Dashboard['queues']>(database, QUEUES_SQL),
  ]);
  if (!owed || !queues) throw new Error('An aggregate query returned no row');
  return {
    month,
    dailySales: sales.filter(({ day }) => day),
    fuelSales: sales.filter(({ day }) => !day).map(({ day, ...totals }) => totals),
    topStations,
    operators,
    owed,
    queues,
  };
}
