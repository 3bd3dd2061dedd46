import { expect, test } from '@jest/globals';
import { matchStations } from './match-stations.ts';

const ROW = { name: 'Étoile', city: 'Cotonou', lat: 6.370412, lng: 2.450334 };
const STATION = {
  ...ROW,
  id: 'first',
  code: 'COT-1',
  openingHours: '',
  petrolPriceUv: null,
  dieselPriceUv: null,
  active: true,
};

test.each([
  ['its code, under another name and position', { code: 'cot-1', name: 'Marina', lat: 7 }],
  ['its name in other case and accents', { name: 'ETOILE' }],
  ['its name and position, in another city', { city: 'Akpakpa' }],
  ['its position rounded to three decimals', { lat: 6.37, lng: 2.45 }],
])('a row matches a station by %s', async (_, fields) => {
  const row = { ...ROW, ...fields };
  expect((await matchStations([row], [STATION])).get(row)).toBe(STATION);
});

test.each([
  ['another code', { code: 'COT-2' }],
  ['another name', { name: 'Marina' }],
  ['a position a kilometre away', { lat: 6.38 }],
])('a row with %s is a new station', async (_, fields) => {
  expect((await matchStations([{ ...ROW, ...fields }], [STATION])).size).toBe(0);
});

test("a new station across the road does not take its neighbour's match", async () => {
  const neighbour = { ...ROW, lat: 6.3706 };
  expect([...(await matchStations([neighbour, ROW], [STATION])).keys()]).toEqual([ROW]);
});
