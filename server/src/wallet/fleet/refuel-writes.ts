import { listRefuelWarnings } from '@fuel-card/domain/refuel-warnings';
import { compact, isEqual, uniq } from 'es-toolkit';
import type { Write } from '../../operations/operation.ts';
import type { Database } from '../../platform/database/connection.ts';
import { writeWithQuery } from '../../platform/database/row-writes.ts';
import type { RefuelRow, VehicleRefuelRow } from '../../tables/refuels.ts';
import type { SaleCorrectionRow } from '../../tables/sale-corrections.ts';
import type { TransactionRow } from '../../tables/transactions.ts';
import type { VehicleRow } from '../../tables/vehicles.ts';
import { readVehicleLog, VEHICLE_LOG_LENGTH, type LogPosition } from './vehicle-logs.ts';

/** The refuel of a paid sale, before its driver and its vehicle are set. */
export function createRefuel(sale: TransactionRow): RefuelRow {
  const { id, cardId, counterpartyName, fuelType, litres, month, createdAt } = sale;
  if (counterpartyName === null || fuelType === null || litres === null) {
    throw new Error(`Transaction ${id} lacks the station, fuel type or litres of a paid sale`);
  }
  return {
    id,
    cardId,
    isCompany: false,
    driverId: null,
    vehicleId: null,
    odometerKm: null,
    originalOdometerKm: null,
    isTankFull: false,
    stationName: counterpartyName,
    fuelType,
    litres,
    amountUv: -sale.amountUv,
    warnings: [],
    month,
    createdAt,
  };
}

/** A `sign` of -1 subtracts the refuel. */
async function addToTotals(database: Database, refuel: RefuelRow, sign: 1 | -1): Promise<void> {
  const { cardId, month, driverId, vehicleId, litres, amountUv } = refuel;
  if (!refuel.isCompany || amountUv === 0) return;
  await database.raw(
    `insert into fleet_totals as totals
       (card_id, subject_type, month, subject_id, sale_count, litres, amount_uv)
     select :cardId, type, :month, coalesce(id, :cardId), sign, sign * :litres ::numeric, sign * :amountUv ::bigint
     from (values ('driver', :driverId ::uuid), ('vehicle', :vehicleId ::uuid)) subjects(type, id),
       (values (:sign ::integer)) signs(sign)
     on conflict (card_id, subject_type, month, subject_id) do update
       set sale_count = totals.sale_count + excluded.sale_count,
         litres = totals.litres + excluded.litres,
         amount_uv = totals.amount_uv + excluded.amount_uv`,
    { cardId, month, driverId, vehicleId, litres, amountUv, sign },
  );
}

/** Stores a refuel, and counts it in the company's totals in place of `previous`. */
export async function saveRefuel(
  database: Database,
  refuel: RefuelRow,
  previous?: RefuelRow,
): Promise<void> {
  await database('refuels')
    .insert({ ...refuel, warnings: JSON.stringify(refuel.warnings) })
    .onConflict('id')
    .merge();
  if (previous) await addToTotals(database, previous, -1);
  await addToTotals(database, refuel, 1);
}

/** A refuel's warnings depend on the log before it, so a change at `start` affects the later ones. */
async function refreshWarnings(
  database: Database,
  vehicle: VehicleRow,
  start: LogPosition,
): Promise<void> {
  const log = await readVehicleLog(database, vehicle.id, start);
  const laterEntries = await database<VehicleRefuelRow>('refuels')
    .where({ vehicleId: vehicle.id })
    .whereRaw('amount_uv > 0 and (created_at, id) >= (?, ?)', [start.createdAt, start.id])
    .orderBy(['createdAt', 'id'])
    .limit(VEHICLE_LOG_LENGTH + 1);
  for (const entry of laterEntries) {
    const warnings = listRefuelWarnings(entry, log.slice(-VEHICLE_LOG_LENGTH), vehicle);
    if (!isEqual(warnings, entry.warnings)) {
      await database('refuels')
        .where({ id: entry.id })
        .update({ warnings: JSON.stringify(warnings) });
    }
    log.push(entry);
  }
}

/** Saves a refuel that may not be its vehicle's latest, and recomputes the affected warnings. */
export async function reviseRefuel(
  database: Database,
  refuel: RefuelRow,
  previous: RefuelRow | undefined,
): Promise<void> {
  await saveRefuel(database, { ...refuel, warnings: [] }, previous);
  const vehicleIds = uniq(compact([refuel.vehicleId, previous?.vehicleId]));
  const vehicles = await database<VehicleRow>('vehicles').whereIn('id', vehicleIds);
  for (const vehicle of vehicles) await refreshWarnings(database, vehicle, refuel);
}

/** Carries a station's correction over to the sale's refuel, if it has one. */
export function correctRefuel(transactionId: string, correction: SaleCorrectionRow): Write {
  return writeWithQuery(async (database) => {
    const refuel = await database<RefuelRow>('refuels').where({ id: transactionId }).first();
    if (!refuel) return;
    const { netAmountUv: amountUv, netLitres: litres } = correction;
    await reviseRefuel(database, { ...refuel, amountUv, litres }, refuel);
  });
}
