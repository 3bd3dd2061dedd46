import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { createHolder, creditCard, readHome, setPointsRule } from '../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';
import {
  convertPoints,
  createShopItem,
  placeOrder,
  readStock,
  requestRefund,
  sendTransfer,
  setBudget,
} from '../../testing/wallet-fixtures.ts';
import {
  applyConversion,
  applySale,
  applySaleRefund,
  applyTransfer,
  createModelCard,
  UV_PER_POINT,
} from '../../testing/wallet-model.ts';

const OPENING_BALANCE_UV = 30_000;

const server = useTestServer();
const seenOutcomes = new Set();

function expectOutcome({ status, body }, expected) {
  expect(status === 200 ? 'ok' : body.code).toBe(expected);
  seenOutcomes.add(expected);
}

/** Each action is applied to both the server and the model. */
const ACTIONS = {
  async topUpCard({ holder, card }, { amountUv }) {
    await creditCard(server, holder, amountUv);
    card.balanceUv += amountUv;
  },
  async buyFuel({ holder, card }, { amountUv, terminal }) {
    expectOutcome(await payForFuel(holder, terminal, amountUv), applySale(card, amountUv));
  },
  async sendTransfer({ holder, card }, { amountUv, recipient }) {
    const response = await sendTransfer(holder, recipient.holder, amountUv);
    expectOutcome(response, applyTransfer(card, recipient.card, amountUv));
  },
  async placeOrder({ holder, card, orders }, { qty, item, terminal }) {
    const totalUv = qty * item.priceUv;
    const expected = qty > item.stock ? 'out_of_stock' : applySale(card, totalUv);
    const response = await placeOrder(holder, terminal.stationId, [{ ...item, qty }]);
    expectOutcome(response, expected);
    if (expected !== 'ok') return;
    item.stock -= qty;
    orders.push({ id: response.body.id, qty, totalUv });
  },
  async cancelOrder({ holder, card, orders }, { item }) {
    const order = orders.shift();
    if (!order) return;
    expectOutcome(
      await holder.post(`/orders/${order.id}/cancel`),
      applySaleRefund(card, order.totalUv),
    );
    item.stock += order.qty;
  },
  async convertPoints({ holder, card }, { points }) {
    expectOutcome(
      await convertPoints(holder, points, points * UV_PER_POINT),
      applyConversion(card, points),
    );
  },
  async setBudget({ holder, card }, { budget }) {
    expectOutcome(await setBudget(holder, budget), 'ok');
    card.budget = budget;
  },
  async requestRefund({ holder, card, refunds }) {
    if (card.balanceUv === 0) return;
    const response = await requestRefund(holder, card.balanceUv);
    expectOutcome(response, 'ok');
    refunds.push({ id: response.body.id, amountUv: card.balanceUv });
    card.balanceUv = 0;
  },
  async cancelRefund({ holder, card, refunds }) {
    const refund = refunds.shift();
    if (!refund) return;
    expectOutcome(await holder.post(`/refunds/${refund.id}/cancel`), 'ok');
    card.balanceUv += refund.amountUv;
  },
};

const amountArbitrary = fc.integer({ min: 100, max: 20_000 });

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  actorIndex: fc.constantFrom(0, 1),
  amountUv: amountArbitrary,
  points: fc.integer({ min: 95, max: 130 }),
  qty: fc.integer({ min: 1, max: 3 }),
  budget: fc.record({
    monthlyLimitUv: fc.option(fc.integer({ min: 10_000, max: 60_000 })),
    perTxLimitUv: fc.option(amountArbitrary),
    mode: fc.constantFrom('warn', 'block'),
  }),
});

async function createActor() {
  const holder = await createHolder(server, { balanceUv: OPENING_BALANCE_UV });
  return { holder, card: createModelCard(OPENING_BALANCE_UV), orders: [], refunds: [] };
}

async function runSteps(steps) {
  const actors = [await createActor(), await createActor()];
  const terminal = await createTerminal(server);
  const item = await createShopItem(server, { priceUv: 6_550, stock: 4 });
  for (const { action, actorIndex, ...input } of steps) {
    const recipient = actors[1 - actorIndex];
    await ACTIONS[action](actors[actorIndex], { ...input, recipient, terminal, item });
    const homes = await Promise.all(actors.map(({ holder }) => readHome(holder)));
    expect(homes).toMatchObject(actors.map(({ card }) => card));
  }
  expect(await readStock(server, item)).toBe(item.stock);
}

test('random operations agree with the model, and end with a clean audit', async () => {
  await setPointsRule(server);
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }));
  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 20270110, numRuns: 8 });

  expect([...seenOutcomes].sort()).toEqual([
    'insufficient_balance',
    'invalid_request',
    'ok',
    'out_of_stock',
    'over_budget',
  ]);
  expect(await server.audit()).toEqual([]);
});
