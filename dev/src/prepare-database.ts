import type { Config } from '@fuel-card/server/platform/config';
import { connectDatabase, type Database } from '@fuel-card/server/platform/database/connection';
import { migrateDatabase } from '@fuel-card/server/platform/database/migrations';
import { createDatabaseIfMissing } from './prerequisites/postgres.ts';
import { createStandInSchema } from './stand-ins/schema.ts';

export interface Seed {
  /** Recorded in the database, so that the seed is applied once. */
  name: string;
  apply: (transaction: Database, config: Config) => Promise<void>;
}

type ReportProgress = (step: string) => void;

/** Applies each seed that the database lacks. A concurrent call waits for the one in progress. */
export async function applySeeds(
  config: Config,
  seeds: Seed[],
  reportProgress?: ReportProgress,
): Promise<void> {
  const database = connectDatabase(config.databaseUrl, { poolSize: 1 });
  try {
    await createStandInSchema(database);
    for (const { name, apply } of seeds) {
      await database.transaction(async (transaction) => {
        // This insert blocks while another transaction holds the same name uncommitted.
        const insertedRows = await transaction('standIns.appliedSeeds')
          .insert({ name }, 'name')
          .onConflict()
          .ignore();
        if (insertedRows.length === 0) return;
        reportProgress?.(`Seeding the ${name}`);
        await apply(transaction, config);
      });
    }
  } finally {
    await database.destroy();
  }
}

/** Creates, migrates and seeds the database, and keeps the data that it already has. */
export async function prepareDatabase(
  config: Config,
  seeds: Seed[],
  reportProgress?: ReportProgress,
): Promise<void> {
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  await applySeeds(config, seeds, reportProgress);
}
