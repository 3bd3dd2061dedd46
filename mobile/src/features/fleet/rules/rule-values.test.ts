import { expect, test } from '@jest/globals';
import { findHoursProblems, parseClockTime, toRules, toRuleValues } from './rule-values.ts';

test.each(['06:30', '6h30', '6 H 30', '6.30', '6,30', '630', '0630'])('%s is 06:30', (text) => {
  expect(parseClockTime(text)).toBe(390);
});

test.each(['6.5', '6:60', '25', '6pm', ''])('"%s" is not a time', (text) => {
  expect(parseClockTime(text)).toBeUndefined();
});

test('a start time needs an end time', () => {
  expect(findHoursProblems({ start: '6', end: '' })).toEqual({ end: 'invalidTime' });
});

test.each([
  { limitsUv: {} },
  {
    limitsUv: { sale: 1, day: 2, week: 3, month: 4 },
    litresPerFill: '40.5',
    fuelType: 'diesel',
    dayIndexes: [0, 4],
    hours: { startMinute: 1320, endMinute: 0 },
    stationIds: ['station-id'],
  },
])('saving an untouched form keeps the rules %#', (rules) => {
  expect(toRules(toRuleValues(rules))).toEqual(rules);
});
