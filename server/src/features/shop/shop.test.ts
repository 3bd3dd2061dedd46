import { randomUUID } from 'node:crypto';
import { DAY_SECONDS } from '@fuel-card/domain/time';
import { beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import {
  createHolder,
  createStation,
  listNotices,
  readHome,
  setPointsRule,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import { createTerminal } from '../../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import {
  convertPoints,
  createShopItem,
  findPlantedFault,
  listItems,
  placeOrder,
  readBalance,
  readStock,
} from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let terminal;
let holder;
let item;

beforeAll(async () => {
  await setPointsRule(server);
});

beforeEach(async () => {
  [terminal, holder, item] = await Promise.all([
    createTerminal(server),
    createHolder(server, { balanceUv: 12_000 }),
    createShopItem(server, { priceUv: 5_000, stock: 3 }),
  ]);
});

function orderItems(items, options?) {
  return placeOrder(holder, terminal.stationId, items, options);
}

function updateItem(changes) {
  return server.database('shopItems').where({ id: item.id }).update(changes);
}

test('the catalogue lists sold-out items last', async () => {
  await createShopItem(server, { name: 'Air filter', stock: 0 });
  expect((await listItems(holder, '/shop/items')).at(-1).stock).toBe(0);
});

test('the catalogue shows an edit made in the database', async () => {
  await updateItem({ priceUv: 4_500, stock: 0, imageUrl: '/oil.png' });
  expect(await listItems(holder, '/shop/items')).toContainEqual({
    id: item.id,
    name: 'Engine oil',
    priceUv: 4_500,
    stock: 0,
    imageUrl: '/oil.png',
  });
});

describe('a checkout', () => {
  test('debits the total and earns points', async () => {
    await orderItems([{ ...item, qty: 2 }, await createShopItem(server, { priceUv: 500 })]);
    expect(await readHome(holder)).toMatchObject({
      balanceUv: 1_500,
      pointsBalance: 105,
      monthSpendUv: 10_500,
    });
  });

  test('takes the items out of stock', async () => {
    await orderItems([{ ...item, qty: 2 }]);
    expect(await readStock(server, item)).toBe(1);
  });

  test.each([
    [
      'above the stock',
      () => orderItems([{ ...item, qty: 4 }]),
      { code: 'out_of_stock', figures: { stock: 3 } },
    ],
    [
      'with an unknown item',
      () => orderItems([item, { ...item, id: randomUUID() }]),
      { code: 'out_of_stock' },
    ],
    [
      'with an item on two lines',
      () => orderItems([item, { ...item, id: item.id.toUpperCase() }]),
      { code: 'invalid_request' },
    ],
    [
      'above the balance',
      () => orderItems([{ ...item, qty: 3 }]),
      { code: 'insufficient_balance' },
    ],
    [
      'at an outdated price',
      () => orderItems([{ ...item, priceUv: 4_000 }]),
      { code: 'figures_changed', figures: { totalUv: 5_000 } },
    ],
    ['with a wrong PIN', () => orderItems([item], { pin: WRONG_PIN }), { code: 'wrong_pin' }],
  ])('%s is refused and moves nothing', async (_, sendRequest, expected) => {
    expect((await sendRequest()).body).toMatchObject(expected);
    expect(await readBalance(holder)).toBe(12_000);
    expect(await readStock(server, item)).toBe(3);
  });

  test('is refused for an item that is no longer on sale', async () => {
    await updateItem({ active: false });
    expect((await orderItems([item])).body.code).toBe('out_of_stock');
  });

  test('is refused at an inactive station', async () => {
    const station = await createStation(server, { active: false });
    expect((await placeOrder(holder, station.id, [item])).body.reason).toBe('station_inactive');
  });
});

describe('an order of 10,000', () => {
  let order;

  beforeEach(async () => {
    const { id } = await requireSuccess(orderItems([{ ...item, qty: 2 }]));
    order = await requireSuccess(holder.get(`/orders/${id}`));
  });

  const cancelOrder = () => holder.post(`/orders/${order.id}/cancel`);
  const markReady = () => terminal.post(`/terminal/orders/${order.id}/ready`);
  const collectOrder = (code) => terminal.post(`/terminal/orders/${order.id}/collect`, { code });

  test('is listed with its station, its code and the prices that were paid', async () => {
    await updateItem({ name: 'Renamed', priceUv: 1 });
    expect(await listItems(holder, '/orders')).toMatchObject([
      {
        status: 'placed',
        pickupStationName: 'Cotonou Marina',
        pickupCode: expect.stringMatching(/^\d{6}$/),
        items: [{ itemId: item.id, name: 'Engine oil', qty: 2, priceUv: 5_000 }],
      },
    ]);
  });

  test('returns the money and the stock, and takes the points back, when cancelled', async () => {
    await cancelOrder();
    expect(await readHome(holder)).toMatchObject({
      balanceUv: 12_000,
      pointsBalance: 0,
      monthSpendUv: 0,
    });
    expect(await readStock(server, item)).toBe(3);
  });

  test('is refunded less the value of its points if they were converted', async () => {
    await convertPoints(holder, 100, 500);
    expect((await cancelOrder()).body).toMatchObject({
      amountUv: 9_500,
      pointsDeductionUv: 500,
      balanceAfterUv: 12_000,
    });
  });

  test('is refunded after its item was deleted', async () => {
    await server.database('shopItems').where({ id: item.id }).delete();
    expect((await cancelOrder()).body.amountUv).toBe(10_000);
  });

  test('is refunded once', async () => {
    await cancelOrder();
    expect((await cancelOrder()).body.reason).toBe('order_cancelled');
  });

  test('cannot be cancelled by another holder', async () => {
    const otherHolder = await createHolder(server);
    expect((await otherHolder.post(`/orders/${order.id}/cancel`)).body.code).toBe('not_found');
  });

  test('is on the terminal without its code or its holder', async () => {
    const { id, receiptNumber, status, items, totalUv, createdAt } = order;
    expect(await listItems(terminal, '/terminal/orders')).toEqual([
      { id, receiptNumber, status, items, totalUv, createdAt },
    ]);
  });

  test("is not_found for another station's terminal", async () => {
    terminal = await createTerminal(server);
    expect((await collectOrder(order.pickupCode)).body.code).toBe('not_found');
  });

  test('alerts the holder once when marked ready twice', async () => {
    await markReady();
    await markReady();
    const notices = await listNotices(server, holder);
    expect(notices.filter(({ title }) => title === 'Order ready')).toHaveLength(1);
  });

  test('is handed over against its code, typed with a space', async () => {
    await markReady();
    const { body } = await collectOrder(order.pickupCode.replace(/^\d{3}/, '$& '));
    expect(body.status).toBe('collected');
  });

  test('cannot be cancelled once collected', async () => {
    await collectOrder(order.pickupCode);
    expect((await cancelOrder()).body.reason).toBe('order_collected');
  });

  test('cannot be collected once cancelled', async () => {
    await cancelOrder();
    expect((await collectOrder(order.pickupCode)).body.reason).toBe('order_cancelled');
  });

  test('compares 5 of 10 parallel wrong codes', async () => {
    const responses = await Promise.all(range(10).map(() => collectOrder('0')));
    expect(countOutcomes(responses)).toEqual({ code_invalid: 5, rate_limited: 5 });
  });

  test('refuses its own code for 30 minutes after 5 wrong ones', async () => {
    await Promise.all(range(5).map(() => collectOrder('0')));
    await server.advanceClock(1_799);
    expect((await collectOrder(order.pickupCode)).body.code).toBe('rate_limited');
    await server.advanceClock(1);
    expect((await collectOrder(order.pickupCode)).status).toBe(200);
  });

  test('fails the audit if it is cancelled without a refund', async () => {
    const violations = await findPlantedFault(server, 'orders', (database) =>
      database('orders').where({ id: order.id }).update({ status: 'cancelled' }),
    );
    expect(violations).toMatchObject([{ orderId: order.id }]);
  });

  test("frees none of the next month's budget when cancelled then", async () => {
    await server.advanceClock(25 * DAY_SECONDS);
    await orderItems([await createShopItem(server, { priceUv: 500 })]);
    await requireSuccess(cancelOrder());
    expect((await readHome(holder)).monthSpendUv).toBe(500);
  });
});
