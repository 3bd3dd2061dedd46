import type { FuelType } from '@fuel-card/domain/fuel';
import type { ParseResult } from '@fuel-card/domain/parse-result';
import {
  calculateTripCost,
  DISTANCE_LIMITS,
  MAX_PRICE_UV,
  type TripCost,
} from '@fuel-card/domain/trip';
import {
  parseAmount,
  parseDecimal,
  type AmountProblem,
  type DecimalProblem,
} from '@fuel-card/domain/typed-numbers';
import { CONSUMPTION_LIMITS, type VehicleRecord } from '@fuel-card/domain/vehicle';
import type { Vehicle } from '@fuel-card/server/features/simulator/contract';

export interface TripForm {
  distanceText: string;
  /** Set while the distance is that of a calculated route. */
  routeName?: string;
  isReturnTrip: boolean;
  consumptionText: string;
  /** Set while the consumption is that of a record from the vehicle list. */
  record?: VehicleRecord;
  /** Set while the consumption is that of a saved vehicle. */
  savedVehicle?: Vehicle;
  fuelType: FuelType;
  /** A fuel with no typed price takes the station's. */
  typedPrices: Partial<Record<FuelType, string>>;
}

export interface TripSectionProps {
  form: TripForm;
  onChange: (changes: Partial<TripForm>) => void;
}

export const EMPTY_TRIP_FORM: TripForm = {
  distanceText: '',
  isReturnTrip: false,
  consumptionText: '',
  fuelType: 'petrol',
  typedPrices: {},
};

/** A distance has at most two decimals, so `1,200` and `1.200` are both 1200 km. */
export function parseDistance(text: string): ParseResult<string, DecimalProblem> {
  const wholeKm = parseAmount(text);
  return parseDecimal(
    wholeKm.isValid && /[.,]/.test(text) ? String(wholeKm.value) : text,
    DISTANCE_LIMITS,
  );
}

export function parseConsumption(text: string): ParseResult<string, DecimalProblem> {
  return parseDecimal(text, CONSUMPTION_LIMITS);
}

export function parsePrice(text: string): ParseResult<number, AmountProblem> {
  const price = parseAmount(text);
  return price.isValid && price.value > MAX_PRICE_UV
    ? { isValid: false, problem: 'too_large' }
    : price;
}

/** Returns undefined until the distance, the consumption and the price are all above zero. */
export function estimateTrip(form: TripForm, priceText: string): TripCost | undefined {
  const distance = parseDistance(form.distanceText);
  const consumption = parseConsumption(form.consumptionText);
  const price = parsePrice(priceText);
  if (!distance.isValid || !consumption.isValid || !price.isValid) return undefined;
  const cost = calculateTripCost({
    distanceKm: distance.value,
    isReturnTrip: form.isReturnTrip,
    lPer100km: consumption.value,
    priceUv: price.value,
  });
  return cost.costUv > 0 ? cost : undefined;
}
