import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { NETWORK_SEEDS } from '@fuel-card/dev/demo/network-seeds';
import { createDevConfig } from '@fuel-card/dev/dev-config';
import { applySeeds } from '@fuel-card/dev/prepare-database';
import { createStandIns } from '@fuel-card/dev/stand-ins/create-stand-ins';
import { connectDatabase } from '@fuel-card/server/platform/database/connection';
import { createHttpClient, requireSuccess } from '@fuel-card/server/testing/http-client';
import { createTestDatabase } from '@fuel-card/server/testing/test-database';
import { getOutputDirectory } from './app-builds.ts';

// The production cost would add a fifth of a second to every sign-up.
const TEST_SCRYPT_COST = 4;

const WEB_APPS = {
  '/terminal': getOutputDirectory('terminal'),
  '/back-office': getOutputDirectory('back-office'),
};
const CONSOLE_DIRECTORY = getOutputDirectory('console');

export interface ServerOptions {
  isDatabaseEmpty?: boolean;
  /** Environment variables of the server, such as `NETWORK_NAME`. */
  settings?: Record<string, string>;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

async function forkServer(config) {
  // An app may be built after the server starts, which warns about a missing directory.
  for (const directory of [...Object.values(WEB_APPS), CONSOLE_DIRECTORY]) {
    mkdirSync(directory, { recursive: true });
  }
  const options = JSON.stringify({
    config,
    webApps: WEB_APPS,
    consoleDirectory: CONSOLE_DIRECTORY,
  });
  const child = fork(new URL('server-entry.ts', import.meta.url), [options], { execArgv: [] });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([
    once(child, 'message'),
    exited.then(([code]) => Promise.reject(new Error(`The server exited with code ${code}`))),
  ]);
  async function stopProcess() {
    // Unlike a signal, this lets Node write its compile cache.
    if (child.connected) child.disconnect();
    await exited;
  }
  return { url, stopProcess };
}

/** The real server in its own process, on a new database. `server/testing/fixtures` accepts it. */
export async function startServerProcess({ isDatabaseEmpty, settings }: ServerOptions = {}) {
  const testDatabase = await createTestDatabase();
  const environment = {
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '4',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...settings,
  };
  const config = { ...createDevConfig(environment), scryptCost: TEST_SCRYPT_COST };
  if (!isDatabaseEmpty) await applySeeds(config, NETWORK_SEEDS);
  const { url, stopProcess } = await forkServer(config);
  const database = connectDatabase(testDatabase.url, { poolSize: 2 });
  const anonymous = createHttpClient(url);
  let clockOffsetMs = 0;

  return {
    // These read and write the same tables as the stand-ins of the server process.
    ...createStandIns(database, () => url),
    url,
    config,
    database,
    databaseUrl: testDatabase.url,
    anonymous,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    async advanceClock(advanceSeconds: number) {
      await requireSuccess(anonymous.post('/dev/clock', { advanceSeconds }));
      clockOffsetMs += advanceSeconds * 1000;
    },
    async setCollectBehavior(collectBehavior: 'accept' | 'refuse' | 'hang') {
      await requireSuccess(anonymous.put('/dev/mobile-money', { collectBehavior }));
    },
    async stop() {
      await stopProcess();
      await database.destroy();
      await testDatabase.drop();
    },
  };
}
