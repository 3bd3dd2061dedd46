import Big from 'big.js';
import { calculateLitres } from './fuel.ts';

/** The most litres that `ceilingUv` covers. It rounds down, so that they can always be charged. */
export function calculateCeilingLitres(ceilingUv: number, priceUv: number): string {
  return new Big(ceilingUv).div(priceUv).round(2, Big.roundDown).toFixed();
}

/** Splits a sale's `litres` when it is lowered to `netAmountUv`. The litres never rise. */
export function correctLitres(
  litres: string,
  netAmountUv: number,
  priceUv: number,
): { netLitres: string; removedLitres: string } {
  const pricedLitres = calculateLitres(netAmountUv, priceUv);
  const netLitres = new Big(pricedLitres).lt(litres) ? pricedLitres : litres;
  return { netLitres, removedLitres: new Big(litres).minus(netLitres).toFixed() };
}
