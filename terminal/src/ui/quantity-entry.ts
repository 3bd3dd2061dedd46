import { calculateFuelCostUv, calculateLitres, LITRES_LIMITS } from '@fuel-card/domain/fuel';
import type { ParseResult } from '@fuel-card/domain/parse-result';
import type { FuelQuantity } from '@fuel-card/domain/payment-request';
import {
  MAX_AMOUNT_UV,
  parseAmount,
  parseDecimal,
  type AmountProblem,
  type DecimalProblem,
} from '@fuel-card/domain/typed-numbers';

/** What the attendant typed, and in which of the two fields. */
export interface QuantityEntry {
  field: 'amount' | 'litres';
  text: string;
}

export const EMPTY_QUANTITY_ENTRY: QuantityEntry = { field: 'amount', text: '' };

type QuantityProblem = AmountProblem | DecimalProblem | 'too_small';

type QuantityResult = ParseResult<FuelQuantity, QuantityProblem>;

function checkRange(amountUv: number, litres: string): QuantityResult {
  if (amountUv === 0 || litres === '0') return { isValid: false, problem: 'too_small' };
  if (amountUv > MAX_AMOUNT_UV || Number(litres) > LITRES_LIMITS.max) {
    return { isValid: false, problem: 'too_large' };
  }
  return { isValid: true, value: { amountUv, litres } };
}

/** Reads the typed figure, and works out the other one at `priceUv`. */
export function parseQuantity({ field, text }: QuantityEntry, priceUv: number): QuantityResult {
  if (field === 'amount') {
    const amount = parseAmount(text);
    if (!amount.isValid) return amount;
    return checkRange(amount.value, calculateLitres(amount.value, priceUv));
  }
  const litres = parseDecimal(text, LITRES_LIMITS);
  if (!litres.isValid) return litres;
  return checkRange(calculateFuelCostUv(litres.value, priceUv), litres.value);
}
