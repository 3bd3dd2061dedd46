import { publishWakeTopics, type WakeListener } from '@fuel-card/server/notices/wake-channel';
import { queryRows, type Database } from '@fuel-card/server/platform/database/connection';
import type { Logger } from '@fuel-card/server/platform/logger';
import type { Clock } from '@fuel-card/server/ports/clock';

const WAKE_TOPIC = 'dev-clock';

/** System time plus an offset. The offset is in the database, so it is shared and persistent. */
export interface DevClock extends Clock {
  advance: (seconds: number) => Promise<void>;
  /** Reloads the offset whenever another process advances the clock. */
  subscribeToAdvances: (wakeListener: WakeListener, logger: Logger) => void;
  /** Resolves when the reload in progress, if any, has ended. */
  waitForReload: () => Promise<void>;
}

export async function loadDevClock(database: Database): Promise<DevClock> {
  let offsetMs = 0;
  let pendingReload = Promise.resolve();

  async function reloadOffset(): Promise<void> {
    const [row] = await queryRows<{ offsetMs: number | null }>(
      database,
      'select sum(duration_ms)::bigint as offset_ms from stand_ins.clock_advances',
    );
    // Concurrent reloads may finish out of order.
    offsetMs = Math.max(offsetMs, row?.offsetMs ?? 0);
  }

  await reloadOffset();
  return {
    now: () => new Date(Date.now() + offsetMs),
    async advance(seconds) {
      await database('standIns.clockAdvances').insert({ durationMs: Math.round(seconds * 1000) });
      await publishWakeTopics(database, [WAKE_TOPIC]);
      await reloadOffset();
    },
    subscribeToAdvances(wakeListener, logger) {
      function startReload(): void {
        if (wakeListener.isStopped()) return;
        pendingReload = reloadOffset().catch((error: unknown) => {
          logger.warn({ error }, 'dev clock offset not reloaded');
        });
      }
      wakeListener.subscribe(WAKE_TOPIC, startReload);
      // Another process may have advanced the clock while this one was starting.
      startReload();
    },
    waitForReload: () => pendingReload,
  };
}
