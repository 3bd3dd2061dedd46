import { afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { range } from 'es-toolkit';
import {
  completeTopUp,
  createHolder,
  createOperator,
  createPhone,
  listNotices,
  requestTopUp,
} from '../../testing/fixtures.ts';
import { createTerminal, payForFuel } from '../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../testing/http-client.ts';
import { useTestServer } from '../../testing/test-server.ts';
import { waitUntil } from '../../testing/wait-until.ts';
import { readBalance } from '../../testing/wallet-fixtures.ts';

/** More than the test server's connections: if each call held one, no sale could run. */
const CALL_COUNT = 12;

const server = useTestServer();
let operator, terminal, outageEnd;

beforeAll(async () => {
  operator = await createOperator(server);
  terminal = await createTerminal(server);
});

afterEach(() => {
  outageEnd.resolve();
  jest.restoreAllMocks();
});

async function createPayers() {
  const holders = await Promise.all(
    range(CALL_COUNT / 3).map(() => createHolder(server, { balanceUv: 3_000 })),
  );
  // A card may have three top-ups pending.
  return holders.flatMap((holder) => [holder, holder, holder]);
}

describe.each(['hangs', 'fails'])('while a provider %s', (behavior) => {
  /** Returns the mock's calls. A hung call settles only when the outage ends. */
  function startOutage(provider, methodName) {
    outageEnd = Promise.withResolvers();
    const { mock } = jest.spyOn(provider, methodName).mockImplementation(async () => {
      if (behavior === 'hangs') await outageEnd.promise;
      throw new Error('Provider unavailable');
    });
    return mock.calls;
  }

  test('on SMS, fuel is sold and every sign-in request is answered', async () => {
    const holder = await createHolder(server, { balanceUv: 3_000 });
    const calls = startOutage(server.sms, 'send');
    const signIns = range(CALL_COUNT).map(() =>
      server.anonymous.post('/auth/otp', { phone: createPhone() }),
    );
    await waitUntil(() => calls.length === CALL_COUNT);

    expect((await payForFuel(holder, terminal, 3_000)).status).toBe(200);
    outageEnd.resolve();
    expect(countOutcomes(await Promise.all(signIns))).toEqual({ ok: CALL_COUNT });
  });

  test('on collections, the same card buys fuel and its top-ups stay pending', async () => {
    const payers = await createPayers();
    const calls = startOutage(server.mobileMoney, 'collect');
    const topUps = payers.map((payer) => requireSuccess(requestTopUp(payer, operator, 5_000)));
    await waitUntil(() => calls.length === CALL_COUNT);

    expect((await payForFuel(payers[0], terminal, 3_000)).status).toBe(200);
    outageEnd.resolve();
    const statuses = (await Promise.all(topUps)).map(({ status }) => status);
    expect(statuses).toEqual(payers.map(() => 'pending'));
  });

  test('on status queries, a callback credits the top-up that is being polled', async () => {
    const payers = await createPayers();
    const [topUp] = await Promise.all(
      payers.map((payer) => requireSuccess(requestTopUp(payer, operator, 5_000))),
    );
    const calls = startOutage(server.mobileMoney, 'getStatus');
    const polls = server.advanceClock(10);
    await waitUntil(() => calls.some(([reference]) => reference === topUp.id));

    await completeTopUp(server, topUp.id);
    expect(await readBalance(payers[0])).toBe(7_900);
    outageEnd.resolve();
    await polls;
  });

  test('on pushes, fuel is sold and the notice is in the inbox', async () => {
    const holder = await createHolder(server, { balanceUv: 3_750 });
    const pushToken = `ExponentPushToken[${holder.cardId}]`;
    await requireSuccess(holder.put('/push-token', { token: pushToken }));
    const calls = startOutage(server.push, 'send');
    await requireSuccess(payForFuel(holder, terminal, 3_000));
    await waitUntil(() => calls.length > 0);

    expect((await payForFuel(holder, terminal, 750)).status).toBe(200);
    const [notice] = await listNotices(server, holder);
    expect(JSON.stringify(notice)).toContain('750');
  });
});
