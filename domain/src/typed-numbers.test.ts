import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { formatNumber } from './format.ts';
import { calculateFuelCostUv, LITRES_LIMITS } from './fuel.ts';
import { MAX_AMOUNT_UV, parseAmount, parseDecimal } from './typed-numbers.ts';

describe('parseAmount', () => {
  test.each(['10000', ' 10 000 ', '10\u00A0000', '10\u202F000', '10.000', '10,000', "10'000"])(
    'reads %j as 10000',
    (text) => {
      expect(parseAmount(text)).toEqual({ isValid: true, value: 10_000 });
    },
  );

  test.each([
    ['10,5', 'has_decimals'],
    ['0,500', 'has_decimals'],
    ['1.000,500', 'has_decimals'],
    ['-5', 'not_a_number'],
    ['1e3', 'not_a_number'],
    [' ', 'empty'],
    ['1000000001', 'too_large'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseAmount(text)).toEqual({ isValid: false, problem });
  });

  test.each(['fr', 'en'])('reads back any amount formatted in %s', (language) => {
    const property = fc.property(fc.nat(MAX_AMOUNT_UV), (amount) => {
      expect(parseAmount(formatNumber(amount, language)).value).toBe(amount);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('parseDecimal', () => {
  test.each(['2,5', '2.5', ' 2, 50 ', '02.500'])('%j litres at 700 cost 1,750', (text) => {
    expect(calculateFuelCostUv(parseDecimal(text, LITRES_LIMITS).value, 700)).toBe(1_750);
  });

  test.each([
    ['2 5', 'not_a_number'],
    ['2,5,1', 'not_a_number'],
    ['2,5001', 'too_many_decimals'],
    ['100 000', 'too_large'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseDecimal(text, LITRES_LIMITS)).toEqual({ isValid: false, problem });
  });
});
