import Big from 'big.js';
import type { Localized } from './language.ts';
import type { DecimalLimits } from './typed-numbers.ts';

export const FUEL_TYPES = ['petrol', 'diesel'] as const;

export type FuelType = (typeof FUEL_TYPES)[number];

export const FUEL_NAMES: Localized<Record<FuelType, string>> = {
  fr: { petrol: 'Essence', diesel: 'Gasoil' },
  en: { petrol: 'Petrol', diesel: 'Diesel' },
};

export interface FuelPrice {
  fuelType: FuelType;
  /** Per litre. */
  priceUv: number;
}

export const LITRES_LIMITS: DecimalLimits = { maxDecimals: 3, max: 99_999 };

const PRICE_TOLERANCE_UV = 10;
const PRICE_TOLERANCE_RATIO = '0.01';

export function calculateFuelCostUv(litres: string, priceUv: number): number {
  return new Big(litres).times(priceUv).round(0, Big.roundHalfUp).toNumber();
}

/** The litres that `amountUv` buys, to the centilitre that a pump shows. */
export function calculateLitres(amountUv: number, priceUv: number): string {
  return new Big(amountUv).div(priceUv).round(2, Big.roundHalfUp).toFixed();
}

/** Whether `litres` at `priceUv` differs from `amountUv` by more than both 1% and 10 UV. */
export function hasPriceMismatch(amountUv: number, litres: string, priceUv: number): boolean {
  const differenceUv = new Big(litres).times(priceUv).minus(amountUv).abs();
  return (
    differenceUv.gt(PRICE_TOLERANCE_UV) &&
    differenceUv.gt(new Big(amountUv).times(PRICE_TOLERANCE_RATIO))
  );
}
