import { addDays, type Period } from '@fuel-card/domain/period';
import { queryRows, type Database } from '../platform/database/connection.ts';
import type { AccountType } from './accounts.ts';
import { buildSummarySql, type LedgerSummary } from './summaries.ts';

/** The id under which all cards, and each account that has no id, are summed. */
const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Each account's UV by day, and again by month so that a balance reads few rows. */
export const accountTotalsSummary: LedgerSummary = {
  tableName: 'account_totals',
  keyColumns: ['grain', 'first_day', 'account_type', 'account_id'],
  sumColumns: ['debit_uv', 'credit_uv'],
  sql: `select grain, date_trunc(grain, day::timestamp)::date as first_day, account_type, account_id,
      sum(debit_uv)::bigint as debit_uv, sum(credit_uv)::bigint as credit_uv
    from (
      select day, account_type collate "C" as account_type,
        case when account_type in ('station', 'operator') then account_id else '${NIL_ID}' end as account_id,
        sum(greatest(-amount, 0)) as debit_uv, sum(greatest(amount, 0)) as credit_uv
      from entries where unit = 'uv' group by 1, 2, 3
    ) days cross join (values ('day'), ('month')) grains (grain) group by 1, 2, 3, 4`,
};

/** A balance is credits less debits: what the network owes the account. */
export interface AccountTotals {
  accountType: AccountType;
  accountId: string;
  openingUv: number;
  debitUv: number;
  creditUv: number;
  closingUv: number;
  /** The balance today, whatever the period. */
  currentUv: number;
}

/** 1 for the rows that add up to everything before a day: whole months, then single days. */
function buildWeightSql(daySql: string, monthSql: string): string {
  return `(case grain when 'month' then first_day < ${monthSql}
    else first_day >= ${monthSql} and first_day < ${daySql} end)::int`;
}

function getMonthStart(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

/** Every account's movements in a period. */
export function readAccountTotals(
  database: Database,
  { firstDay, lastDay }: Period,
  timeZone: string,
): Promise<AccountTotals[]> {
  const nextDay = addDays(lastDay, 1);
  return queryRows<AccountTotals>(
    database,
    `select account_type, account_id,
       sum((credit_uv - debit_uv) * opening_weight)::bigint as opening_uv,
       sum(debit_uv * (closing_weight - opening_weight))::bigint as debit_uv,
       sum(credit_uv * (closing_weight - opening_weight))::bigint as credit_uv,
       sum((credit_uv - debit_uv) * closing_weight)::bigint as closing_uv,
       sum(credit_uv - debit_uv) filter (where grain = 'month')::bigint as current_uv
     from (
       select *, ${buildWeightSql(':firstDay', ':firstMonth')} as opening_weight,
         ${buildWeightSql(':nextDay', ':nextMonth')} as closing_weight
       from (${buildSummarySql(accountTotalsSummary)}) totals
       where grain = 'month'
         or grain = 'day' and first_day >= :firstMonth and first_day < :firstDay
         or grain = 'day' and first_day >= :nextMonth and first_day < :nextDay
     ) weighted group by account_type, account_id`,
    {
      firstDay,
      firstMonth: getMonthStart(firstDay),
      nextDay,
      nextMonth: getMonthStart(nextDay),
      timeZone,
    },
  );
}

/** The current balance of one station or operator, or without `id` of all accounts of a type. */
export async function readBalanceUv(
  database: Database,
  { type, id }: { type: AccountType; id?: string | null },
  timeZone: string,
): Promise<number> {
  const [row] = await queryRows<{ balanceUv: number | null }>(
    database,
    `select sum(credit_uv - debit_uv)::bigint as balance_uv
     from (${buildSummarySql(accountTotalsSummary)}) totals
     where grain = 'month' and account_type = :type and account_id = coalesce(:id, account_id)`,
    { type, id: id ?? null, timeZone },
  );
  return row?.balanceUv ?? 0;
}
