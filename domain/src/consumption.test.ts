import { expect, test } from '@jest/globals';
import { calculateConsumption, listTankIntervals } from './consumption.ts';
import { listRefuelWarnings } from './refuel-warnings.ts';

const DAY_MS = 86_400_000;
const VEHICLE = { fuelType: 'diesel', tankLitres: '60' };

/** One entry a day, with a full tank unless its fields say otherwise. */
function createLog(rows) {
  return rows.map(([odometerKm, litres, fields], index) => ({
    id: String(index),
    odometerKm,
    litres: String(litres),
    amountUv: litres * 750,
    isTankFull: true,
    fuelType: 'diesel',
    createdAt: new Date(index * DAY_MS),
    ...fields,
  }));
}

const measureLog = (rows) => calculateConsumption(listTankIntervals(createLog(rows)))?.lPer100km;

function listLastWarningKinds(rows) {
  const log = createLog(rows);
  return listRefuelWarnings(log.at(-1), log.slice(0, -1), VEHICLE).map(({ kind }) => kind);
}

/** 40 L at each reading. */
const toRows = (odometersKm) => odometersKm.map((odometerKm) => [odometerKm, 40]);

test('one full tank gives no consumption', () => {
  expect(measureLog(toRows([10_000]))).toBeUndefined();
});

test.each([
  ['typed too low', [10_000, 10_500, 11_000, 1_150, 12_000]],
  ['typed too high', [10_000, 10_500, 110_000, 11_500, 12_000]],
  ['replaced', [10_000, 10_500, 11_000, 100, 600, 1_100]],
])('an odometer that was %s does not skew the consumption', (_, odometersKm) => {
  expect(measureLog(toRows(odometersKm))).toBe('8');
});

test('fuel bought twice at the same reading counts in the next interval', () => {
  expect(measureLog(toRows([10_000, 10_000, 11_000]))).toBe('8');
});

test.each([
  [60, []],
  [60.01, ['above_tank']],
])('%d L in a tank of 60 L warns of %j', (litres, expectedKinds) => {
  expect(listLastWarningKinds([[10_000, litres]])).toEqual(expectedKinds);
});

test.each([
  [10_000, []],
  [9_999, ['odometer_back']],
])('%i km after 10,000 km warns of %j', (odometerKm, expectedKinds) => {
  expect(listLastWarningKinds(toRows([10_000, odometerKm]))).toEqual(expectedKinds);
});

test.each([
  [7_200, []],
  [7_199, ['too_soon']],
])('a refuel %i seconds after the last warns of %j', (seconds, expectedKinds) => {
  const lastRow = [10_100, 8, { createdAt: new Date(seconds * 1000) }];
  expect(listLastWarningKinds([[10_000, 40], lastRow])).toEqual(expectedKinds);
});

test.each([
  [52, []],
  [52.1, ['high_consumption']],
])('%d L over a distance that usually takes 40 L warns of %j', (litres, expectedKinds) => {
  const rows = [...toRows([10_000, 10_500, 11_000]), [11_500, litres]];
  expect(listLastWarningKinds(rows)).toEqual(expectedKinds);
});

test('one earlier interval is too few to call a consumption high', () => {
  expect(listLastWarningKinds(toRows([10_000, 10_500, 10_600]))).toEqual([]);
});

test('petrol in a diesel vehicle warns', () => {
  expect(listLastWarningKinds([[10_000, 40, { fuelType: 'petrol' }]])).toEqual(['other_fuel']);
});
