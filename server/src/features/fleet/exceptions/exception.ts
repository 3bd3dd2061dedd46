import { countSecondsUntil } from '@fuel-card/domain/time';
import { lockRow, readRow, type RowRequest } from '../../../operations/row-requests.ts';
import { cardsTable, type CardRow } from '../../../tables/cards.ts';
import {
  driverExceptionsTable,
  type DriverExceptionRow,
} from '../../../tables/driver-exceptions.ts';
import { driversTable, type DriverRow } from '../../../tables/drivers.ts';
import type { DriverException, ExceptionStatus } from '../contract.ts';

export interface ExceptionWithDriver {
  exception: DriverExceptionRow;
  driver: DriverRow;
}

export interface ExceptionRows extends ExceptionWithDriver {
  ownerCard: CardRow;
}

export function lockExceptionRows({ exception, driver }: ExceptionWithDriver): {
  [Name in keyof ExceptionRows]: RowRequest<ExceptionRows[Name]>;
} {
  return {
    ownerCard: lockRow(cardsTable, driver.ownerCardId),
    exception: lockRow(driverExceptionsTable, exception.id),
    driver: readRow(driversTable, driver.id),
  };
}

export function getExceptionStatus(
  { status, expiresAt }: DriverExceptionRow,
  now: Date,
): ExceptionStatus {
  return status !== 'used' && status !== 'denied' && expiresAt <= now ? 'expired' : status;
}

export function toDriverException(row: DriverExceptionRow, now: Date): DriverException {
  const { id, driverId, brokenRules, amountUv, stationName, fuelType } = row;
  return {
    id,
    driverId,
    status: getExceptionStatus(row, now),
    brokenRules,
    amountUv,
    stationName,
    fuelType,
    createdAt: row.createdAt.toISOString(),
    expiresInSeconds: countSecondsUntil(row.expiresAt, now),
  };
}
