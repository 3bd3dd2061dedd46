import { calculateConsumption, listTankIntervals } from '@fuel-card/domain/consumption';
import type { Database } from '../../../platform/database/connection.ts';
import type { VehicleRow } from '../../../tables/vehicles.ts';
import { readVehicleLog } from '../../../wallet/fleet/vehicle-logs.ts';
import type { VehicleChoice, VehicleDetail } from '../contract.ts';

export function toVehicleChoice({ id, label, fuelType }: VehicleRow): VehicleChoice {
  return { id, label, fuelType };
}

export async function readVehicleDetail(
  database: Database,
  vehicle: VehicleRow,
): Promise<VehicleDetail> {
  const intervals = listTankIntervals(await readVehicleLog(database, vehicle.id));
  return {
    ...toVehicleChoice(vehicle),
    isCompany: vehicle.plateKey !== null,
    tankLitres: vehicle.tankLitres ?? undefined,
    isRemoved: vehicle.removedAt !== null,
    consumption: calculateConsumption(intervals),
    intervals: intervals.flatMap((interval) => {
      const consumption = calculateConsumption([interval]);
      return consumption ? [{ ...consumption, refuelId: interval.entryId }] : [];
    }),
  };
}
