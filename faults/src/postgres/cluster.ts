import { rm } from 'node:fs/promises';
import type { Scope } from '../scope.ts';
import { waitUntil } from '../wait-until.ts';
import { startPrimary, startStandby, type PostgresInstance } from './instance.ts';

/** A primary and its synchronous standby. */
export interface Cluster {
  getPrimaryPort: () => number;
  /** Resolves once a synchronous standby holds every acknowledged commit. */
  waitForStandby: () => Promise<unknown>;
  /** Resolves once the primary accepts connections again. */
  crashPrimary: () => Promise<void>;
  /** Resolves once the standby is promoted. Its own standby is then built in the background. */
  failOver: () => Promise<void>;
}

async function setSynchronousStandbys(instance: PostgresInstance, names: '*' | ''): Promise<void> {
  await instance.runSql(`alter system set synchronous_standby_names = '${names}'`);
  await instance.runSql('select pg_reload_conf()');
}

async function attachStandby(scope: Scope, primary: PostgresInstance): Promise<PostgresInstance> {
  async function waitForReplication(condition: string): Promise<void> {
    const sql = `select from pg_stat_replication where ${condition}`;
    await waitUntil(async () => (await primary.runSql(sql)) > 0, scope.signal);
  }

  const standby = await startStandby(scope, primary);
  await waitForReplication(`state = 'streaming'`);
  await setSynchronousStandbys(primary, '*');
  await waitForReplication(`sync_state = 'sync'`);
  // WAL is ordered, so one synchronous commit confirms the asynchronous ones before it.
  await primary.runSql(`select pg_logical_emit_message(true, 'barrier', '')`);
  return standby;
}

export async function startCluster(scope: Scope): Promise<Cluster> {
  let primary = await startPrimary(scope);
  let standbyReady = Promise.resolve(await attachStandby(scope, primary));

  return {
    getPrimaryPort: () => primary.port,
    waitForStandby: () => standbyReady,
    async crashPrimary() {
      await primary.stopImmediately();
      await primary.start();
    },
    async failOver() {
      const standby = await standbyReady;
      const lostPrimary = primary;
      await lostPrimary.stopImmediately();
      // With no standby of its own yet, the new primary would block every commit.
      await setSynchronousStandbys(standby, '');
      await standby.runSql('select pg_promote()');
      primary = standby;
      standbyReady = rm(lostPrimary.dataDirectory, { recursive: true }).then(() =>
        attachStandby(scope, standby),
      );
      standbyReady.catch(scope.abort);
    },
  };
}
