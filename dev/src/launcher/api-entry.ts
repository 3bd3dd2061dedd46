import { runCommand } from '@fuel-card/server/platform/command';
import { migrateDatabase } from '@fuel-card/server/platform/database/migrations';
import { getDatabaseUrl } from '../database-url.ts';
import { createDevConfig } from '../dev-config.ts';
import { startDevServer } from '../start-dev-server.ts';
import { onStopSignal } from '../stop-signals.ts';

await runCommand(async () => {
  const config = createDevConfig({ ...process.env, DATABASE_URL: getDatabaseUrl() });
  // The edit that caused this restart may have come with a migration.
  await migrateDatabase(config.databaseUrl);
  const publicUrl = process.argv[2];
  const server = await startDevServer({ config, publicUrl, writeSmsLog: console.log });
  onStopSignal(async () => {
    await server.stop();
    // The IPC channel of `node --watch` would keep the process alive.
    process.exit();
  });
});
