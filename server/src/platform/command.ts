import { ConfigError, readDatabaseUrl } from './config.ts';
import { connectDatabase, type Database } from './database/connection.ts';
import { isDatabaseUnavailable, isLoginFailure } from './database/errors.ts';

/** Undefined for an error that the operator cannot fix, whose stack is then needed. */
function describeSetupError(error: unknown): string | undefined {
  if (error instanceof ConfigError) return error.message;
  if (!isLoginFailure(error) && !isDatabaseUnavailable(error)) return undefined;
  const { message, code = '' } = error as NodeJS.ErrnoException;
  return `Cannot use the database at DATABASE_URL: ${message || code}`;
}

/** Runs an entry point. A setup error is printed without a stack, and exits with status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    const description = describeSetupError(error);
    if (!description) throw error;
    console.error(description);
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
