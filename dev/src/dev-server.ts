import { runCommand } from '@fuel-card/server/platform/command';
import { getDatabaseUrl } from './database-url.ts';
import { ALL_SEEDS } from './demo/seeds.ts';
import { createDevConfig } from './dev-config.ts';
import { prepareDatabase } from './prepare-database.ts';
import { requireFreePort } from './prerequisites/port.ts';
import { createDatabaseIfMissing } from './prerequisites/postgres.ts';
import { startDevServer } from './start-dev-server.ts';
import { onStopSignal } from './stop-signals.ts';

await runCommand(async () => {
  const config = createDevConfig({ ...process.env, DATABASE_URL: getDatabaseUrl() });
  await requireFreePort(config);
  await createDatabaseIfMissing(config.databaseUrl);
  await prepareDatabase(config, ALL_SEEDS, console.log);
  const server = await startDevServer({ config, writeSmsLog: console.log });
  onStopSignal(server.stop);
  console.log(`The API is ready at ${server.url}`);
});
