import { expect, test } from '@jest/globals';
import { formatDistance } from './format-distance.ts';

test.each([
  [0.847, '850 m'],
  [0.998, '1 km'],
  [4.24, '4,2 km'],
  [127.6, '128 km'],
])('%d km is shown in French as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm, 'fr')).toBe(expected.replace(' ', '\u00A0'));
});
