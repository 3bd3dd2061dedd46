import { expect, test } from '@jest/globals';
import { EMPTY_TRIP_FORM, estimateTrip, parseDistance } from './trip-form.ts';

const FORM = { ...EMPTY_TRIP_FORM, distanceText: '410', consumptionText: '6,4' };

test.each([
  ['1 200', '1200'],
  ['1,200', '1200'],
  ['1.200', '1200'],
  ['12,5', '12.5'],
])('a distance typed as %s is %s km', (text, value) => {
  expect(parseDistance(text)).toEqual({ isValid: true, value });
});

test('a decimal comma gives the same cost as a point', () => {
  expect(estimateTrip(FORM, '750')).toMatchObject({ litres: '26.24', costUv: 19_680 });
});

test.each(['', '0', '750,5', '1000000'])('a price of %j gives no estimate', (priceText) => {
  expect(estimateTrip(FORM, priceText)).toBeUndefined();
});
