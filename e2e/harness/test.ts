import { basename } from 'node:path';
import { findHeadlessChromium } from '@fuel-card/dev/prerequisites/chromium';
import { test as baseTest } from '@playwright/test';
import { buildApp } from './app-builds.ts';
import { CHROMIUM_ARGUMENTS, NO_OPTIMIZER_ARGUMENT } from './chromium-arguments.ts';
import { startServerProcess, type ServerOptions, type ServerProcess } from './server-process.ts';
import { serveSinglePageApp } from './static-server.ts';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** Starts a server and a database that only this test uses. */
  startIsolatedServer: (options?: ServerOptions) => Promise<ServerProcess>;
}

/** An app is built only when a test names its URL. */
interface WorkerFixtures {
  /** An option: `server` gets a migrated database without the demo network. */
  isDatabaseEmpty: boolean;
  /** The worker's tests share it, and its clock, one after the other. */
  server: ServerProcess;
  phoneUrl: string;
  terminalUrl: string;
  backOfficeUrl: string;
  consoleUrl: string;
}

const WORKER_FIXTURE_OPTIONS = { scope: 'worker', timeout: 600_000 } as const;

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  launchOptions: [
    async ({ launchOptions }, use, { project }) => {
      const isBenchmark = basename(project.testDir) === 'bench';
      await use({
        executablePath: findHeadlessChromium(process.env),
        args: isBenchmark ? CHROMIUM_ARGUMENTS : [...CHROMIUM_ARGUMENTS, NO_OPTIMIZER_ARGUMENT],
        ...launchOptions,
      });
    },
    { scope: 'worker' },
  ],
  isDatabaseEmpty: [false, { scope: 'worker', option: true }],
  server: [
    async ({ isDatabaseEmpty }, use) => {
      const server = await startServerProcess({ isDatabaseEmpty });
      await use(server);
      await server.stop();
    },
    WORKER_FIXTURE_OPTIONS,
  ],
  async startIsolatedServer({ isDatabaseEmpty }, use) {
    const servers: ServerProcess[] = [];
    await use(async (options) => {
      const server = await startServerProcess({ isDatabaseEmpty, ...options });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
  phoneUrl: [
    async ({ server }, use) => {
      const staticServer = await serveSinglePageApp(await buildApp('phone'), server.config.host);
      await use(staticServer.url);
      await staticServer.stop();
    },
    WORKER_FIXTURE_OPTIONS,
  ],
  terminalUrl: [
    async ({ server }, use) => {
      await buildApp('terminal');
      await use(`${server.url}/terminal/`);
    },
    WORKER_FIXTURE_OPTIONS,
  ],
  consoleUrl: [
    async ({ phoneUrl, terminalUrl }, use) => {
      await buildApp('console');
      await use(new URL(`/dev/console/?phonePort=${new URL(phoneUrl).port}`, terminalUrl).href);
    },
    WORKER_FIXTURE_OPTIONS,
  ],
  backOfficeUrl: [
    async ({ server }, use) => {
      await buildApp('back-office');
      await use(`${server.url}/back-office/`);
    },
    WORKER_FIXTURE_OPTIONS,
  ],
});
