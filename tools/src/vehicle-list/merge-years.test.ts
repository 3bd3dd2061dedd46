import { expect, test } from '@jest/globals';
import { mergeYears } from './merge-years.ts';

const COROLLA = { make: 'toyota', model: 'Corolla', trim: '1.6', year: 2015, lPer100km: 6.4 };

test('consecutive years with the same rating become one record', () => {
  const records = [2015, 2016, 2017].map((year) => ({ ...COROLLA, year }));

  expect(mergeYears(records)).toEqual([{ ...COROLLA, lastYear: 2017 }]);
});

test.each([{ year: 2017 }, { year: 2016, lPer100km: 6.5 }])('%j stays apart', (changes) => {
  const records = [COROLLA, { ...COROLLA, ...changes }];

  expect(mergeYears(records)).toEqual(records);
});
