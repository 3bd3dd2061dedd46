import { beforeAll, describe, expect, test } from '@jest/globals';
import { range } from 'es-toolkit';
import { listNotices, PIN, readHome, setPointsRule, WRONG_PIN } from '../../../testing/fixtures.ts';
import {
  addDriver,
  createCompany,
  createFleet,
  readOutcome,
  readOverview,
  readUsedUv,
} from '../../../testing/fleet-fixtures.ts';
import {
  approveFill,
  authorizeFill,
  chargeFill,
  confirmRequest,
  createTerminal,
  openFill,
  openRequest,
  payForFuel,
  sellFuel,
} from '../../../testing/fuel-fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { sendTransfer, setBudget } from '../../../testing/wallet-fixtures.ts';
import { lockSaleRows } from '../../wallet/sale.ts';
import { settleLateCharge } from '../books/review/settle-late-charge.ts';

const server = useTestServer();
let terminal;

beforeAll(async () => {
  await setPointsRule(server);
  terminal = await createTerminal(server);
});

test("a driver's sale spends the owner's balance, and earns the owner the points", async () => {
  const { owner, driver } = await createFleet(server, {}, { balanceUv: 10_000 });
  await sellFuel(driver, terminal, 3_000);

  expect(await readHome(owner)).toMatchObject({ balanceUv: 7_000, pointsBalance: 30 });
  expect(await readHome(driver)).toMatchObject({ pointsBalance: 0, monthSpendUv: 0, recent: [] });
});

test("a personal sale reads no driver's rows", () => {
  const ids = { id: 'request', holderCardId: 'card', payingCardId: 'card' };

  expect(lockSaleRows(ids)).not.toHaveProperty('driverSale');
});

test('a fill sends the owner one alert, which names the driver', async () => {
  const { owner, driver } = await createFleet(server);
  const earlierNotices = await listNotices(server, owner);
  await requireSuccess(chargeFill(terminal, await authorizeFill(driver, terminal, 6_000), 3_000));

  expect(await listNotices(server, owner)).toEqual([
    { title: 'Fuel paid', body: '3,000\u00A0UV · Koffi · Cotonou Marina' },
    ...earlierNotices,
  ]);
});

test("a driver cannot transfer the company's money", async () => {
  const { owner, driver } = await createFleet(server);

  expect(await readOutcome(sendTransfer(driver, owner, 500))).toBe('insufficient_balance');
});

test("a driver cannot pay with a colleague's card", async () => {
  const { owner, driver } = await createFleet(server);
  const { company } = await addDriver(server, owner);

  expect(await readOutcome(driver.post('/payment-tokens', { pin: PIN, company }))).toBe(
    'not_found',
  );
});

test("the owner's own budget applies on top of the rules", async () => {
  const { owner, driver } = await createFleet(server);
  await requireSuccess(setBudget(owner, { monthlyLimitUv: 3_000 }));

  expect(await readOutcome(payForFuel(driver, terminal, 3_001))).toBe('company_declined');
  expect(await readOutcome(payForFuel(driver, terminal, 3_000))).toBe('ok');
});

describe.each([
  ['driver_frozen', ({ owner, driver }) => owner.post(`/fleet/drivers/${driver.id}/freeze`)],
  ['driver_removed', ({ owner, driver }) => owner.send('DELETE', `/fleet/drivers/${driver.id}`)],
  ['driver_removed', ({ driver }) => driver.send('DELETE', `/driver-cards/${driver.id}`)],
  [
    'company_frozen',
    ({ owner }) =>
      server.database('cards').where({ id: owner.cardId }).update({ status: 'frozen' }),
  ],
])('%s (case %#)', (reason, stopDriver) => {
  test('refuses a request that is already open', async () => {
    const fleet = await createFleet(server);
    const request = await openRequest(fleet.driver, terminal, 3_000);
    await stopDriver(fleet);

    expect(await readOutcome(confirmRequest(fleet.driver, request))).toBe(reason);
  });

  test('still pays a fill that is already approved', async () => {
    const fleet = await createFleet(server);
    const fill = await authorizeFill(fleet.driver, terminal, 6_000);
    await stopDriver(fleet);

    expect((await chargeFill(terminal, fill, 4_500)).body.status).toBe('paid');
  });
});

