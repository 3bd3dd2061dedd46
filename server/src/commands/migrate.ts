import { runCommand } from '../platform/command.ts';
import { readDatabaseUrl } from '../platform/config.ts';
import { migrateDatabase } from '../platform/database/migrations.ts';

await runCommand(async () => {
  const names = await migrateDatabase(readDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
