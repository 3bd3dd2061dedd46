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

async function readAllowance(
  database: Database,
  limitColumn: string,
  usageSql: string,
  bindings: { cardId: string; periodStart?: Date },
): Promise<Allowance | undefined> {
  const [allowance] = await queryRows<Allowance>(
    database,
    `select ${limitColumn} as limit_uv,
       greatest(0, ${limitColumn} - coalesce((${usageSql}), 0))::bigint as remaining_uv
     from ceilings where ${limitColumn} is not null`,
    bindings,
  );
  return allowance;
}

/** Pending top-ups count, because no ceiling can refuse them once they are collected. */
export function readBalanceAllowance(
  database: Database,
  cardId: string,
): Promise<Allowance | undefined> {
  const usageSql = `select balance_uv + (
      select coalesce(sum(amount - fee_uv), 0) from top_ups where card_id = :cardId and status = 'pending'
    ) from cards where id = :cardId`;
  return readAllowance(database, 'max_balance_uv', usageSql, { cardId });
}

export function readTopUpAllowance(
  database: Database,
  cardId: string,
  services: CeilingServices,
): Promise<Allowance | undefined> {
  const usageSql = `select sum(amount - fee_uv) from top_ups where card_id = :cardId
    and (status = 'pending' or (status = 'succeeded' and settled_at >= :periodStart))`;
  const periodStart = getPeriodStart('month', services);
  return readAllowance(database, 'max_monthly_top_up_uv', usageSql, { cardId, periodStart });
}

export function readTransferAllowance(
  database: Database,
  cardId: string,
  services: CeilingServices,
): Promise<Allowance | undefined> {
  // The month only narrows the index scan: no time zone is a whole day behind UTC.
  const usageSql = `select -sum(amount_uv) from transactions where card_id = :cardId
    and month >= to_char((:periodStart at time zone 'UTC') - interval '1 day', 'YYYY-MM')
    and type = 'transfer_out' and status = 'succeeded' and created_at >= :periodStart`;
  const periodStart = getPeriodStart('day', services);
  return readAllowance(database, 'max_daily_transfer_uv', usageSql, { cardId, periodStart });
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
