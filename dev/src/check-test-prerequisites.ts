import { runCommand } from '@fuel-card/server/platform/command';
import { getDatabaseUrl } from './database-url.ts';
import { findChromium } from './prerequisites/chromium.ts';
import { requireCreateDatabasePrivilege } from './prerequisites/postgres.ts';

await runCommand(async () => {
  await requireCreateDatabasePrivilege(getDatabaseUrl());
  findChromium(process.env);
});
