import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { quoteTopUp, quoteTopUpForNet } from './fees.ts';

test.each([
  [5_000, '2', 100],
  [3_000, '1.1', 33],
  [101, '2', 3],
  [5_000, '0', 0],
])('%i at %s percent has a fee of %i', (amount, ratePercent, feeUv) => {
  expect(quoteTopUp(amount, ratePercent)).toEqual({ amount, feeUv, netUv: amount - feeUv });
});

test('2,000 net at 2% costs 2,041', () => {
  expect(quoteTopUpForNet(2_000, '2')).toEqual({ amount: 2_041, feeUv: 41, netUv: 2_000 });
});

test('the quote for a net amount is the smallest that credits it', () => {
  const netAmounts = fc.integer({ min: 1, max: 10_000_000 });
  const rates = fc
    .integer({ min: 0, max: 5_000 })
    .map((hundredths) => (hundredths / 100).toFixed(2));
  const property = fc.property(netAmounts, rates, (netUv, ratePercent) => {
    const quote = quoteTopUpForNet(netUv, ratePercent);
    expect(quote.netUv).toBe(netUv);
    expect(quoteTopUp(quote.amount - 1, ratePercent).netUv).toBeLessThan(netUv);
  });
  fc.assert(property, { seed: 1 });
});
