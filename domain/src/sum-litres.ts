import Big from 'big.js';

/** Adds exact decimal strings. */
export function sumLitres(quantities: readonly string[]): string {
  return quantities.reduce((total, litres) => total.plus(litres), new Big(0)).toFixed();
}
