import { calculateTotalUv } from '@fuel-card/domain/shop';
import { auditChecks } from '../src/features.ts';
import { queryRows } from '../src/platform/database/connection.ts';
import { createSmsSession, PIN, readHome } from './fixtures.ts';
import { requireSuccess } from './http-client.ts';

export async function readBalance(holder) {
  return (await readHome(holder)).balanceUv;
}

export async function listItems(client, path) {
  return (await requireSuccess(client.get(path))).items;
}

/** Follows the cursors of `path`, which has no query, to the last page. */
export async function listAllItems(client, path, cursor = '') {
  const { items, nextCursor } = await requireSuccess(client.get(`${path}?cursor=${cursor}`));
  return nextCursor ? [...items, ...(await listAllItems(client, path, nextCursor))] : items;
}

export function sendTransfer(
  sender,
  { phone },
  amountUv,
  { pin = PIN, note = undefined, ...options } = {},
) {
  return sender.post('/transfers', { phone, amountUv, note, pin }, options);
}

export function setBudget(holder, budget) {
  const defaults = { monthlyLimitUv: null, perTxLimitUv: null, mode: 'block', pin: PIN };
  return holder.put('/budget', { ...defaults, ...budget });
}

export function convertPoints(holder, points, amountUv, { pin = PIN, ...options } = {}) {
  return holder.post('/points/conversions', { points, amountUv, pin }, options);
}

export async function createShopItem(server, fields = {}) {
  const defaults = { name: 'Engine oil', priceUv: 1_000, stock: 10 };
  const [item] = await server.database('shopItems').insert({ ...defaults, ...fields }, '*');
  return item;
}

export async function readStock(server, { id }) {
  return (await server.database('shopItems').where({ id }).first()).stock;
}

/** Each of `items` is a shop item, with a `qty` unless it is 1. */
export function placeOrder(holder, pickupStationId, items, { pin = PIN, ...options } = {}) {
  const lines = items.map((item) => ({ qty: 1, ...item }));
  const checkout = {
    items: lines.map(({ id, qty }) => ({ itemId: id, qty })),
    totalUv: calculateTotalUv(lines),
    pickupStationId,
    pin,
  };
  return holder.post('/orders', checkout, options);
}

export function requestRefund(holder, amountUv, { pin = PIN } = {}) {
  return holder.post('/refunds', { amountUv, pin });
}

export function deleteAccount(holder, { pin = PIN, ...options } = {}) {
  return holder.post('/account/deletion', { pin }, options);
}

/** Signs `holder` in on another device. */
export async function addDevice(server, holder) {
  const session = await createSmsSession(server, holder.phone);
  await requireSuccess(session.post('/pin/verify', { pin: PIN }));
  return session;
}

/** The rows that an audit check finds after `plantFault`, whose changes are then rolled back. */
export async function findPlantedFault(server, checkName, plantFault) {
  const transaction = await server.database.transaction();
  try {
    await plantFault(transaction);
    return await queryRows(transaction, auditChecks.find(({ name }) => name === checkName).sql);
  } finally {
    await transaction.rollback();
  }
}
