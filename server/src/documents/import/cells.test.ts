import { describe, expect, test } from '@jest/globals';
import {
  createDecimalParser,
  createIdentifierParser,
  detectDecimalSeparator,
  parseAmountCell,
} from './cells.ts';
import { createDayParser, detectDateOrder } from './date-cells.ts';

function getOutcome(result) {
  return result.isValid ? result.value : result.problem;
}

describe('amounts', () => {
  test.each([
    5000,
    '5000',
    '5 000',
    '5,000',
    '5.000',
    "5'000",
    '5000.00',
    '5 000,00',
    '5,000.00',
    '5.000,0',
    '5000.000',
    '5E+3',
    '5 000 F CFA',
    'XOF 5,000',
    '+5000',
    '５０００',
  ])('%p is 5000', (cell) => {
    expect(getOutcome(parseAmountCell(cell, {}))).toBe(5_000);
  });

  test.each([
    ['10,5', 'has_decimals'],
    [5.125, 'has_decimals'],
    ['-5000', 'negative'],
    ['(5,000)', 'negative'],
    ['#REF!', 'not_a_number'],
    ['5000 EUR', 'not_a_number'],
    ['2000000000', 'too_large'],
  ])('%p is refused as %s', (cell, problem) => {
    expect(getOutcome(parseAmountCell(cell, {}))).toBe(problem);
  });

  test('1,149 is ambiguous in a column that also has 0,999', () => {
    const decimalSeparator = detectDecimalSeparator(['1,149', '0,999']);
    expect(getOutcome(parseAmountCell('1,149', { decimalSeparator }))).toBe('ambiguous_number');
  });
});

test.each([
  ['6,35', '6.350000'],
  ['−2.9676114°', '-2.967611'],
  [6.3500000000001, '6.350000'],
  ['91', 'out_of_range'],
  ['6.350.1', 'not_a_number'],
])('the latitude %p gives %s', (cell, expected) => {
  const parseLatitude = createDecimalParser({ min: -90, max: 90, decimalCount: 6 });
  expect(getOutcome(parseLatitude(cell, {}))).toBe(expected);
});

test.each([
  ['1 234 567', '1234567'],
  ['1234567.0', '1234567'],
  ['="001234"', '001234'],
  ['MP270110.0900.A12345', 'MP270110.0900.A12345'],
  ['1.23457E+12', 'rounded_identifier'],
  [1.234567890123456e18, 'rounded_identifier'],
])('the identifier %p gives %s', (cell, expected) => {
  expect(getOutcome(createIdentifierParser(100)(cell, {}))).toBe(expected);
});

describe('days', () => {
  const parseFebruaryDay = createDayParser({ firstDay: '2027-02-01', lastDay: '2027-02-28' });
  const parseDayOfYear = createDayParser({ firstDay: '2027-01-01', lastDay: '2027-12-31' });

  test.each([
    '2027-02-03',
    '2027-02-03T10:00:00Z',
    '2027/2/3',
    '20270203',
    '03/02/2027 10:00',
    '2/3/2027',
    '03.02.27',
    '3 févr. 2027',
    '03-Feb-27',
    'February 3, 2027',
    46421.5,
  ])('%p is 3 February in a February file', (cell) => {
    expect(getOutcome(parseFebruaryDay(cell, {}))).toBe('2027-02-03');
  });

  test.each([
    ['30/02/2027', 'not_a_date'],
    ['2027-03-15', 'outside_period'],
  ])('%p is refused as %s', (cell, problem) => {
    expect(getOutcome(parseFebruaryDay(cell, {}))).toBe(problem);
  });

  test('a date with two readings in the period is ambiguous', () => {
    expect(getOutcome(parseDayOfYear('03/02/2027', {}))).toBe('ambiguous_date');
  });

  test("another cell shows the column's order", () => {
    const dateOrder = detectDateOrder(['03/02/2027', '03/25/2027']);
    expect(getOutcome(parseDayOfYear('03/02/2027', { dateOrder }))).toBe('2027-03-02');
  });
});
