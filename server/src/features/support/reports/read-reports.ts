import type { Knex } from 'knex';
import { readItem } from '../../../http/read-page.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { GatewayEvent, TopUpRecord, TopUpReport } from '../contract.ts';

const MAX_LISTED_EVENTS = 100;
const REPORT_COLUMNS = ['report.status', 'report.createdAt', 'operatorReference', 'answer'];

export function findReport(database: Database, topUpId: string): Promise<TopUpReport | undefined> {
  return database('topUpReportStates as report')
    .where({ id: topUpId })
    .first<TopUpReport | undefined>(REPORT_COLUMNS);
}

function selectTopUps(database: Database): Knex.QueryBuilder {
  return database('topUps')
    .join('mobileMoneyOperators as operator', 'operator.id', 'topUps.operatorId')
    .join('cards', 'cards.id', 'topUps.cardId')
    .join('users', 'users.id', 'cards.userId')
    .select('topUps.id', 'topUps.cardId', 'amount')
    .select('fullName as holderName', 'operator.name as operatorName');
}

/** The rows are `QueuedReport`s. */
export function selectReports(database: Database): Knex.QueryBuilder {
  return selectTopUps(database)
    .join('topUpReportStates as report', 'report.id', 'topUps.id')
    .select(REPORT_COLUMNS);
}

export async function readTopUpRecord(database: Database, topUpId: string): Promise<TopUpRecord> {
  const topUps = selectTopUps(database).select(
    'topUps.status',
    'topUps.createdAt',
    'feeUv',
    'payerPhone',
  );
  const topUp = await readItem<Omit<TopUpRecord, 'report' | 'events'>>(database, topUps, topUpId);
  const events = await database('gatewayEvents')
    .where({ topUpId })
    .orderBy('id', 'desc')
    .limit(MAX_LISTED_EVENTS)
    .select<GatewayEvent[]>(
      'id',
      'source',
      'status',
      'amount',
      'operatorTransactionId',
      'reason',
      'effect',
      'createdAt',
    );
  return { ...topUp, report: await findReport(database, topUpId), events };
}
