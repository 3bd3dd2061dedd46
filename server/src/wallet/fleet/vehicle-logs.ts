import { queryRows, type Database } from '../../platform/database/connection.ts';
import type { RefuelRow, VehicleRefuelRow } from '../../tables/refuels.ts';

/** A vehicle's consumption and warnings come from this many of its refuels. */
export const VEHICLE_LOG_LENGTH = 60;

export type LogPosition = Pick<RefuelRow, 'id' | 'createdAt'>;

/** By vehicle, the last refuels that were not voided, oldest first. `before` is exclusive. */
export async function readVehicleLogs(
  database: Database,
  vehicleIds: string[],
  before?: LogPosition,
): Promise<Map<string, VehicleRefuelRow[]>> {
  const rows = await queryRows<VehicleRefuelRow>(
    database,
    `select entries.* from unnest(:vehicleIds ::uuid[]) as vehicles(id), lateral (
       select * from refuels where vehicle_id = vehicles.id and amount_uv > 0
         ${before ? 'and (created_at, refuels.id) < (:createdAt, :id)' : ''}
       order by created_at desc, refuels.id desc limit ${VEHICLE_LOG_LENGTH}
     ) entries order by entries.created_at, entries.id`,
    { vehicleIds, ...(before && { id: before.id, createdAt: before.createdAt }) },
  );
  return Map.groupBy(rows, ({ vehicleId }) => vehicleId);
}

export async function readVehicleLog(
  database: Database,
  vehicleId: string,
  before?: LogPosition,
): Promise<VehicleRefuelRow[]> {
  return (await readVehicleLogs(database, [vehicleId], before)).get(vehicleId) ?? [];
}
