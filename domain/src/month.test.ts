import { expect, test } from '@jest/globals';
import { addMonths, countDaysLeftInMonth, getMonth } from './month.ts';

const END_OF_JANUARY = new Date('2027-01-31T23:30:00Z');

test.each([
  ['Africa/Porto-Novo', '2027-02', 28],
  ['Africa/Abidjan', '2027-01', 1],
])('in %s, 23:30 UTC on 31 January is in %s, with %i days left', (timeZone, month, dayCount) => {
  expect(getMonth(END_OF_JANUARY, timeZone)).toBe(month);
  expect(countDaysLeftInMonth(END_OF_JANUARY, timeZone)).toBe(dayCount);
});

test('addMonths crosses the start of a year', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});
