import { expect, test } from '@jest/globals';
import { findStationPrice } from './station-price.ts';

function createEntry(name, fuelType, priceUv, outOfStockFuels = []) {
  return { station: { name, fuels: [{ fuelType, priceUv }], outOfStockFuels } };
}

const PETROL_ONLY = createEntry('Ganhi', 'petrol', 700);
const OUT_OF_DIESEL = createEntry('Agla', 'diesel', 740, ['diesel']);
const WITH_DIESEL = createEntry('Godomey', 'diesel', 760);

test('the price is that of the first station that sells the fuel', () => {
  expect(findStationPrice([PETROL_ONLY, WITH_DIESEL], 'diesel')).toEqual({
    ...WITH_DIESEL,
    priceUv: 760,
  });
});

test('a nearer station that is out of stock is skipped and reported', () => {
  expect(findStationPrice([OUT_OF_DIESEL, WITH_DIESEL], 'diesel')).toMatchObject({
    priceUv: 760,
    outOfStockStation: { name: 'Agla' },
  });
});

test('a fuel that is out of stock everywhere still has a price', () => {
  expect(findStationPrice([OUT_OF_DIESEL], 'diesel')).toMatchObject({
    priceUv: 740,
    outOfStockStation: { name: 'Agla' },
  });
});

test('a fuel that no station sells has no price', () => {
  expect(findStationPrice([PETROL_ONLY], 'diesel')).toBeUndefined();
});
