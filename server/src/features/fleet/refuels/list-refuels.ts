import { getReceiptNumber } from '@fuel-card/domain/transaction';
import type { Knex } from 'knex';
import { readCursorPage } from '../../../http/cursor-page.ts';
import type { List } from '../../../http/endpoint.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { RefuelRow } from '../../../tables/refuels.ts';
import type { Refuel } from '../contract.ts';

/** The holder of the card that paid, or the driver who made the sale. */
export type RefuelViewer = 'payer' | 'driver';

export interface NamedRefuelRow extends RefuelRow {
  driverName: string | null;
  vehicleLabel: string | null;
}

/** Its rows are `NamedRefuelRow`s. */
export function selectNamedRefuels(database: Database): Knex.QueryBuilder {
  return database('refuels')
    .select('refuels.*', 'drivers.name as driverName', 'vehicles.label as vehicleLabel')
    .leftJoin('drivers', 'drivers.id', 'driverId')
    .leftJoin('vehicles', 'vehicles.id', 'vehicleId');
}

/** A driver is not shown the warnings, which tell of other drivers' sales. */
export function toRefuel(row: NamedRefuelRow, viewer: RefuelViewer): Refuel {
  const { id, stationName, fuelType, litres, amountUv, vehicleId, odometerKm, isTankFull } = row;
  const refuel: Refuel = {
    id,
    receiptNumber: getReceiptNumber(id),
    stationName,
    fuelType,
    litres,
    amountUv,
    createdAt: row.createdAt.toISOString(),
    vehicleLabel: row.vehicleLabel ?? undefined,
    reading:
      vehicleId === null || odometerKm === null ? undefined : { vehicleId, odometerKm, isTankFull },
    originalOdometerKm: row.originalOdometerKm ?? undefined,
    warnings: [],
  };
  if (viewer === 'driver') return refuel;
  return { ...refuel, driverName: row.driverName ?? undefined, warnings: row.warnings };
}

/** One page of `query`, which comes from `selectNamedRefuels`, newest first. */
export function listRefuels(
  query: Knex.QueryBuilder,
  cursor: string | undefined,
  viewer: RefuelViewer,
): Promise<List<Refuel>> {
  if (cursor) {
    query.whereRaw(
      '(refuels.created_at, refuels.id) < (select created_at, id from refuels where id = ?)',
      [cursor],
    );
  }
  return readCursorPage<NamedRefuelRow, Refuel>(
    query.orderByRaw('refuels.created_at desc, refuels.id desc'),
    { toItem: (row) => toRefuel(row, viewer), toCursor: ({ id }) => id },
  );
}
