import { ACCOUNT_NAMES } from '@fuel-card/domain/trial-balance';
import { getMonth, type Month } from '@fuel-card/domain/month';
import { getMonthPeriod, type Period } from '@fuel-card/domain/period';
import { sortBy, sumBy } from 'es-toolkit';
import {
  accountTotalsSummary,
  readAccountTotals,
  type AccountTotals,
} from '../../../ledger/account-totals.ts';
import { buildSummarySql } from '../../../ledger/summaries.ts';
import { queryRows, type Database } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import type { OperatorRow } from '../../../tables/operators.ts';
import type { TrialBalance, TrialBalanceRow } from '../contract.ts';

const ACCOUNT_ORDER = Object.keys(ACCOUNT_NAMES.en);

function groupAccounts(totals: AccountTotals[], operators: OperatorRow[]): TrialBalanceRow[] {
  const groups = Map.groupBy(totals, ({ accountType, accountId }) =>
    accountType === 'operator' ? accountId : accountType,
  );
  const rows = [...groups].map(([id, accounts]) => ({
    id,
    accountType: (accounts[0] as AccountTotals).accountType,
    operatorName: operators.find((operator) => operator.id === id)?.name ?? null,
    openingUv: sumBy(accounts, ({ openingUv }) => openingUv),
    debitUv: sumBy(accounts, ({ debitUv }) => debitUv),
    creditUv: sumBy(accounts, ({ creditUv }) => creditUv),
    closingUv: sumBy(accounts, ({ closingUv }) => closingUv),
  }));
  return sortBy(
    rows.filter((row) => row.openingUv !== 0 || row.debitUv !== 0 || row.creditUv !== 0),
    [({ accountType }) => ACCOUNT_ORDER.indexOf(accountType), 'operatorName'],
  );
}

async function listUnreconciledOperatorNames(
  database: Database,
  period: Period,
  timeZone: string,
): Promise<string[]> {
  const operators = await queryRows<{ name: string }>(
    database,
    `select name from mobile_money_operators where id in (
       select account_id from (${buildSummarySql(accountTotalsSummary)}) totals
       where grain = 'day' and first_day between :firstDay and :lastDay and account_type = 'operator'
         and not exists (
           select from operator_statements statement where operator_id = account_id
             and totals.first_day between statement.first_day and statement.last_day
         )
     ) order by name`,
    { ...period, timeZone },
  );
  return operators.map(({ name }) => name);
}

async function countOpenItems(
  database: Database,
  period: Period,
  timeZone: string,
): Promise<number> {
  const [row] = await queryRows<{ count: number }>(
    database,
    `select count(*) from review_items where settled_at is null and (
       (created_at at time zone :timeZone)::date <= :lastDay
       or id in (
         select review_item_id from operator_statement_lines
         join operator_statements statement on statement.id = statement_id
         where review_item_id is not null and first_day <= :lastDay and last_day >= :firstDay
       )
     )`,
    { ...period, timeZone },
  );
  return row?.count ?? 0;
}

export async function readTrialBalance(
  month: Month,
  { database, config, clock }: Services,
): Promise<TrialBalance> {
  const { timeZone } = config.network;
  const period = getMonthPeriod(month);
  const [totals, operators, unreconciledOperatorNames, openItemCount] = await Promise.all([
    readAccountTotals(database, period, timeZone),
    database<OperatorRow>('mobileMoneyOperators'),
    listUnreconciledOperatorNames(database, period, timeZone),
    countOpenItems(database, period, timeZone),
  ]);
  return {
    rows: groupAccounts(totals, operators),
    isMonthOver: month < getMonth(clock.now(), timeZone),
    unreconciledOperatorNames,
    openItemCount,
  };
}
