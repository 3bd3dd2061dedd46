import { beforeAll, expect, test } from '@jest/globals';
import { listNotices, PIN, WRONG_PIN } from '../../../../testing/fixtures.ts';
import {
  addDriver,
  createFleet,
  offerException,
  readOutcome,
  requestException,
} from '../../../../testing/fleet-fixtures.ts';
import {
  approveFill,
  confirmRequest,
  createTerminal,
  openFill,
  openRequest,
  payForFuel,
} from '../../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { useTestServer } from '../../../../testing/test-server.ts';

const server = useTestServer();
let terminal;

beforeAll(async () => {
  terminal = await createTerminal(server);
});

const buyFuel = (driver, amountUv) => readOutcome(payForFuel(driver, terminal, amountUv));
const allowException = (owner, { id }, pin = PIN) =>
  owner.post(`/fleet/exceptions/${id}/allow`, { pin });

/** A driver with a limit of 3,000 per sale has asked for 6,000. */
async function createRequestedException(rules = { limitsUv: { sale: 3_000 } }, companyFields = {}) {
  const fleet = await createFleet(server, rules, companyFields);
  return { ...fleet, exception: await requestException(fleet.driver, terminal, 6_000) };
}

async function createAllowedException(rules?, companyFields?) {
  const fleet = await createRequestedException(rules, companyFields);
  await requireSuccess(allowException(fleet.owner, fleet.exception));
  return fleet;
}

test('a request alerts the owner with the driver, amount, station and rule', async () => {
  const { owner } = await createRequestedException();

  expect((await listNotices(server, owner))[0]).toEqual({
    title: 'Koffi asks for an exception',
    body: '6,000\u00A0UV · Cotonou Marina – Above the limit per sale.',
  });
});

test("the owner's answer ends the driver's long poll", async () => {
  const { owner, driver, exception } = await createRequestedException();
  const poll = driver.get(`/driver-exceptions/${exception.id}?wait=25`);
  await requireSuccess(allowException(owner, exception));

  expect((await poll).body).toMatchObject({ status: 'allowed', expiresInSeconds: 900 });
});

test('an exception allows one sale', async () => {
  const { driver } = await createAllowedException();

  expect(await buyFuel(driver, 6_000)).toBe('ok');
  expect(await buyFuel(driver, 6_000)).toBe('per_sale');
});

test('an exception allows no larger amount', async () => {
  const { driver } = await createAllowedException();

  expect(await buyFuel(driver, 6_001)).toBe('per_sale');
});

test("an exception allows a fill's ceiling", async () => {
  const { driver } = await createAllowedException();
  const fill = await openFill(driver, terminal);

  expect(await readOutcome(approveFill(driver, fill, 6_000))).toBe('ok');
});

test.each([
  [899, 'ok'],
  [900, 'per_sale'],
])('a sale confirmed %i seconds after the approval is %s', async (ageSeconds, expectedOutcome) => {
  const { driver } = await createAllowedException();
  await server.advanceClock(ageSeconds - 1);
  const request = await openRequest(driver, terminal, 6_000);
  await server.advanceClock(1);

  expect(await readOutcome(confirmRequest(driver, request))).toBe(expectedOutcome);
});

test('a sale within the rules does not use the exception', async () => {
  const { driver } = await createAllowedException();
  await buyFuel(driver, 3_000);

  expect(await buyFuel(driver, 6_000)).toBe('ok');
});

test('allowing a used exception again allows nothing', async () => {
  const { owner, driver, exception } = await createAllowedException();
  await buyFuel(driver, 6_000);

  expect((await allowException(owner, exception)).body.status).toBe('used');
});

test('a new request expires the previous one', async () => {
  const { owner, driver, exception } = await createRequestedException();
  await requestException(driver, terminal, 6_000);

  expect((await allowException(owner, exception)).body.status).toBe('expired');
});

test.each([
  ['a wrong PIN', ({ owner, exception }) => allowException(owner, exception, WRONG_PIN)],
  ["the driver's own approval", ({ driver, exception }) => allowException(driver, exception)],
  ['a denial', ({ owner, exception }) => owner.post(`/fleet/exceptions/${exception.id}/deny`)],
])('%s allows nothing', async (_, answerException) => {
  const fleet = await createRequestedException();
  await answerException(fleet);

  expect(await buyFuel(fleet.driver, 6_000)).toBe('per_sale');
});

test('an exception is for its own driver only', async () => {
  const { owner } = await createAllowedException();
  const colleague = await addDriver(server, owner, { rules: { limitsUv: { sale: 3_000 } } });

  expect(await buyFuel(colleague, 6_000)).toBe('per_sale');
});

test('an exception for one station does not open another', async () => {
  const [listed, unlisted] = await Promise.all([createTerminal(server), createTerminal(server)]);
  const { driver } = await createAllowedException({ stationIds: [listed.stationId] });

  expect(await readOutcome(payForFuel(driver, unlisted, 6_000))).toBe('station');
  expect(await buyFuel(driver, 6_000)).toBe('ok');
});

test("an exception does not lift the company's balance", async () => {
  const { driver } = await createAllowedException(undefined, { balanceUv: 5_999 });

  expect(await buyFuel(driver, 6_000)).toBe('company_declined');
});

test('a driver asks 10 times in 24 hours', async () => {
  const { driver } = await createRequestedException();
  for (let count = 1; count < 10; count += 1) await requestException(driver, terminal, 6_000);
  const { id } = await offerException(driver, terminal, 6_000);

  expect((await driver.post(`/driver-exceptions/${id}/request`)).body.code).toBe('rate_limited');
});
