import { randomUUID } from 'node:crypto';
import { createApiClient } from '@fuel-card/client/api-client';
import { retryUntilAnswered } from '@fuel-card/client/retry';
import type { HolderApi } from '@fuel-card/server/contract';
import { range } from 'es-toolkit';
import { getLoopbackUrl } from './network/loopback.ts';
import type { Profile } from './profiles.ts';
import type { Rig } from './rig.ts';
import { SERVER_COUNT } from './servers/server-pool.ts';

const PROBE_DELAY_MS = 5;

export interface Fault {
  kind: 'server-kill' | 'database-crash' | 'failover';
  waitUntilReady: () => Promise<unknown>;
  /** Resolves once the server, or the database, accepts connections again. */
  inject: () => Promise<void>;
}

/** The profile's faults in a random order. The servers are killed in turn. */
export function planFaults({ servers, cluster, random }: Rig, profile: Profile): Fault[] {
  const kinds = random.shuffleItems([
    ...range(profile.serverKillCount).map(() => 'server-kill' as const),
    ...range(profile.databaseCrashCount).map(() => 'database-crash' as const),
    ...range(profile.failoverCount).map(() => 'failover' as const),
  ]);
  return kinds.map((kind, faultIndex) => {
    if (kind === 'server-kill') {
      const serverIndex = faultIndex % SERVER_COUNT;
      return {
        kind,
        waitUntilReady: () => servers.waitForSpare(serverIndex),
        inject: () => servers.killServer(serverIndex),
      };
    }
    const inject = kind === 'failover' ? cluster.failOver : cluster.crashPrimary;
    return { kind, waitUntilReady: cluster.waitForStandby, inject };
  });
}

/** The milliseconds until every server has committed a write, on a network without faults. */
export async function measureRecoveryMs({ servers, population, signal }: Rig): Promise<number> {
  const startMs = performance.now();
  const getToken = (): string | undefined => population.coldHolders[0]?.token;
  await Promise.all(
    servers.getPorts().map((port) => {
      const api = createApiClient<HolderApi>({ baseUrl: getLoopbackUrl(port), getToken });
      return retryUntilAnswered(
        () => api.request('POST /operations/:key/resolve', { params: { key: randomUUID() } }),
        { initialDelayMs: PROBE_DELAY_MS, signal },
      );
    }),
  );
  return Math.round(performance.now() - startMs);
}
