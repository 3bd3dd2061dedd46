import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { insertStaffLog } from '../../../access/staff-log.ts';
import type { Services } from '../../../services.ts';

/** A page makes several requests, and repeats them after each action. They count as one view. */
const VIEW_WINDOW_SECONDS = 10 * MINUTE_SECONDS;

/** Await it before answering with a holder's data. */
export async function logHolderView(
  staffId: string,
  cardId: string,
  { database, clock }: Services,
): Promise<void> {
  const now = clock.now();
  const entry = { staffId, cardId, action: 'holder_viewed' };
  const recentEntry = await database('staffLog')
    .where(entry)
    .where('createdAt', '>', addSeconds(now, -VIEW_WINDOW_SECONDS))
    .first<{ id: string } | undefined>('id');
  if (!recentEntry) await insertStaffLog(database, entry, now);
}
