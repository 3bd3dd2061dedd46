import { beforeAll, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import { createHolder, readHome, setPointsRule } from '../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../testing/http-client.ts';
import { useTestServer } from '../../testing/test-server.ts';
import {
  convertPoints,
  createShopItem,
  deleteAccount,
  placeOrder,
  readBalance,
  readStock,
  sendTransfer,
  setBudget,
} from '../../testing/wallet-fixtures.ts';
import { queryRows } from '../platform/database/connection.ts';

const server = useTestServer();
let urls;
let terminal;

beforeAll(async () => {
  await setPointsRule(server);
  urls = [server.url, await server.startSecondProcess()];
  terminal = await createTerminal(server);
});

/** Sends the requests at once, alternating between the two server processes. */
async function raceRequests(requestCount, sendRequest) {
  const requests = range(requestCount).map((index) => sendRequest({ url: urls[index % 2] }, index));
  return countOutcomes(await Promise.all(requests));
}

function createHolders(holderCount, balanceUv) {
  return Promise.all(range(holderCount).map(() => createHolder(server, { balanceUv })));
}

/** The runner retries a deadlock, so only PostgreSQL's own counter shows one. */
async function countDeadlocks() {
  const sql = 'select deadlocks from pg_stat_database where datname = current_database()';
  return (await queryRows(server.database, sql))[0].deadlocks;
}

test('20 debits of 1,500 on 1,900 let one through', async () => {
  const [sender, recipient] = await createHolders(2, 1_900);
  const item = await createShopItem(server, { priceUv: 1_500 });
  const outcomes = await raceRequests(20, (options, index) =>
    index % 4 < 2
      ? sendTransfer(sender, recipient, 1_500, options)
      : placeOrder(sender, terminal.stationId, [item], options),
  );
  expect(outcomes).toEqual({ ok: 1, insufficient_balance: 19 });
  expect(await readBalance(sender)).toBe(400);
});

test('500 transfers each way end with no deadlock', async () => {
  const [first, second] = await createHolders(2, 100_000);
  const sendEitherWay = (options, index) =>
    index % 4 < 2
      ? sendTransfer(first, second, 100, options)
      : sendTransfer(second, first, 101, options);
  // In rounds, because 1,000 connections at once overflow a small listen backlog.
  for (let round = 0; round < 10; round += 1) {
    expect(await raceRequests(100, sendEitherWay)).toEqual({ ok: 100 });
  }
  expect(await Promise.all([first, second].map(readBalance))).toEqual([100_500, 99_500]);
  expect(await countDeadlocks()).toBe(0);
}, 180_000);

test('parallel debits never pass a blocking budget', async () => {
  const [sender, recipient] = await createHolders(2, 10_000);
  await setBudget(sender, { monthlyLimitUv: 2_000 });
  const outcomes = await raceRequests(20, (options) =>
    sendTransfer(sender, recipient, 300, options),
  );
  expect(outcomes).toEqual({ ok: 6, over_budget: 14 });
  expect((await readHome(sender)).monthSpendUv).toBe(1_800);
});

test('the last item is sold once', async () => {
  const buyers = await createHolders(6, 1_000);
  const item = await createShopItem(server, { stock: 1 });
  const outcomes = await raceRequests(6, (options, index) =>
    placeOrder(buyers[index], terminal.stationId, [item], options),
  );
  expect(outcomes).toEqual({ ok: 1, out_of_stock: 5 });
  expect(await readStock(server, item)).toBe(0);
});

test('the same points are converted once', async () => {
  const holder = await createHolder(server, { balanceUv: 12_000 });
  await payForFuel(holder, terminal, 12_000);
  const outcomes = await raceRequests(10, (options) => convertPoints(holder, 120, 600, options));
  expect(outcomes).toEqual({ ok: 1, insufficient_balance: 9 });
});

test('an order is either collected or refunded', async () => {
  const holder = await createHolder(server, { balanceUv: 1_000 });
  const { id } = await requireSuccess(
    placeOrder(holder, terminal.stationId, [await createShopItem(server)]),
  );
  const { pickupCode } = await requireSuccess(holder.get(`/orders/${id}`));
  const outcomes = await raceRequests(8, (options, index) =>
    index % 2 === 0
      ? holder.post(`/orders/${id}/cancel`, undefined, options)
      : terminal.post(`/terminal/orders/${id}/collect`, { code: pickupCode }, options),
  );
  expect(outcomes).toEqual({ ok: 1, conflict: 7 });
});

test('a transfer and the deletion of its recipient never both succeed', async () => {
  const sender = await createHolder(server, { balanceUv: 1_000 });
  for (const recipient of await createHolders(5, 0)) {
    const outcomes = await raceRequests(2, (options, index) =>
      index === 0
        ? sendTransfer(sender, recipient, 100, options)
        : deleteAccount(recipient, options),
    );
    expect(outcomes.ok).toBe(1);
  }
});
