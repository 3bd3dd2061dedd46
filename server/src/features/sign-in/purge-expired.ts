import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import { matchDueRows, selectDueRows } from '../../platform/due-work.ts';
import type { Services } from '../../services.ts';

export function purgeExpiredSessions({ database }: Services, now: Date): Promise<number> {
  const dueRows = selectDueRows(database, 'sessions', 'expiresAt', now);
  return database('sessions').where(matchDueRows(dueRows)).delete();
}

/** A row also counts its number's sends, so it is kept for a day after its code expires. */
export function purgeExpiredSmsCodes({ database }: Services, now: Date): Promise<number> {
  const dueRows = selectDueRows(database, 'smsCodes', 'expiresAt', addSeconds(now, -DAY_SECONDS));
  return database('smsCodes').where(matchDueRows(dueRows, 'phone')).delete();
}
