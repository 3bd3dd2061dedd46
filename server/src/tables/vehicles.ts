import type { FuelType } from '@fuel-card/domain/fuel';
import type { Knex } from 'knex';
import type { Database } from '../platform/database/connection.ts';
import { defineTable } from '../platform/database/table.ts';

/** A vehicle saved in the simulator or, if it has a `plateKey`, a company's vehicle. */
export interface VehicleRow {
  id: string;
  cardId: string;
  /** For a company's vehicle, its plate. */
  label: string;
  plateKey: string | null;
  /** Optional for a saved vehicle. */
  tankLitres: string | null;
  /** Null for a company's vehicle. */
  litresPerHundredKm: string | null;
  fuelType: FuelType;
  createdAt: Date;
  /** A company's vehicle is kept for its statements, whereas a saved one is deleted. */
  removedAt: Date | null;
}

export const vehiclesTable = defineTable<VehicleRow>()({
  name: 'vehicles',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    label: 'text',
    plateKey: 'text',
    tankLitres: 'numeric',
    litresPerHundredKm: 'numeric',
    fuelType: 'text',
    createdAt: 'timestamptz',
    removedAt: 'timestamptz',
  },
  mutableFields: ['label', 'plateKey', 'tankLitres', 'fuelType'],
});

/** The company's vehicles that are in service. */
export function selectCompanyVehicles(
  database: Database,
  cardId: string,
): Knex.QueryBuilder<VehicleRow, VehicleRow[]> {
  return database<VehicleRow, VehicleRow[]>(vehiclesTable.name)
    .where({ cardId, removedAt: null })
    .whereNotNull('plateKey');
}
