import { expect, test } from '@jest/globals';
import { parseQuantity } from './quantity-entry.ts';

test.each(['7000', '7 000', '7\u202F000', '7.000', '7,000'])(
  'the amount %j at 700 is 10 litres',
  (text) => {
    expect(parseQuantity({ field: 'amount', text }, 700).value).toEqual({
      amountUv: 7_000,
      litres: '10',
    });
  },
);

test.each(['2,5', '2.5', ' 2,50 '])('%j litres at 700 cost 1,750', (text) => {
  expect(parseQuantity({ field: 'litres', text }, 700).value).toEqual({
    amountUv: 1_750,
    litres: '2.5',
  });
});

test.each([
  ['amount', '', 'empty'],
  ['amount', '10,5', 'has_decimals'],
  ['amount', '1', 'too_small'],
  ['amount', '900 000 000', 'too_large'],
  ['litres', '0', 'too_small'],
  ['litres', 'ten', 'not_a_number'],
])('the %s %j is refused as %s', (field, text, problem) => {
  expect(parseQuantity({ field, text }, 700).problem).toBe(problem);
});
