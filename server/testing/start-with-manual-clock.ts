import { auditChecks } from '../src/features.ts';
import { auditLedger } from '../src/ledger/audit.ts';
import { createHttpClient } from './http-client.ts';
import { startWithStandIns } from './start-with-stand-ins.ts';

/** A server whose clock moves only through `advanceClock`, and by `clock.tickMs` at each reading. */
export async function startWithManualClock({ databaseUrl, now, settings }) {
  let nowMs = Date.parse(now);
  const clock = {
    tickMs: 0,
    now() {
      nowMs += clock.tickMs;
      return new Date(nowMs);
    },
  };
  const server = await startWithStandIns({ databaseUrl, clock, settings });
  return {
    ...server,
    clock,
    anonymous: createHttpClient(server.url),
    audit: () => auditLedger(server.database, auditChecks),
    async advanceClock(seconds) {
      nowMs += seconds * 1000;
      await server.runDueWork(clock.now());
    },
  };
}
