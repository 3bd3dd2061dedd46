import { DAY_SECONDS } from '@fuel-card/domain/time';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { createHolder, listNotices, readHome, WRONG_PIN } from '../../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import {
  createShopItem,
  placeOrder,
  requestRefund,
  sendTransfer,
  setBudget,
} from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let terminal;
let recipient;
let holder;

beforeAll(async () => {
  terminal = await createTerminal(server);
  recipient = await createHolder(server);
});

beforeEach(async () => {
  holder = await createHolder(server, { balanceUv: 10_000 });
});

function spendUv(amountUv) {
  return sendTransfer(holder, recipient, amountUv);
}

async function buyItem(priceUv) {
  return placeOrder(holder, terminal.stationId, [await createShopItem(server, { priceUv })]);
}

async function countBudgetAlerts() {
  const notices = await listNotices(server, holder);
  return notices.filter(({ title }) => title === 'Monthly budget').length;
}

test('a saved budget is on Home', async () => {
  const budget = { monthlyLimitUv: 2_000, perTxLimitUv: 500, mode: 'block' };
  await setBudget(holder, budget);
  expect((await readHome(holder)).budget).toEqual(budget);
});

test('a wrong PIN changes no budget', async () => {
  const { body } = await setBudget(holder, { monthlyLimitUv: 2_000, pin: WRONG_PIN });
  expect(body).toMatchObject({ code: 'wrong_pin', attemptsLeft: 4 });
  expect((await readHome(holder)).budget.monthlyLimitUv).toBeNull();
});

describe('with a blocking monthly limit of 2,000 and 1,900 spent', () => {
  beforeEach(async () => {
    await spendUv(1_900);
    await setBudget(holder, { monthlyLimitUv: 2_000 });
  });

  test.each([
    ['fuel payment', () => payForFuel(holder, terminal, 200)],
    ['transfer', () => spendUv(200)],
    ['purchase', () => buyItem(200)],
  ])('a %s of 200 is over budget', async (_, sendDebit) => {
    expect((await sendDebit()).body).toMatchObject({ code: 'over_budget', reason: 'monthly' });
    expect(await readHome(holder)).toMatchObject({ balanceUv: 8_100, monthSpendUv: 1_900 });
  });

  test('reaching the limit exactly is allowed', async () => {
    expect((await spendUv(100)).status).toBe(200);
  });

  test('a refund request is not spend', async () => {
    expect((await requestRefund(holder, 8_100)).status).toBe(200);
  });
});

test.each([
  [10_001, { code: 'insufficient_balance' }],
  [3_001, { code: 'over_budget', reason: 'per_transaction' }],
  [3_000, { code: 'over_budget', reason: 'monthly' }],
])('a debit of %i gets the first refusal that applies: %j', async (amountUv, expected) => {
  await setBudget(holder, { monthlyLimitUv: 2_000, perTxLimitUv: 3_000 });
  expect((await spendUv(amountUv)).body).toMatchObject(expected);
});

test('in warn mode the debit proceeds, and its alert says "over budget"', async () => {
  await setBudget(holder, { perTxLimitUv: 100, mode: 'warn' });
  expect((await spendUv(200)).body).toMatchObject({ status: 'succeeded', isOverBudget: true });
  expect((await listNotices(server, holder))[0].body).toContain('over budget');
});

describe('the 80% notice', () => {
  beforeEach(async () => {
    await setBudget(holder, { monthlyLimitUv: 2_000 });
  });

  test('is not sent just below the threshold', async () => {
    await spendUv(1_599);
    expect(await countBudgetAlerts()).toBe(0);
  });

  test('is sent once in a month', async () => {
    await spendUv(1_600);
    await spendUv(100);
    expect(await countBudgetAlerts()).toBe(1);
  });

  test('is sent again in the next month', async () => {
    await spendUv(1_600);
    await server.advanceClock(25 * DAY_SECONDS);
    await spendUv(1_600);
    expect(await countBudgetAlerts()).toBe(2);
  });
});
