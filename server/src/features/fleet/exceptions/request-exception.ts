import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import { sendNotice } from '../../../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { readWithQuery } from '../../../operations/row-requests.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { updateRow, writeWithQuery } from '../../../platform/database/row-writes.ts';
import { countQuotaDelaySeconds } from '../../../platform/quota-delay.ts';
import {
  driverExceptionsTable,
  type DriverExceptionRow,
} from '../../../tables/driver-exceptions.ts';
import { EXCEPTION_TIMEOUT_SECONDS } from '../../../wallet/fleet/check-driver-rules.ts';
import { findDriverRefusal } from '../../../wallet/fleet/driver-sale.ts';
import type { DriverException } from '../contract.ts';
import { createExceptionRequestedTexts } from '../notice-texts.ts';
import {
  getExceptionStatus,
  lockExceptionRows,
  toDriverException,
  type ExceptionWithDriver,
} from './exception.ts';

const MAX_REQUESTS_PER_DAY = 10;

/** Newest first. */
async function listLatestRequests(
  database: Database,
  driverId: string,
): Promise<DriverExceptionRow[]> {
  return database<DriverExceptionRow>('driverExceptions')
    .where({ driverId })
    .whereNot({ status: 'offered' })
    .orderBy('createdAt', 'desc')
    .limit(MAX_REQUESTS_PER_DAY);
}

/** Asks the owner. In any status but `offered`, returns the exception unchanged. */
export function requestException(ids: ExceptionWithDriver): Operation<DriverException> {
  return defineOperation({
    name: 'request-exception',
    rows: {
      ...lockExceptionRows(ids),
      latestRequests: readWithQuery((database) => listLatestRequests(database, ids.driver.id)),
    },
    decide({ ownerCard, exception, driver, latestRequests }, now) {
      const driverRefusal = findDriverRefusal(driver, ownerCard);
      if (driverRefusal) return refuseOperation(driverRefusal);
      if (getExceptionStatus(exception, now) !== 'offered') {
        return acceptOperation(toDriverException(exception, now));
      }
      const oldestCounted = latestRequests[MAX_REQUESTS_PER_DAY - 1];
      const retryAfterSeconds = countQuotaDelaySeconds(oldestCounted?.createdAt, DAY_SECONDS, now);
      if (retryAfterSeconds) {
        return refuseOperation({ code: 'rate_limited', reason: 'exceptions', retryAfterSeconds });
      }

      const expiresAt = addSeconds(now, EXCEPTION_TIMEOUT_SECONDS);
      const changes = { status: 'requested' as const, expiresAt };
      // A driver has one open exception, so that asking twice for one sale cannot yield two.
      const expireEarlierExceptions = writeWithQuery((database) =>
        database<DriverExceptionRow>('driverExceptions')
          .where({ driverId: driver.id })
          .whereNot({ id: exception.id })
          .where('expiresAt', '>', now)
          .update({ expiresAt: now }),
      );
      const texts = createExceptionRequestedTexts(driver.name, exception);
      return acceptOperation(toDriverException({ ...exception, ...changes }, now), [
        updateRow(driverExceptionsTable, exception.id, changes),
        expireEarlierExceptions,
        sendNotice({ cardId: ownerCard.id, texts, link: `/fleet/exceptions/${exception.id}` }, now),
      ]);
    },
  });
}
