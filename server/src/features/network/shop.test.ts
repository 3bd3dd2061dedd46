import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { createHolder, createStation } from '../../../testing/fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { createStaff, listStaffLog } from '../../../testing/staff-fixtures.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import {
  createShopItem,
  listItems,
  placeOrder,
  readBalance,
  readStock,
} from '../../../testing/wallet-fixtures.ts';

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const server = useTestServer();
let admin, holder, station;

beforeAll(async () => {
  admin = await createStaff(server);
  holder = await createHolder(server, { balanceUv: 100_000 });
  station = await createStation(server);
});

function buyItem(item) {
  return requireSuccess(placeOrder(holder, station.id, [item]));
}

function changeStock({ id }, quantityChange, options?) {
  return admin.post(`/staff/shop-items/${id}/stock-changes`, { quantityChange }, options);
}

describe('items and stock', () => {
  test('a new item shows in the shop', async () => {
    const fields = { name: 'Coolant', priceUv: 2_500, stock: 3 };
    await requireSuccess(admin.post('/staff/shop-items', { ...fields, active: true }));
    expect(await listItems(holder, '/shop/items')).toContainEqual(expect.objectContaining(fields));
  });

  test('a delivery and an edit lose no concurrent sale', async () => {
    const item = await createShopItem(server, { stock: 10 });
    await Promise.all([
      buyItem(item),
      requireSuccess(changeStock(item, 20)),
      requireSuccess(admin.patch(`/staff/shop-items/${item.id}`, { name: 'Oil 5 L' })),
      buyItem(item),
    ]);
    expect(await readStock(server, item)).toBe(28);
  });

  test('a repeated key changes the stock once', async () => {
    const item = await createShopItem(server, { stock: 10 });
    const key = randomUUID();
    await Promise.all([changeStock(item, 5, { key }), changeStock(item, 5, { key })]);
    expect(await readStock(server, item)).toBe(15);
  });

  test('staff can resolve their own key', async () => {
    const key = randomUUID();
    await changeStock(await createShopItem(server, { stock: 10 }), 5, { key });
    const { body } = await admin.post(`/operations/${key}/resolve`);
    expect(body).toEqual({ outcome: 'done', result: { stock: 15 } });
  });

  test('stock cannot fall below zero', async () => {
    const { body } = await changeStock(await createShopItem(server, { stock: 2 }), -3);
    expect(body).toMatchObject({ code: 'out_of_stock', figures: { stock: 2 } });
  });
});

describe('orders', () => {
  test('an order is found by its receipt number', async () => {
    const { id, receiptNumber } = await buyItem(await createShopItem(server));
    expect(await listItems(admin, `/staff/orders?q=${receiptNumber}`)).toMatchObject([{ id }]);
  });

  test('a cancellation refunds the holder only once a second person approves it', async () => {
    const { id: orderId } = await buyItem(await createShopItem(server, { priceUv: 1_000 }));
    const balanceUv = await readBalance(holder);
    const request = { reason: 'Item damaged', reference: 'TICKET-1', details: { orderId } };
    const support = await createStaff(server, 'support');
    const { id } = await requireSuccess(
      support.post('/staff/approvals/order-cancellation', request),
    );
    expect(await readBalance(holder)).toBe(balanceUv);
    await requireSuccess(admin.post(`/staff/approvals/order-cancellation/${id}/approve`));
    expect(await readBalance(holder)).toBe(balanceUv + 1_000);
  });

  test('marking an order ready twice is logged once', async () => {
    const { id } = await buyItem(await createShopItem(server));
    const support = await createStaff(server, 'support');
    await requireSuccess(support.post(`/staff/orders/${id}/ready`));
    await requireSuccess(support.post(`/staff/orders/${id}/ready`));
    expect((await holder.get(`/orders/${id}`)).body.status).toBe('ready');
    expect(await listStaffLog(server, support)).toMatchObject([{ cardId: holder.cardId }]);
  });
});

describe('pictures', () => {
  test('anyone can download a picture, with the type of its content', async () => {
    const { url } = await requireSuccess(admin.post('/staff/pictures', { base64: PNG_BASE64 }));
    const response = await fetch(server.url + url);
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(response.headers.get('x-content-type-options')).toBe('nosniff');
    expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(PNG_BASE64);
  });

  test('an SVG file is refused', async () => {
    const { body } = await admin.post('/staff/pictures', { base64: btoa('<svg></svg>') });
    expect(body.reason).toBe('not_a_picture');
  });
});
