import { EXCEPTION_LIFETIME_MINUTES } from '@fuel-card/domain/driver-rules';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { checkPin, type PinAttempt } from '../../../card/pin.ts';
import { wakeWaiters } from '../../../notices/notice-writes.ts';
import {
  acceptOperation,
  appendWrites,
  defineOperation,
  type Accepted,
  type Operation,
} from '../../../operations/operation.ts';
import { updateRow } from '../../../platform/database/row-writes.ts';
import { driverExceptionsTable } from '../../../tables/driver-exceptions.ts';
import type { DriverException, ExceptionStatus } from '../contract.ts';
import { createExceptionAllowedTexts, createExceptionDeniedTexts } from '../notice-texts.ts';
import { notifyDriver } from '../notify-driver.ts';
import {
  getExceptionStatus,
  lockExceptionRows,
  toDriverException,
  type ExceptionRows,
  type ExceptionWithDriver,
} from './exception.ts';

type Answer = 'allowed' | 'denied';

const ANSWERABLE_STATUSES: Record<Answer, ExceptionStatus[]> = {
  allowed: ['requested'],
  denied: ['requested', 'allowed'],
};

const TEXT_FACTORIES = { allowed: createExceptionAllowedTexts, denied: createExceptionDeniedTexts };

/** An exception that can no longer take `answer` is returned unchanged, so a repeat extends nothing. */
function applyAnswer(
  { exception, driver }: ExceptionRows,
  answer: Answer,
  now: Date,
): Accepted<DriverException> {
  if (!ANSWERABLE_STATUSES[answer].includes(getExceptionStatus(exception, now))) {
    return acceptOperation(toDriverException(exception, now));
  }
  const expiresAt = addSeconds(now, EXCEPTION_LIFETIME_MINUTES * MINUTE_SECONDS);
  const changes = { status: answer, expiresAt };
  const texts = TEXT_FACTORIES[answer](exception);
  return acceptOperation(toDriverException({ ...exception, ...changes }, now), [
    updateRow(driverExceptionsTable, exception.id, changes),
    ...(driver.status === 'active' ? notifyDriver(driver, texts, now) : []),
    wakeWaiters(exception.id),
  ]);
}

export function allowException(
  ids: ExceptionWithDriver,
  pinAttempt: PinAttempt,
): Operation<DriverException> {
  return defineOperation({
    name: 'allow-exception',
    rows: lockExceptionRows(ids),
    decide(rows, now) {
      const pinCheck = checkPin(rows.ownerCard, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      return appendWrites(applyAnswer(rows, 'allowed', now), pinCheck.writes);
    },
  });
}

export function denyException(ids: ExceptionWithDriver): Operation<DriverException> {
  return defineOperation({
    name: 'deny-exception',
    rows: lockExceptionRows(ids),
    decide: (rows, now) => applyAnswer(rows, 'denied', now),
  });
}
