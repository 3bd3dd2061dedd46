import { expect, test } from '@jest/globals';
import { calculatePointsEarned, calculatePointsValueUv } from './points.ts';

test.each([
  [3_000, '0.009', 27],
  [199, '0.01', 1],
])('%i UV at %s earns %i points', (amountUv, pointsPerUvSpent, expected) => {
  expect(calculatePointsEarned(amountUv, pointsPerUvSpent)).toBe(expected);
});

test.each([
  [100, '1.15', 115],
  [101, '1.15', 116],
])('%i points at %s are worth %i UV', (points, uvPerPoint, expected) => {
  expect(calculatePointsValueUv(points, uvPerPoint)).toBe(expected);
});
