import { RefusalError } from '@fuel-card/domain/refusal';
import { sumLitres } from '@fuel-card/domain/sum-litres';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import type { Database } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import { driversTable, type DriverRow } from '../../../tables/drivers.ts';
import type { RefuelRow } from '../../../tables/refuels.ts';
import { transactionsTable, type TransactionRow } from '../../../tables/transactions.ts';
import { vehiclesTable, type VehicleRow } from '../../../tables/vehicles.ts';
import { createRefuel } from '../../../wallet/fleet/refuel-writes.ts';
import type { RefuelDetail } from '../contract.ts';
import { toVehicleChoice } from '../vehicles/read-vehicle.ts';
import { toRefuel, type RefuelViewer } from './list-refuels.ts';

const DRIVER_CORRECTION_SECONDS = DAY_SECONDS;

/** A paid fuel sale, as one caller may see and change it. */
export interface RefuelAccess {
  sale: TransactionRow;
  refuel: RefuelRow;
  driver: DriverRow | undefined;
  vehicle: VehicleRow | undefined;
  viewer: RefuelViewer;
  /** The vehicles that the caller may name. Undefined if the caller may not change the reading. */
  allowedVehicles: VehicleRow[] | undefined;
}

/** The stored refuel of a paid sale or, if it has none, one that is net of the sale's corrections. */
export async function readRefuel(database: Database, sale: TransactionRow): Promise<RefuelRow> {
  const storedRefuel = await database<RefuelRow>('refuels').where({ id: sale.id }).first();
  if (storedRefuel) return storedRefuel;
  const corrections = await database<TransactionRow>('transactions')
    .where({ cardId: sale.cardId, reversesTransactionId: sale.id })
    .where('month', '>=', sale.month);
  const refuel = createRefuel(sale);
  return {
    ...refuel,
    litres: sumLitres([refuel.litres, ...corrections.map(({ litres }) => `-${litres ?? 0}`)]),
    amountUv: corrections.reduce((netUv, { spendUv }) => netUv + spendUv, refuel.amountUv),
  };
}

/** A driver's sale stays on a company vehicle, since a saved vehicle is in no statement. */
async function listPayerVehicles(database: Database, refuel: RefuelRow): Promise<VehicleRow[]> {
  const vehicles = await database<VehicleRow>('vehicles')
    .where({ cardId: refuel.cardId })
    .whereRaw('(removed_at is null or id = ?)', [refuel.vehicleId])
    .orderBy('label');
  return vehicles.filter(({ plateKey }) => refuel.driverId === null || plateKey !== null);
}

export async function getRefuelAccess(
  transactionId: string,
  cardId: string,
  { loader, database, clock }: Services,
): Promise<RefuelAccess> {
  const sale = await loader.findRow(transactionsTable.byId, transactionId);
  if (sale?.type !== 'fuel' || sale.status !== 'succeeded') {
    throw new RefusalError({ code: 'not_found' });
  }
  const refuel = await readRefuel(database, sale);
  const { driverId, vehicleId } = refuel;
  const driver = driverId ? await loader.getRow(driversTable.byId, driverId) : undefined;
  const vehicle = vehicleId ? await loader.findRow(vehiclesTable.byId, vehicleId) : undefined;
  const rows = { sale, refuel, driver, vehicle };
  if (sale.cardId === cardId) {
    return { ...rows, viewer: 'payer', allowedVehicles: await listPayerVehicles(database, refuel) };
  }

  if (driver?.holderCardId !== cardId) throw new RefusalError({ code: 'not_found' });
  const canCorrect =
    driver.status === 'active' &&
    clock.now() < addSeconds(refuel.createdAt, DRIVER_CORRECTION_SECONDS);
  const allowedVehicles = canCorrect && vehicle ? [vehicle] : undefined;
  return { ...rows, viewer: 'driver', allowedVehicles };
}

export function toRefuelDetail(access: RefuelAccess): RefuelDetail {
  const { refuel, driver, vehicle, viewer, allowedVehicles } = access;
  const names = { driverName: driver?.name ?? null, vehicleLabel: vehicle?.label ?? null };
  return {
    ...toRefuel({ ...refuel, ...names }, viewer),
    vehicleChoices: allowedVehicles?.map(toVehicleChoice),
  };
}
