import { randomUUIDv7 } from 'node:crypto';
import {
  calculateAllowanceUv,
  listBrokenRules,
  type DriverRuleName,
  type ProposedSale,
} from '@fuel-card/domain/driver-rules';
import { getWeekMinute } from '@fuel-card/domain/opening-status';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { acceptOperation, refuseOperation, type Decision } from '../../operations/operation.ts';
import { insertRow, writeWithQuery } from '../../platform/database/row-writes.ts';
import { driverExceptionsTable, type DriverExceptionRow } from '../../tables/driver-exceptions.ts';
import type { SaleRows } from '../sale.ts';
import type { DriverSale } from './driver-sale.ts';

/** The driver has this long to ask for an exception, and the owner as long again to answer. */
export const EXCEPTION_TIMEOUT_SECONDS = 30 * MINUTE_SECONDS;

/** An exception lifts the station and fuel rules only for the station and fuel that the owner saw. */
function coversSale(
  exception: DriverExceptionRow,
  sale: ProposedSale,
  brokenRules: DriverRuleName[],
): boolean {
  return (
    sale.amountUv <= exception.amountUv &&
    (!brokenRules.includes('station') || sale.stationId === exception.stationId) &&
    (!brokenRules.includes('fuel_type') || sale.fuelType === exception.fuelType)
  );
}

/** Accepts a sale within the rules, or uses up an exception. A refusal offers a new exception. */
export function checkDriverRules(
  { request, payingCard }: SaleRows,
  { driver, usedUv, allowedExceptions }: DriverSale,
  amountUv: number,
  now: Date,
): Decision<undefined> {
  // The request's instant, not `now`: a sale must be checked in the same periods that count it.
  const weekMinute = getWeekMinute(request.createdAt, payingCard.timeZone);
  const sale: ProposedSale = { ...request, amountUv, weekMinute };
  const brokenRules = listBrokenRules(driver.rules, usedUv, sale);
  if (brokenRules.length === 0) return acceptOperation(undefined);

  const exception = allowedExceptions.find(
    (allowed) => allowed.expiresAt > now && coversSale(allowed, sale, brokenRules),
  );
  if (exception) {
    return acceptOperation(undefined, [
      writeWithQuery((database) =>
        database<DriverExceptionRow>('driverExceptions')
          .where({ id: exception.id })
          .update({ status: 'used', usedByRequestId: request.id }),
      ),
    ]);
  }

  const offer: DriverExceptionRow = {
    id: randomUUIDv7(),
    driverId: driver.id,
    status: 'offered',
    brokenRules,
    amountUv,
    stationId: request.stationId,
    stationName: request.stationName,
    fuelType: request.fuelType,
    usedByRequestId: null,
    createdAt: now,
    expiresAt: addSeconds(now, EXCEPTION_TIMEOUT_SECONDS),
  };
  const allowanceUv = calculateAllowanceUv(driver.rules, usedUv);
  const figures = { exceptionId: offer.id, ...(allowanceUv !== undefined && { allowanceUv }) };
  return refuseOperation({ code: 'limit_reached', reason: brokenRules[0], figures }, [
    insertRow(driverExceptionsTable, offer),
  ]);
}
