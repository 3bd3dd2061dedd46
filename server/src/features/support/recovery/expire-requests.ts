import { DAY_SECONDS } from '@fuel-card/domain/time';
import { matchDueRows, selectDueRows } from '../../../platform/due-work.ts';
import type { Services } from '../../../services.ts';

/** Counted from the request, and again from the end of its wait. */
export const REQUEST_LIFETIME_SECONDS = 14 * DAY_SECONDS;

export function expireRecoveryRequests({ database }: Services, now: Date): Promise<number> {
  const dueRows = selectDueRows(database, 'recoveryRequests', 'expiresAt', now).whereNull(
    'closedAt',
  );
  return database('recoveryRequests')
    .where(matchDueRows(dueRows))
    .update({ status: 'expired', closedAt: now });
}
