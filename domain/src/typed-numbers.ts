import Big from 'big.js';
import type { ParseResult } from './parse-result.ts';

/** The largest amount of one operation. It keeps every sum far below `Number.MAX_SAFE_INTEGER`. */
export const MAX_AMOUNT_UV = 1_000_000_000;

export type AmountProblem = 'empty' | 'not_a_number' | 'has_decimals' | 'too_large';

export type DecimalProblem = 'empty' | 'not_a_number' | 'too_many_decimals' | 'too_large';

const SPACE_SEPARATORS = /[\s'’]/g;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;

/** Reads a whole amount. UV have no decimals, so `10 000`, `10.000` and `10,000` are all 10000. */
export function parseAmount(text: string): ParseResult<number, AmountProblem> {
  const compactText = text.replace(SPACE_SEPARATORS, '');
  if (compactText === '') return { isValid: false, problem: 'empty' };
  const digits = GROUPED_INTEGER.test(compactText) ? compactText.replace(/[.,]/g, '') : compactText;
  if (!/^\d+$/.test(digits)) {
    return {
      isValid: false,
      problem: /^\d[\d.,]*$/.test(digits) ? 'has_decimals' : 'not_a_number',
    };
  }
  const value = Number(digits);
  return value > MAX_AMOUNT_UV
    ? { isValid: false, problem: 'too_large' }
    : { isValid: true, value };
}

export interface DecimalLimits {
  maxDecimals: number;
  max: number;
}

/** Reads a non-negative decimal with a comma or a point, into an exact string such as `2.5`. */
export function parseDecimal(
  text: string,
  { maxDecimals, max }: DecimalLimits,
): ParseResult<string, DecimalProblem> {
  const normalizedText = text
    .trim()
    .replace(/\s?[.,]\s?/, '.')
    // Only a space before a group of three digits separates thousands: `2 5` is not 25.
    .replace(/[\s'’](?=\d{3}(?!\d))/g, '');
  if (normalizedText === '') return { isValid: false, problem: 'empty' };
  if (!/^(?:\d+(?:\.\d*)?|\.\d+)$/.test(normalizedText)) {
    return { isValid: false, problem: 'not_a_number' };
  }
  const value = new Big(normalizedText);
  if (value.gt(max)) return { isValid: false, problem: 'too_large' };
  if (!value.round(maxDecimals).eq(value)) return { isValid: false, problem: 'too_many_decimals' };
  return { isValid: true, value: value.toFixed() };
}
