import { runCommand } from '@fuel-card/server/platform/command';
import { ConfigError, type Config } from '@fuel-card/server/platform/config';
import Joi from 'joi';
import { getDatabaseUrl } from './database-url.ts';
import { ALL_SEEDS } from './demo/seeds.ts';
import { createDevConfig } from './dev-config.ts';
import { startApiProcess } from './launcher/api-process.ts';
import { startFrontServer } from './launcher/front-server.ts';
import { startPhoneBundler, waitForPhoneBundle } from './launcher/phone-bundler.ts';
import { waitForResponse } from './launcher/wait-for-response.ts';
import { getLocalUrl, LOOPBACK_ADDRESS } from './local-url.ts';
import { prepareDatabase } from './prepare-database.ts';
import { requireFreePort } from './prerequisites/port.ts';
import { createDatabaseIfMissing } from './prerequisites/postgres.ts';
import { onStopSignal } from './stop-signals.ts';

function reportProgress(step: string): void {
  console.log(`[${process.uptime().toFixed().padStart(3)} s] ${step}`);
}

function readPhonePort({ port }: Config): number {
  const schema = Joi.number()
    .port()
    .empty('')
    .default(port === 0 ? 0 : port + 1);
  const result = schema.validate(process.env.PHONE_PORT);
  if (result.error) throw new ConfigError(['PHONE_PORT must be a valid port']);
  return result.value;
}

async function startEverything(cleanup: AsyncDisposableStack): Promise<void> {
  const config = createDevConfig({ ...process.env, DATABASE_URL: getDatabaseUrl() });
  const port = await requireFreePort(config);
  const phoneAddress = { host: LOOPBACK_ADDRESS, port: readPhonePort(config) };
  const phonePort = await requireFreePort(phoneAddress, 'PHONE_PORT');
  await createDatabaseIfMissing(config.databaseUrl);

  reportProgress('Bundling the phone app, which takes about a minute the first time');
  cleanup.use(startPhoneBundler(phonePort));

  async function startServers(): Promise<void> {
    reportProgress('Migrating the database');
    await prepareDatabase(config, ALL_SEEDS, reportProgress);
    const apiPort = await requireFreePort({ host: LOOPBACK_ADDRESS, port: 0 });
    const apiUrl = getLocalUrl(LOOPBACK_ADDRESS, apiPort);
    const publicUrl = getLocalUrl(config.host, port);
    cleanup.use(startApiProcess({ port: apiPort, publicUrl }));
    const stadiaApiKey = process.env.EXPO_PUBLIC_STADIA_API_KEY;
    cleanup.use(
      await startFrontServer({ host: config.host, port, apiUrl, phonePort, stadiaApiKey }),
    );
    await waitForResponse(`${apiUrl}/health`);
    reportProgress('The server, the terminal and the back office are running');
  }

  await Promise.all([startServers(), waitForPhoneBundle(phonePort)]);
  reportProgress('The phone app is ready');
  console.log(`\n  Open ${getLocalUrl(config.host, port)}\n  Ctrl-C stops everything.\n`);
}

await runCommand(async () => {
  const cleanup = new AsyncDisposableStack();
  onStopSignal(async () => {
    await cleanup.disposeAsync();
    // Startup may still be in progress.
    process.exit();
  });
  try {
    await startEverything(cleanup);
  } catch (error) {
    // A stop signal makes the startup steps in progress fail.
    if (cleanup.disposed) return;
    await cleanup.disposeAsync();
    throw error;
  }
});
