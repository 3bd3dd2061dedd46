import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { createHolder, readHome, setPointsRule, WRONG_PIN } from '../../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { convertPoints } from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let terminal;
let holder;

beforeAll(async () => {
  terminal = await createTerminal(server);
});

beforeEach(async () => {
  await setPointsRule(server);
  holder = await createHolder(server, { balanceUv: 15_000 });
  await payForFuel(holder, terminal, 12_000);
});

test('the balance comes with the rule', async () => {
  expect((await holder.get('/points')).body).toEqual({
    pointsBalance: 120,
    pointsPerUvSpent: '0.01',
    uvPerPoint: '5',
    minConvert: 100,
  });
});

test('120 points at 5 become 600 UV', async () => {
  await convertPoints(holder, 120, 600);
  expect(await readHome(holder)).toMatchObject({
    balanceUv: 3_600,
    pointsBalance: 0,
    monthSpendUv: 12_000,
  });
});

test('100 points at 1.15 are exactly 115 UV', async () => {
  await setPointsRule(server, { uvPerPoint: '1.15' });
  expect((await convertPoints(holder, 100, 115)).body.amountUv).toBe(115);
});

test('3,000 UV at 0.009 earn exactly 27 points', async () => {
  await setPointsRule(server, { pointsPerUvSpent: '0.009' });
  expect((await payForFuel(holder, terminal, 3_000)).body.pointsEarned).toBe(27);
});

test.each([
  [
    'below the minimum',
    () => convertPoints(holder, 99, 495),
    { fields: { points: 'below_minimum' } },
  ],
  [
    'above the points balance',
    () => convertPoints(holder, 121, 605),
    { code: 'insufficient_balance', reason: 'points' },
  ],
  [
    'at an outdated rate',
    () => convertPoints(holder, 120, 720),
    { code: 'figures_changed', figures: { amountUv: 600 } },
  ],
  [
    'with a wrong PIN',
    () => convertPoints(holder, 120, 600, { pin: WRONG_PIN }),
    { code: 'wrong_pin' },
  ],
])('a conversion %s is refused and moves nothing', async (_, sendRequest, expected) => {
  expect((await sendRequest()).body).toMatchObject(expected);
  expect(await readHome(holder)).toMatchObject({ balanceUv: 3_000, pointsBalance: 120 });
});

test('points worth less than 1 UV are not converted', async () => {
  await setPointsRule(server, { uvPerPoint: '0.001' });
  expect((await convertPoints(holder, 120, 1)).body.fields).toEqual({ points: 'zero_value' });
});
