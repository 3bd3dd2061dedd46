import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createAdaptorServer } from '@hono/node-server';
import type { Hono } from 'hono';
import { createApp } from './app.ts';
import { auditChecks, features } from './features.ts';
import type { WebApps } from './http/web-apps.ts';
import { registerDatabaseGauges } from './monitoring/database-gauges.ts';
import { startNightlyAudit } from './monitoring/nightly-audit.ts';
import { startPushDelivery } from './notices/push-delivery.ts';
import { relayPushOutbox } from './notices/push-queue.ts';
import { startWakeListener } from './notices/wake-channel.ts';
import { createRunner, RUNNER_CONNECTION_COUNT } from './operations/runner.ts';
import { ConfigError, type Config } from './platform/config.ts';
import { createBatchPool } from './platform/database/batch-pool.ts';
import { connectDatabase } from './platform/database/connection.ts';
import { listPendingMigrations } from './platform/database/migrations.ts';
import { createRowLoader } from './platform/database/row-loader.ts';
import { startDueWork } from './platform/due-work.ts';
import { startJobs } from './platform/jobs.ts';
import { createLogger, type Logger } from './platform/logger.ts';
import { createMetrics, serveMetrics } from './platform/metrics.ts';
import { createRateLimits } from './platform/rate-limits.ts';
import { createSessionTokens } from './platform/session-tokens.ts';
import type { Clock } from './ports/clock.ts';
import type { Providers } from './ports/load-providers.ts';
import { guardGateway, guardSmsSender } from './ports/provider-guards.ts';
import type { PushSender } from './ports/push-sender.ts';
import type { Services } from './services.ts';

const LOADER_CONNECTION_COUNT = 2;
const STATEMENT_TIMEOUT_MS = 30_000;
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

export interface ServerCore {
  services: Services;
  runDueWork: (now: Date) => Promise<void>;
}

export interface ServerOptions extends Providers {
  config: Config;
  push: PushSender;
  clock: Clock;
  logger?: Logger;
  webApps?: WebApps;
  /** Returns an app whose middleware and routes come before the server's own, on the same port. */
  createBaseApp?: (core: ServerCore) => Hono;
}

export interface RunningServer extends ServerCore {
  port: number;
  /** Stops accepting requests, finishes those under way, and closes every connection. */
  stop: () => Promise<void>;
}

async function startServices(
  options: ServerOptions,
  cleanup: AsyncDisposableStack,
): Promise<Services> {
  const { config, clock, logger = createLogger(config.logLevel) } = options;
  const poolOptions = { logger, statementTimeoutMs: STATEMENT_TIMEOUT_MS };
  const database = connectDatabase(config.databaseUrl, {
    ...poolOptions,
    poolSize: config.databasePoolSize,
  });
  cleanup.defer(() => database.destroy());
  // Payments have their own pool, which no report or list can exhaust.
  const batchPool = createBatchPool(config.databaseUrl, {
    ...poolOptions,
    poolSize: RUNNER_CONNECTION_COUNT + LOADER_CONNECTION_COUNT,
  });
  cleanup.defer(() => batchPool.end());
  if ((await listPendingMigrations(database)).length > 0) {
    throw new ConfigError([
      'The database at DATABASE_URL has pending migrations: run npm run migrate',
    ]);
  }
  const jobs = await startJobs(config.databaseUrl, logger);
  cleanup.defer(() => jobs.stop({ timeout: DRAIN_TIMEOUT_MS }));
  const wakeListener = await startWakeListener(config.databaseUrl, logger);
  cleanup.defer(wakeListener.stop);

  const metrics = createMetrics();
  return {
    config,
    logger,
    metrics,
    clock,
    database,
    jobs,
    wakeListener,
    loader: createRowLoader(batchPool),
    runner: createRunner({ pool: batchPool, clock, metrics }),
    sessionTokens: createSessionTokens(config.sessionSecret),
    rateLimits: createRateLimits(config),
    sms: guardSmsSender(options.sms, logger),
    mobileMoney: guardGateway(options.mobileMoney, logger),
  };
}

async function startMonitoring(services: Services, cleanup: AsyncDisposableStack): Promise<void> {
  const { metricsHost, metricsPort } = services.config;
  registerDatabaseGauges(services);
  await startNightlyAudit(auditChecks, services);
  if (metricsPort) cleanup.use(await serveMetrics(services.metrics, metricsHost, metricsPort));
}

async function drainHttpServer(server: Server, { wakeListener }: Services): Promise<void> {
  const closed = once(server.close(), 'close');
  // close() leaves open a keep-alive connection that becomes idle later.
  const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  // This answers the long polls at once.
  await wakeListener.stop();
  await closed;
  clearInterval(sweepTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const cleanup = new AsyncDisposableStack();
  try {
    const services = await startServices(options, cleanup);
    await startPushDelivery({ ...services, push: options.push });
    await startMonitoring(services, cleanup);
    const dueTasks = features.flatMap((feature) => feature.dueTasks ?? []);
    const dueWork = startDueWork([...dueTasks, relayPushOutbox], services);
    cleanup.defer(dueWork.stop);

    const core = { services, runDueWork: dueWork.runDueWork };
    const app = createApp(services, options.webApps ?? {}, options.createBaseApp?.(core));
    const server = createAdaptorServer({ fetch: app.fetch }) as Server;
    await once(server.listen(options.config.port, options.config.host), 'listening');
    cleanup.defer(() => drainHttpServer(server, services));

    const { port } = server.address() as AddressInfo;
    return { ...core, port, stop: () => cleanup.disposeAsync() };
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
}
