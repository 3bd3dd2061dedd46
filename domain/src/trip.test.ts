import { expect, test } from '@jest/globals';
import { calculateTripCost } from './trip.ts';

const TRIP = { distanceKm: '410', isReturnTrip: false, lPer100km: '6.4', priceUv: 750 };

test('410 km at 6.4 L/100 km and 750 UV is 26.24 L and 19,680 UV', () => {
  expect(calculateTripCost(TRIP)).toEqual({ totalKm: '410', litres: '26.24', costUv: 19_680 });
});

test('a return trip doubles the distance', () => {
  expect(calculateTripCost({ ...TRIP, isReturnTrip: true })).toEqual({
    totalKm: '820',
    litres: '52.48',
    costUv: 39_360,
  });
});

test('the cost is that of the litres shown', () => {
  const cost = calculateTripCost({ ...TRIP, distanceKm: '33.3', lPer100km: '7.7' });
  expect(cost).toMatchObject({ litres: '2.56', costUv: 1_920 });
});
