import { addSeconds, HOUR_SECONDS } from '@fuel-card/domain/time';
import { selectDueRows } from '../../platform/due-work.ts';
import type { Services } from '../../services.ts';
import type { TopUpRow } from '../../tables/top-ups.ts';
import { queryGateway } from '../../wallet/gateway-reports.ts';
import { getNextPollTime } from './poll-schedule.ts';

/** Moves each due top-up's poll time forward, so that no other process takes it. */
function claimDueTopUps({ database }: Services, now: Date): Promise<TopUpRow[]> {
  return database.transaction(async (transaction) => {
    const topUps = await selectDueRows<TopUpRow>(transaction, 'topUps', 'nextPollAt', now);
    if (topUps.length === 0) return [];
    // The last poll repeats until the gateway has answered it.
    const pollTimes = topUps.map(
      ({ createdAt }) => getNextPollTime(createdAt, now) ?? addSeconds(now, HOUR_SECONDS),
    );
    await transaction.raw(
      `update top_ups set next_poll_at = claim.poll_time
       from unnest(?::uuid[], ?::timestamptz[]) as claim(id, poll_time) where top_ups.id = claim.id`,
      [topUps.map(({ id }) => id), pollTimes],
    );
    return topUps;
  });
}

async function pollTopUp(topUp: TopUpRow, services: Services, now: Date): Promise<void> {
  try {
    await queryGateway(topUp, services);
    if (getNextPollTime(topUp.createdAt, now)) return;
    await services.database('topUps').where({ id: topUp.id }).update({ nextPollAt: null });
  } catch (error) {
    services.logger.warn({ error, reference: topUp.id }, 'top-up poll failed');
  }
}

/** Some operators send their callback once, or never. */
export async function pollDueTopUps(services: Services, now: Date): Promise<number> {
  const topUps = await claimDueTopUps(services, now);
  await Promise.all(topUps.map((topUp) => pollTopUp(topUp, services, now)));
  return topUps.length;
}
