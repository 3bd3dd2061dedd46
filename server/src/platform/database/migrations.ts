import { readdir } from 'node:fs/promises';
import type { Knex } from 'knex';
import { installJobSchema } from '../jobs.ts';
import { connectDatabase, queryRows, type Database } from './connection.ts';

const MIGRATIONS_URL = new URL('../../../migrations/', import.meta.url);

async function listMigrationNames(): Promise<string[]> {
  return (await readdir(MIGRATIONS_URL)).filter((name) => name.endsWith('.ts')).sort();
}

/** Each migration exports its `sql`. They only go forward: a ledger is never rolled back. */
const migrationSource: Knex.MigrationSource<string> = {
  getMigrations: listMigrationNames,
  getMigrationName: (name) => name,
  async getMigration(name) {
    const { sql } = (await import(new URL(name, MIGRATIONS_URL).href)) as { sql: string };
    return {
      up: (database) => database.raw(sql),
      down: () => Promise.reject(new Error(`Migration ${name} cannot be rolled back`)),
    };
  },
};

/** Applies the pending migrations, and returns their names. Concurrent calls run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const database = connectDatabase(databaseUrl, { poolSize: 3 });
  try {
    return await database.transaction(async (lockTransaction) => {
      await lockTransaction.raw(`select pg_advisory_xact_lock(hashtext('migrations'))`);
      const [, names] = (await database.migrate.latest({ migrationSource })) as [number, string[]];
      await installJobSchema(databaseUrl);
      return names;
    });
  } finally {
    await database.destroy();
  }
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const names = await listMigrationNames();
  if (!(await database.schema.hasTable('knex_migrations'))) return names;
  const applied = await queryRows<{ name: string }>(database, 'select name from knex_migrations');
  return names.filter((name) => !applied.some((migration) => migration.name === name));
}