test.each([
  [PIN, 'ok'],
  [WRONG_PIN, 'driver_frozen'],
])('after an unfreeze with PIN %s, a new code is %s', async (pin, expectedOutcome) => {
  const { owner, driver } = await createFleet(server);
  await requireSuccess(owner.post(`/fleet/drivers/${driver.id}/freeze`));
  await owner.post(`/fleet/drivers/${driver.id}/unfreeze`, { pin });
  const tokenRequest = driver.post('/payment-tokens', { pin: PIN, company: driver.company });

  expect(await readOutcome(tokenRequest)).toBe(expectedOutcome);
});

test("the owner's PIN lockout does not stop a driver", async () => {
  const { owner, driver } = await createFleet(server);
  await Promise.all(range(5).map(() => owner.post('/payment-tokens', { pin: WRONG_PIN })));

  expect((await readHome(owner)).cardStatus).toBe('blocked');
  expect(await readOutcome(payForFuel(driver, terminal, 3_000))).toBe('ok');
});

test('a late charge that staff settle is logged under its driver', async () => {
  const { owner, driver } = await createFleet(server);
  const fill = await authorizeFill(driver, terminal, 6_000);
  await server.advanceClock(1_800);
  await requireSuccess(chargeFill(terminal, fill, 4_500));
  const item = await server.database('reviewItems').where({ reference: fill.id }).first();
  const { services } = server;
  await services.runner.run(await settleLateCharge(item, 'charge_holder', services));

  expect((await readOverview(owner)).drivers).toMatchObject([{ name: 'Koffi', amountUv: 4_500 }]);
});

describe('twelve drivers paying at once through two processes', () => {
  let urls;

  beforeAll(async () => {
    urls = [server.url, await server.startSecondProcess()];
  });

  const addDrivers = (owner, rules) =>
    Promise.all(range(12).map(() => addDriver(server, owner, { rules })));

  /** Every driver opens a sale, and then answers it through both processes. Half are fills. */
  async function raceSales(drivers, amountUv) {
    const sales = await Promise.all(
      drivers.map((driver, index) =>
        index % 2 ? openFill(driver, terminal) : openRequest(driver, terminal, amountUv),
      ),
    );
    const answers = sales.flatMap((sale, index) =>
      urls.map((url) =>
        sale.kind === 'fill'
          ? approveFill(drivers[index], sale, amountUv, { url })
          : confirmRequest(drivers[index], sale, { url }),
      ),
    );
    return countOutcomes(await Promise.all(answers));
  }

  test('never overdraw the company', async () => {
    const owner = await createCompany(server, { balanceUv: 16_000 });
    const outcomes = await raceSales(await addDrivers(owner, { limitsUv: {} }), 3_000);

    expect(outcomes.ok).toBe(5);
    expect((await readHome(owner)).availableUv).toBe(1_000);
  });

  test('never pass a limit', async () => {
    const owner = await createCompany(server);
    const drivers = await addDrivers(owner, { limitsUv: { day: 5_999 } });
    await raceSales(drivers, 3_000);
    await raceSales(drivers, 3_000);

    const usages = await Promise.all(drivers.map((driver) => readUsedUv(owner, driver)));
    expect(usages.map(({ day }) => day)).toEqual(drivers.map(() => 3_000));
  });

  test("never pass the owner's budget", async () => {
    const owner = await createCompany(server);
    await requireSuccess(setBudget(owner, { monthlyLimitUv: 10_000 }));
    await raceSales(await addDrivers(owner, { limitsUv: {} }), 3_000);

    expect((await readHome(owner)).monthSpendUv).toBe(9_000);
  });
});
