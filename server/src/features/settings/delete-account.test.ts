import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import { useBooks } from '../../../testing/books-fixtures.ts';
import {
  completeTopUp,
  createHolder,
  createOperator,
  createSmsSession,
  readHome,
  requestTopUp,
  WRONG_PIN,
} from '../../../testing/fixtures.ts';
import {
  authorizeFill,
  chargeFill,
  createTerminal,
  issueToken,
  openRequest,
  payForFuel,
  submitSale,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { listTablesContaining } from '../../../testing/table-scan.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { waitUntil } from '../../../testing/wait-until.ts';
import {
  addDevice,
  createShopItem,
  deleteAccount,
  listItems,
  placeOrder,
  readBalance,
  requestRefund,
  sendTransfer,
} from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let terminal;
let operator;
let item;

beforeAll(async () => {
  terminal = await createTerminal(server);
  operator = await createOperator(server);
  item = await createShopItem(server, { priceUv: 1_000 });
});

/** Leaves an empty card, and a fill that was charged after its hold had expired. */
async function createLateCharge(holder) {
  const fill = await authorizeFill(holder, terminal, 750);
  await server.advanceClock(1_800);
  await requireSuccess(chargeFill(terminal, fill, 750));
  await requireSuccess(requestRefund(holder, 750));
}

test.each([
  ['balance', 1, () => undefined],
  ['held_funds', 750, (holder) => authorizeFill(holder, terminal, 750)],
  ['pending_top_up', 0, (holder) => requestTopUp(holder, operator, 5_000)],
  ['pending_payment', 0, (holder) => openRequest(holder, terminal, 750)],
  ['late_charge', 750, createLateCharge],
  ['open_order', 1_000, (holder) => placeOrder(holder, terminal.stationId, [item])],
])('deletion is refused for the blocker %s', async (blocker, balanceUv, createBlocker) => {
  const holder = await createHolder(server, { balanceUv });
  await createBlocker(holder);
  expect((await holder.get('/account/deletion')).body.blockers).toEqual([blocker]);
  expect((await deleteAccount(holder)).body).toMatchObject({ code: 'conflict', reason: blocker });
});

test('deletion takes the PIN', async () => {
  const holder = await createHolder(server);
  expect((await deleteAccount(holder, { pin: WRONG_PIN })).body.code).toBe('wrong_pin');
});

describe('a deleted account that used every feature', () => {
  const PERSONAL_DATA = {
    phone: '0196424242',
    name: 'Quenum',
    maskedName: 'Qu•••',
    company: 'Transports Zinsou',
    city: 'Tanguiéta',
    note: 'Loyer de Xavière',
    pushToken: 'ExponentPushToken[planted]',
    vehicle: 'Peugeot de maman',
  };
  const tablesBeforeDeletion = {};
  let holder;
  let otherDevice;
  let counterparty;
  let paymentToken;

  beforeAll(async () => {
    const { note } = PERSONAL_DATA;
    holder = await createHolder(server, {
      phone: `+229${PERSONAL_DATA.phone}`,
      fullName: `"Xavière" ${PERSONAL_DATA.name}`,
      accountType: 'pro',
      companyName: PERSONAL_DATA.company,
      city: PERSONAL_DATA.city,
      balanceUv: 1_000,
    });
    counterparty = await createHolder(server);
    otherDevice = await addDevice(server, holder);
    await holder.put('/push-token', { token: PERSONAL_DATA.pushToken });
    await holder.put(`/vehicles/${randomUUID()}`, {
      label: PERSONAL_DATA.vehicle,
      lPer100km: '7',
      fuelType: 'diesel',
    });
    await sendTransfer(holder, counterparty, 500, { note });
    await sendTransfer(counterparty, holder, 250, { note });
    const senderWithoutFunds = await createHolder(server);
    await sendTransfer(senderWithoutFunds, holder, 100, { note });
    const refund = await requireSuccess(requestRefund(holder, 750));
    await holder.post(`/refunds/${refund.id}/cancel`);
    await payForFuel(holder, terminal, 750);
    paymentToken = (await issueToken(holder)).token;

    for (const text of Object.values(PERSONAL_DATA)) {
      tablesBeforeDeletion[text] = await listTablesContaining(server, text);
    }
    await requireSuccess(deleteAccount(holder));
  });

  test.each(Object.entries(PERSONAL_DATA))('leaves its %s in no table', async (_, text) => {
    expect(tablesBeforeDeletion[text]).not.toEqual([]);
    expect(await listTablesContaining(server, text)).toEqual([]);
  });

  test('is signed out on every device', async () => {
    expect((await otherDevice.get('/home')).body.code).toBe('unauthenticated');
  });

  test('has no valid payment token', async () => {
    expect((await submitSale(terminal, paymentToken, 750)).body.code).toBe('token_invalid');
  });

  test("stays in a counterparty's inbox as amounts without a name", async () => {
    expect(await listItems(counterparty, '/notices')).toMatchObject([
      { title: 'Transfer sent', body: '250\u00A0UV' },
      { title: 'Transfer received', body: '500\u00A0UV' },
    ]);
  });

  test('receives no transfer', async () => {
    expect((await sendTransfer(counterparty, holder, 100)).body.code).toBe('unknown_recipient');
    expect(await readBalance(counterparty)).toBe(250);
  });
});

test("a deleted account's number signs up with an empty history", async () => {
  const holder = await createHolder(server, { balanceUv: 750 });
  await payForFuel(holder, terminal, 750);
  await requireSuccess(deleteAccount(holder));
  const newHolder = await createHolder(server, { phone: holder.phone });
  expect((await readHome(newHolder)).recent).toEqual([]);
});

test('a pending refund allows deletion, and alone keeps the number', async () => {
  const holder = await createHolder(server, { balanceUv: 1_900 });
  await requestRefund(holder, 1_900);
  await requireSuccess(deleteAccount(holder));
  expect(await listTablesContaining(server, holder.phone)).toEqual(['refunds']);
});

test('a timed-out top-up that is collected after deletion is owed to its payer', async () => {
  const holder = await createHolder(server);
  const topUp = await requireSuccess(requestTopUp(holder, operator, 5_000));
  await server.advanceClock(600);
  await requireSuccess(deleteAccount(holder));
  await completeTopUp(server, topUp.id);
  expect(await server.database('refunds').where({ cardId: holder.cardId })).toMatchObject([
    { amountUv: 4_900, payeePhone: holder.phone, status: 'pending' },
  ]);
  expect(await listTablesContaining(server, holder.phone)).toEqual(['refunds']);
});

describe('a refund that staff approved before the deletion', () => {
  const books = useBooks(server);

  test('keeps the number until it is paid', async () => {
    const { holder } = books;
    await books.creditTopUp(5_000);
    const { id } = await requireSuccess(requestRefund(holder, 4_900));
    await books.moveMoney('refund', { refundId: id });
    await requireSuccess(deleteAccount(holder));
    expect(await listTablesContaining(server, holder.phone)).toEqual(['refunds']);
    await requireSuccess(books.requester.post(`/staff/refunds/${id}/paid`));
    expect(await listTablesContaining(server, holder.phone)).toEqual([]);
  });
});

describe('a request that races the deletion', () => {
  function waitForBlockedQueries(expectedCount) {
    return waitUntil(async () => {
      const { rowCount } = await server.database.raw(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );
      return rowCount >= expectedCount;
    });
  }

  /** Sends a request while the deletion holds its row locks, and has erased nothing yet. */
  async function sendDuringDeletion(holder, sendRequest) {
    const responses = await server.database.transaction(async (transaction) => {
      await transaction.raw('lock table recovery_codes');
      const deletion = requireSuccess(deleteAccount(holder));
      await waitForBlockedQueries(1);
      const response = sendRequest();
      await waitForBlockedQueries(2);
      return { deletion, response };
    });
    await responses.deletion;
    return responses.response;
  }

  test('saves no vehicle in the simulator', async () => {
    const holder = await createHolder(server);
    const vehicle = { label: 'Peugeot', lPer100km: '7', fuelType: 'diesel' };
    const { body } = await sendDuringDeletion(holder, () =>
      holder.put(`/vehicles/${randomUUID()}`, vehicle),
    );
    expect(body.code).toBe('unauthenticated');
  });

  test('saves no company vehicle', async () => {
    const holder = await createHolder(server, { accountType: 'pro', companyName: 'Zinsou' });
    const { runner } = server.services;
    jest.spyOn(runner, 'run').mockImplementationOnce(async (operation) => {
      await requireSuccess(deleteAccount(holder));
      return runner.run(operation);
    });
    const vehicle = { plate: 'AB 1234', tankLitres: '60', fuelType: 'diesel' };
    const { body } = await holder.put(`/fleet/vehicles/${randomUUID()}`, vehicle);
    expect(body.code).toBe('unauthenticated');
  });

  test('leaves no session on the closed card', async () => {
    const holder = await createHolder(server);
    await sendDuringDeletion(holder, () => createSmsSession(server, holder.phone));
    expect(await server.database('sessions').where({ cardId: holder.cardId })).toEqual([]);
  });
});
