import { createDevConfig } from '@fuel-card/dev/dev-config';
import { connectDatabase, type Database } from '@fuel-card/server/platform/database/connection';
import { migrateDatabase } from '@fuel-card/server/platform/database/migrations';
import { createLogger } from '@fuel-card/server/platform/logger';
import { systemClock } from '@fuel-card/server/ports/clock';
import { noop } from 'es-toolkit';
import { startGateway, type Gateway } from './gateway/gateway.ts';
import { createLossyNetwork, type LossyNetwork } from './network/lossy-network.ts';
import { startCluster, type Cluster } from './postgres/cluster.ts';
import { startDatabaseProxy, type DatabaseProxy } from './postgres/proxy.ts';
import { createRandom, type Random } from './random.ts';
import type { Scope } from './scope.ts';
import type { Mutation } from './servers/mutations.ts';
import { startServerPool, type ServerPool } from './servers/server-pool.ts';
import { createJournal, type Journal } from './workload/journal.ts';
import { createPopulation, type Population } from './workload/population.ts';

/** Each correction hashes a supervisor's PIN. At the production cost, that would dominate the CPU. */
const SCRYPT_COST = 4;

/** The system under test, and everything around it. */
export interface Rig {
  signal: AbortSignal;
  random: Random;
  cluster: Cluster;
  proxy: DatabaseProxy;
  /** The checks' own connections to the primary. */
  database: Database;
  servers: ServerPool;
  network: LossyNetwork;
  gateway: Gateway;
  population: Population;
  journal: Journal;
}

export async function startRig(scope: Scope, seed: number, mutation?: Mutation): Promise<Rig> {
  const { signal, cleanup } = scope;
  const random = createRandom(seed);
  const journal = createJournal();

  const cluster = await startCluster(scope);
  const proxy = await startDatabaseProxy(scope, cluster.getPrimaryPort);
  const { url: checksUrl } = await startDatabaseProxy(scope, cluster.getPrimaryPort);
  await migrateDatabase(checksUrl);
  const database = connectDatabase(checksUrl, { poolSize: 4, logger: createLogger('silent') });
  cleanup.defer(() => database.destroy());

  const network = createLossyNetwork(scope, () => servers.getPorts(), random.createChild());
  function sendCallback(callback: RequestInit): void {
    network.fetch('/webhooks/mobile-money', callback).catch(noop);
  }
  const gateway = await startGateway(scope, sendCallback, random.createChild());
  const servers = await startServerPool(scope, {
    databaseUrl: proxy.url,
    gatewayUrl: gateway.url,
    mutation,
  });

  const config = { ...createDevConfig({ DATABASE_URL: checksUrl }), scryptCost: SCRYPT_COST };
  const population = await createPopulation(
    { database, config, clock: systemClock },
    {
      fetch: network.fetch,
      journal,
      signal,
      hasInternalErrors: () => network.internalErrors.length > 0,
    },
  );
  return {
    signal,
    random,
    cluster,
    proxy,
    database,
    servers,
    network,
    gateway,
    population,
    journal,
  };
}
