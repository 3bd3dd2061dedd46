import { DateTime } from 'luxon';
import type { DebitRefusal } from '../card/debit.ts';
import { queryRows, type Database } from '../platform/database/connection.ts';
import type { Services } from '../services.ts';

/** A ceiling that is set, and how much of it a card has left. */
export interface Allowance {
  limitUv: number;
  remainingUv: number;
}

export type CeilingServices = Pick<Services, 'clock' | 'config'>;

/** In the network's time zone, which a holder cannot change to start a period early. */
function getPeriodStart(period: 'day' | 'month', { clock, config }: CeilingServices): Date {
  return DateTime.fromJSDate(clock.now(), { zone: config.network.timeZone })
    .startOf(period)
    .toJSDate();
}

/** Selects no row, and skips `usageSql`, while the ceiling is not set. */
function buildAllowanceSql(limitColumn: string, usageSql: string): string {
  return `select ${limitColumn} as "limitUv",
      greatest(0, ${limitColumn} - coalesce((${usageSql}), 0))::bigint as "remainingUv"
    from ceilings where ${limitColumn} is not null`;
}

/** Pending top-ups count, because no ceiling can refuse them once they are collected. */
const BALANCE_ALLOWANCE_SQL = buildAllowanceSql(
  'max_balance_uv',
  `select balance_uv + (
     select coalesce(sum(amount - fee_uv), 0) from top_ups where card_id = :cardId and status = 'pending'
   ) from cards where id = :cardId`,
);

const MONTHLY_TOP_UP_ALLOWANCE_SQL = buildAllowanceSql(
  'max_monthly_top_up_uv',
  `select sum(amount - fee_uv) from top_ups where card_id = :cardId
     and (status = 'pending' or (status = 'succeeded' and settled_at >= :periodStart))`,
);

export async function readBalanceAllowance(
  database: Database,
  cardId: string,
): Promise<Allowance | undefined> {
  const [allowance] = await queryRows<Allowance>(database, BALANCE_ALLOWANCE_SQL, { cardId });
  return allowance;
}

/** Reads both ceilings of a top-up in one statement, since the card is locked meanwhile. */
export async function readTopUpAllowances(
  database: Database,
  cardId: string,
  services: CeilingServices,
): Promise<{ balance?: Allowance; monthly?: Allowance }> {
  const [row] = await queryRows<Record<'balance' | 'monthly', Allowance | null>>(
    database,
    `select (select to_json(allowance) from (${BALANCE_ALLOWANCE_SQL}) allowance) as balance,
       (select to_json(allowance) from (${MONTHLY_TOP_UP_ALLOWANCE_SQL}) allowance) as monthly`,
    { cardId, periodStart: getPeriodStart('month', services) },
  );
  return { balance: row?.balance ?? undefined, monthly: row?.monthly ?? undefined };
}

export async function readTransferAllowance(
  database: Database,
  cardId: string,
  services: CeilingServices,
): Promise<Allowance | undefined> {
  // The month only narrows the index scan: no time zone is a whole day behind UTC.
  const usageSql = `select -sum(amount_uv) from transactions where card_id = :cardId
    and month >= to_char((:periodStart at time zone 'UTC') - interval '1 day', 'YYYY-MM')
    and type = 'transfer_out' and status = 'succeeded' and created_at >= :periodStart`;
  const periodStart = getPeriodStart('day', services);
  const sql = buildAllowanceSql('max_daily_transfer_uv', usageSql);
  const [allowance] = await queryRows<Allowance>(database, sql, { cardId, periodStart });
  return allowance;
}

/** Reaching a ceiling exactly is allowed. */
export function findCeilingRefusal(
  allowance: Allowance | undefined,
  amountUv: number,
  reason: string,
): DebitRefusal | undefined {
  if (!allowance || amountUv <= allowance.remainingUv) return undefined;
  return { code: 'limit_reached', reason, figures: { ...allowance } };
}
