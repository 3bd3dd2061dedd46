import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import { createHolder, readHome, setPointsRule, WRONG_PIN } from '../../../testing/fixtures.ts';
import { addDriver, createCompany, createFleet } from '../../../testing/fleet-fixtures.ts';
import {
  approveFill,
  authorizeFill,
  chargeFill,
  confirmRequest,
  createTerminal,
  openFill,
  openRequest,
  payForFuel,
  readRequestStatus,
  sellFuel,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { setBudget } from '../../../testing/wallet-fixtures.ts';

const server = useTestServer();
let terminal;

beforeAll(async () => {
  await setPointsRule(server);
  terminal = await createTerminal(server);
});

async function readAsText(client, paths) {
  return JSON.stringify(await Promise.all(paths.map((path) => requireSuccess(client.get(path)))));
}

async function readConfirmedReceipt(driver) {
  return requireSuccess(payForFuel(driver, terminal, 3_000));
}

async function readResolvedReceipt(driver) {
  const key = randomUUID();
  await requireSuccess(confirmRequest(driver, await openRequest(driver, terminal, 3_000), { key }));
  return (await requireSuccess(driver.post(`/operations/${key}/resolve`))).result;
}

async function readFillReceipt(driver) {
  const fill = await authorizeFill(driver, terminal, 6_000);
  await requireSuccess(chargeFill(terminal, fill, 3_000));
  return (await requireSuccess(driver.get(`/payment-tokens/${fill.tokenId}`))).transaction;
}

test.each([
  ['confirm', readConfirmedReceipt],
  ['resolve', readResolvedReceipt],
  ["a token's state", readFillReceipt],
])(
  "the receipt from %s has none of the company's balance, points or budget",
  async (_, readReceipt) => {
    const { owner, driver } = await createFleet(server);
    await requireSuccess(setBudget(owner, { monthlyLimitUv: 1_000, mode: 'warn' }));
    const receipt = await readReceipt(driver);

    expect(receipt).toMatchObject({ amountUv: -3_000, pointsEarned: 0, isOverBudget: false });
    expect(receipt).not.toHaveProperty('balanceAfterUv');
  },
);

test("a refusal by the company's balance cannot be told from one by its budget", async () => {
  const { owner, driver } = await createFleet(server, {}, { balanceUv: 2_000 });
  await requireSuccess(setBudget(owner, { perTxLimitUv: 1_000 }));
  const byBalance = await payForFuel(driver, terminal, 3_000);
  const byBudget = await payForFuel(driver, terminal, 1_500);

  expect(byBalance.body.reason).toBe('company_declined');
  expect(byBudget.body).toEqual(byBalance.body);
});

test("the owner's history gives the real cause of a refusal", async () => {
  const { owner, driver } = await createFleet(server, {}, { balanceUv: 2_000 });
  await payForFuel(driver, terminal, 3_000);

  const [failedSale] = (await readHome(owner)).recent;
  expect(failedSale).toMatchObject({ failureReason: 'insufficient_balance', driverName: 'Koffi' });
});

test("a refusal by a rule holds no transaction of the owner's", async () => {
  const { driver } = await createFleet(server, { limitsUv: { sale: 750 } }, { balanceUv: 1_000 });
  const { body } = await payForFuel(driver, terminal, 3_000);

  expect(body.reason).toBe('per_sale');
  expect(body).not.toHaveProperty('transaction');
});

test('a ceiling above the balance ends the fill, so the driver cannot try lower ones', async () => {
  const { driver } = await createFleet(server, {}, { balanceUv: 2_000 });
  const fill = await openFill(driver, terminal);
  await approveFill(driver, fill, 3_000);

  expect(await readRequestStatus(terminal, fill)).toBe('declined');
});

test("no list that a driver reads holds the owner's balance, budget, card or number", async () => {
  const { owner, driver } = await createFleet(server, {}, { balanceUv: 987_654_321 });
  await requireSuccess(setBudget(owner, { monthlyLimitUv: 3_000 }));
  const { id } = await readConfirmedReceipt(driver);
  const text = await readAsText(driver, [
    '/home',
    '/transactions',
    '/notices',
    '/driver-cards',
    `/driver-cards/${driver.id}/refuels`,
    `/driver-cards/${driver.id}/vehicles`,
    `/refuels/${id}`,
  ]);

  const secrets = ['987651321', '987,651,321', 'Monthly budget', owner.cardId, owner.phone];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test("a driver cannot open the owner's transaction of their own sale", async () => {
  const { driver } = await createFleet(server);
  const { id } = await readConfirmedReceipt(driver);

  expect((await driver.get(`/transactions/${id}`)).status).toBe(404);
});

test("a driver cannot open a colleague's sale", async () => {
  const { owner, driver } = await createFleet(server);
  const { id } = await readConfirmedReceipt(await addDriver(server, owner));

  expect((await driver.get(`/refuels/${id}`)).status).toBe(404);
});

test("the owner reads nothing of the driver's own wallet", async () => {
  const owner = await createCompany(server);
  const holder = await createHolder(server, { fullName: 'Private Name', balanceUv: 123_456_789 });
  const driver = await addDriver(server, owner, { holder });
  const personalSale = await requireSuccess(payForFuel(holder, terminal, 750));
  await sellFuel(driver, terminal, 3_000);
  const text = await readAsText(owner, [
    '/transactions',
    '/notices',
    '/fleet/overview',
    `/fleet/drivers/${driver.id}`,
    `/fleet/drivers/${driver.id}/refuels`,
  ]);

  const secrets = ['123456039', 'Private Name', holder.cardId, personalSale.id];
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test("the driver's own PIN lockout leaves no trace on the owner's card", async () => {
  const { owner, driver } = await createFleet(server);
  const request = await openRequest(driver, terminal, 3_000);
  const homeBefore = await readHome(owner);
  await Promise.all(range(5).map(() => confirmRequest(driver, request, { pin: WRONG_PIN })));

  expect((await confirmRequest(driver, request)).body.code).toBe('card_blocked');
  expect(await readHome(owner)).toEqual(homeBefore);
});
