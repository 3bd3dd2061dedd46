import type { FuelType } from '@fuel-card/domain/fuel';
import type { Month } from '@fuel-card/domain/month';
import type { RefuelWarning } from '@fuel-card/domain/refuel-warnings';

/** A paid fuel sale that has a driver, a vehicle or both. Whatever changes it locks `cardId`. */
export interface RefuelRow {
  /** The sale's transaction. */
  id: string;
  /** The card that paid. */
  cardId: string;
  /** False for a vehicle saved in the simulator, which no company report includes. */
  isCompany: boolean;
  driverId: string | null;
  vehicleId: string | null;
  odometerKm: number | null;
  /** The reading as first typed, once it has been corrected. */
  originalOdometerKm: number | null;
  isTankFull: boolean;
  stationName: string;
  fuelType: FuelType;
  /** Net of corrections, like `amountUv`. */
  litres: string;
  /** 0 once the sale is voided. */
  amountUv: number;
  warnings: RefuelWarning[];
  month: Month;
  createdAt: Date;
}

export type VehicleRefuelRow = RefuelRow & { vehicleId: string; odometerKm: number };

/** Whether the refuel belongs in a vehicle's log. */
export function isLogEntry(refuel: RefuelRow): refuel is VehicleRefuelRow {
  return refuel.vehicleId !== null && refuel.amountUv > 0;
}
