import { calculateConsumption, listTankIntervals } from '@fuel-card/domain/consumption';
import { RefusalError } from '@fuel-card/domain/refusal';
import { MAX_SAVED_VEHICLES } from '@fuel-card/domain/vehicle';
import type { Database } from '../../platform/database/connection.ts';
import type { Services } from '../../services.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import { vehiclesTable, type VehicleRow } from '../../tables/vehicles.ts';
import { readVehicleLogs } from '../../wallet/fleet/vehicle-logs.ts';
import type { Vehicle } from './contract.ts';

type SavedVehicleRow = VehicleRow & { litresPerHundredKm: string };

async function readSavedRows(cardId: string, database: Database): Promise<SavedVehicleRow[]> {
  return database<SavedVehicleRow>(vehiclesTable.name)
    .where({ cardId, plateKey: null })
    .orderBy(['createdAt', 'label']);
}

export async function listVehicles(cardId: string, database: Database): Promise<Vehicle[]> {
  const rows = await readSavedRows(cardId, database);
  const vehicleIds = rows.map(({ id }) => id);
  const logs = await readVehicleLogs(database, vehicleIds);
  return rows.map(({ id, label, litresPerHundredKm, fuelType, tankLitres }) => ({
    id,
    label,
    lPer100km: litresPerHundredKm,
    measuredLPer100km: calculateConsumption(listTankIntervals(logs.get(id) ?? []))?.lPer100km,
    fuelType,
    tankLitres: tankLitres ?? undefined,
  }));
}

export async function saveVehicle(
  cardId: string,
  vehicle: Vehicle,
  { database, clock }: Services,
): Promise<Vehicle> {
  const { id, label, lPer100km, fuelType, tankLitres = null } = vehicle;
  await database.transaction(async (transaction) => {
    // The card's lock keeps concurrent saves within the limit.
    const card = await transaction<CardRow>(cardsTable.name)
      .where({ id: cardId })
      .forNoKeyUpdate()
      .first('status');
    // The account was deleted meanwhile, and the vehicle would outlive the erasure.
    if (card?.status === 'closed') throw new RefusalError({ code: 'unauthenticated' });
    const savedVehicles = await readSavedRows(cardId, transaction);
    if (savedVehicles.filter((saved) => saved.id !== id).length >= MAX_SAVED_VEHICLES) {
      throw new RefusalError({
        code: 'limit_reached',
        reason: 'saved_vehicles',
        figures: { limit: MAX_SAVED_VEHICLES },
      });
    }
    const fields = { label, litresPerHundredKm: lPer100km, fuelType, tankLitres };
    const writtenRows = await transaction<VehicleRow>(vehiclesTable.name)
      .insert({ id, cardId, createdAt: clock.now(), ...fields }, ['id'])
      .onConflict('id')
      .merge(fields)
      .where('vehicles.cardId', cardId)
      .whereNull('vehicles.plateKey');
    if (writtenRows.length === 0) throw new RefusalError({ code: 'not_found' });
  });
  return vehicle;
}

export async function deleteVehicle(cardId: string, id: string, database: Database): Promise<void> {
  const rowCount = await database<VehicleRow>(vehiclesTable.name)
    .where({ id, cardId, plateKey: null })
    .delete();
  if (rowCount === 0) throw new RefusalError({ code: 'not_found' });
}
