import { expect, test } from '@jest/globals';
import { FUEL_TRANSACTION, HOME } from '../../testing/fixtures.ts';
import { applyTransaction } from './home-query.ts';

test("a sale updates the balance, the points and the month's spend", () => {
  expect(applyTransaction(HOME, FUEL_TRANSACTION)).toMatchObject({
    balanceUv: 1900,
    availableUv: 1900,
    pointsBalance: 30,
    monthSpendUv: 3000,
    recent: [FUEL_TRANSACTION],
  });
});

test('a transaction that Home already shows is not counted again', () => {
  const home = applyTransaction(HOME, FUEL_TRANSACTION);

  expect(applyTransaction(home, FUEL_TRANSACTION)).toBe(home);
});

test('a failed transaction is listed, and changes no figure', () => {
  const failed = { ...FUEL_TRANSACTION, status: 'failed' };

  expect(applyTransaction(HOME, failed)).toEqual({ ...HOME, recent: [failed] });
});
