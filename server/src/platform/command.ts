import { ConfigError, readDatabaseUrl } from './config.ts';
import { connectDatabase, type Database } from './database/connection.ts';

/** Runs an entry point. A `ConfigError` is printed without a stack, and exits with status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs an entry point on the database at `DATABASE_URL`, with no statement timeout. */
export function runDatabaseCommand(main: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = connectDatabase(readDatabaseUrl(process.env), { poolSize: 2 });
    try {
      await main(database);
    } finally {
      await database.destroy();
    }
  });
}
