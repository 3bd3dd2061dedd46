import Big from 'big.js';
import { calculateFuelCostUv } from './fuel.ts';
import type { DecimalLimits } from './typed-numbers.ts';

export const DISTANCE_LIMITS: DecimalLimits = { maxDecimals: 2, max: 20_000 };

/** The largest price that a station can have. */
export const MAX_PRICE_UV = 999_999;

export interface Trip {
  /** One way. */
  distanceKm: string;
  isReturnTrip: boolean;
  lPer100km: string;
  priceUv: number;
}

export interface TripCost {
  totalKm: string;
  /** To the centilitre that a pump shows. */
  litres: string;
  costUv: number;
}

export function calculateTripCost(trip: Trip): TripCost {
  const totalKm = new Big(trip.distanceKm).times(trip.isReturnTrip ? 2 : 1);
  const litres = totalKm.times(trip.lPer100km).div(100).round(2, Big.roundHalfUp).toFixed();
  return { totalKm: totalKm.toFixed(), litres, costUv: calculateFuelCostUv(litres, trip.priceUv) };
}
