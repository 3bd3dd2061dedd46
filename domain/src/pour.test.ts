import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { calculateFuelCostUv } from './fuel.ts';
import { calculateCeilingLitres, correctLitres } from './pour.ts';

test('the litres of a ceiling round down', () => {
  expect(calculateCeilingLitres(5_000, 750)).toBe('6.66');
});

test('the litres of a ceiling never cost more than the ceiling', () => {
  const ceilings = fc.integer({ min: 1, max: 1_000_000 });
  const prices = fc.integer({ min: 1, max: 5_000 });
  fc.assert(
    fc.property(ceilings, prices, (ceilingUv, priceUv) => {
      const litres = calculateCeilingLitres(ceilingUv, priceUv);
      expect(calculateFuelCostUv(litres, priceUv)).toBeLessThanOrEqual(ceilingUv);
    }),
    { seed: 1 },
  );
});

test('a corrected sale keeps the litres that its new amount buys', () => {
  expect(correctLitres('13.33', 6_000, 750)).toEqual({ netLitres: '8', removedLitres: '5.33' });
});

test('a voided sale keeps no litres', () => {
  expect(correctLitres('13.333', 0, 750)).toEqual({ netLitres: '0', removedLitres: '13.333' });
});

test('correcting an overpriced sale never raises its litres', () => {
  expect(correctLitres('4', 6_000, 750)).toEqual({ netLitres: '4', removedLitres: '0' });
});
