import type { FuelType } from './fuel.ts';
import type { DecimalLimits } from './typed-numbers.ts';

/** In L/100 km. */
export const CONSUMPTION_LIMITS: DecimalLimits = { maxDecimals: 2, max: 200 };
/** In litres. */
export const TANK_LIMITS: DecimalLimits = { maxDecimals: 1, max: 2_000 };

export const MAX_VEHICLE_LABEL_LENGTH = 60;
export const MAX_SAVED_VEHICLES = 20;

/** The publisher of a figure, and its test where the publisher has used several. */
export type RatingSource = 'nrcan' | 'vca-wltp' | 'vca-nedc' | 'psi';

/** The rating of one make, model, engine, fuel and year. */
export interface VehicleRecord {
  /** In lower case. A two-wheeler class has `scooter` or `motorbike`. */
  make: string;
  model: string;
  /** The engine, as in `1.6` or `1.8 Hybrid`. */
  trim: string;
  year: number;
  lPer100km: number;
  fuelType: FuelType;
  source: RatingSource;
}

/** One entry of the bundled vehicle list. */
export interface BundledVehicleRecord extends VehicleRecord {
  /** Present when the rating is the same in each year from `year` to this one. */
  lastYear?: number;
}
