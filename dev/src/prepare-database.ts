import type { Config } from '@fuel-card/server/platform/config';
import { connectDatabase, type Database } from '@fuel-card/server/platform/database/connection';
import { migrateDatabase } from '@fuel-card/server/platform/database/migrations';
import { createStandInSchema } from './stand-ins/schema.ts';

// The demo PINs and passwords are public, so a costly hash would only slow the first start.
const SEED_SCRYPT_COST = 4;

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
        await apply(transaction, { ...config, scryptCost: SEED_SCRYPT_COST });
      });
    }
  } finally {
    await database.destroy();
  }
}

/** Migrates and seeds the database, and keeps the data that it already has. */
export async function prepareDatabase(
  config: Config,
  seeds: Seed[],
  reportProgress?: ReportProgress,
): Promise<void> {
  await migrateDatabase(config.databaseUrl);
  await applySeeds(config, seeds, reportProgress);
}
