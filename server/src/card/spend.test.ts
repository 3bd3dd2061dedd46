import { expect, test } from '@jest/globals';
import { getCardMonth } from './spend.ts';

const KATHMANDU_CARD = { timeZone: 'Asia/Kathmandu', month: '2026-12' };
const KATHMANDU_MIDNIGHT = new Date('2027-01-31T18:15:00Z');

test("a card's month changes exactly at its own midnight", () => {
  expect(getCardMonth(KATHMANDU_CARD, new Date('2027-01-31T18:14:59.999Z'))).toBe('2027-01');
  expect(getCardMonth(KATHMANDU_CARD, KATHMANDU_MIDNIGHT)).toBe('2027-02');
});

test('two cards can be in different months at one instant', () => {
  expect(getCardMonth(KATHMANDU_CARD, KATHMANDU_MIDNIGHT)).toBe('2027-02');
  expect(getCardMonth({ ...KATHMANDU_CARD, timeZone: 'UTC' }, KATHMANDU_MIDNIGHT)).toBe('2027-01');
});
