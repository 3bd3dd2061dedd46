import { beforeAll, describe, expect, test } from '@jest/globals';
import { DateTime } from 'luxon';
import { PIN, WRONG_PIN } from '../../../testing/fixtures.ts';
import { createFleet, NO_RULES, readOutcome, readUsedUv } from '../../../testing/fleet-fixtures.ts';
import {
  approveFill,
  authorizeFill,
  chargeFill,
  confirmRequest,
  correctSale,
  createTerminal,
  issueToken,
  openFill,
  openRequest,
  payForFuel,
  sellFuel,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

// Eight hours ahead of the drivers' and the network's zone.
const OWNER_TIME_ZONE = 'Asia/Tokyo';
const HOUR_SECONDS = 3_600;

const server = useTestServer();
let terminal;

beforeAll(async () => {
  terminal = await createTerminal(server);
});

const createFleetWithRules = (rules) => createFleet(server, rules, { timeZone: OWNER_TIME_ZONE });
const payFixedAmount = (driver, amountUv) => readOutcome(payForFuel(driver, terminal, amountUv));
const approveCeiling = async (driver, amountUv) =>
  readOutcome(approveFill(driver, await openFill(driver, terminal), amountUv));

/** Moves the clock to `offsetSeconds` after the start of the owner's next day, week or month. */
function advanceToNextPeriod(period, offsetSeconds) {
  const now = DateTime.fromJSDate(server.clock.now(), { zone: OWNER_TIME_ZONE });
  const start = now.startOf(period).plus({ [period]: 1 });
  return server.advanceClock(start.diff(now).as('seconds') + offsetSeconds);
}

describe.each([
  ['a fixed amount', payFixedAmount],
  ['a fill', approveCeiling],
])('for %s', (_, buyFuel) => {
  test.each(['sale', 'day', 'week', 'month'])(
    'the limit per %s can be reached and not exceeded',
    async (limitName) => {
      const { driver } = await createFleetWithRules({ limitsUv: { [limitName]: 6_000 } });

      expect(await buyFuel(driver, 6_001)).toBe(`per_${limitName}`);
      expect(await buyFuel(driver, 6_000)).toBe('ok');
    },
  );

  test('the litres per fill can be reached and not exceeded by a centilitre', async () => {
    const { driver } = await createFleetWithRules({ litresPerFill: '40' });

    expect(await buyFuel(driver, 30_008)).toBe('litres_per_fill');
    expect(await buyFuel(driver, 30_000)).toBe('ok');
  });

  test.each([
    ['diesel', 'ok'],
    ['petrol', 'fuel_type'],
  ])('diesel on a card for %s is %s', async (fuelType, expectedOutcome) => {
    const { driver } = await createFleetWithRules({ fuelType });

    expect(await buyFuel(driver, 750)).toBe(expectedOutcome);
  });

  test('only a listed station is allowed', async () => {
    const { stationId: otherStationId } = await createTerminal(server);
    const listed = await createFleetWithRules({ stationIds: [otherStationId, terminal.stationId] });
    const unlisted = await createFleetWithRules({ stationIds: [otherStationId] });

    expect(await buyFuel(listed.driver, 750)).toBe('ok');
    expect(await buyFuel(unlisted.driver, 750)).toBe('station');
  });

  test("an allowed day starts at the owner's midnight", async () => {
    await advanceToNextPeriod('week', -1);
    const { driver } = await createFleetWithRules({ dayIndexes: [0] });

    expect(await buyFuel(driver, 750)).toBe('days');
    await server.advanceClock(1);
    expect(await buyFuel(driver, 750)).toBe('ok');
  });

  test.each([
    [6, 'hours', 'ok'],
    [18, 'ok', 'hours'],
  ])('hours from 6 to 18 change at %i:00 from %s to %s', async (hour, before, after) => {
    await advanceToNextPeriod('day', hour * HOUR_SECONDS - 1);
    const { driver } = await createFleetWithRules({ hours: { startMinute: 360, endMinute: 1080 } });

    expect(await buyFuel(driver, 750)).toBe(before);
    await server.advanceClock(1);
    expect(await buyFuel(driver, 750)).toBe(after);
  });
});

test.each([
  ['Monday 05:00', 5, 'days'],
  ['Tuesday 05:00', 29, 'ok'],
  ['Tuesday 06:00', 30, 'hours'],
])('%s is judged by the Monday on which a night shift starts', async (_, weekHour, expected) => {
  await advanceToNextPeriod('week', weekHour * HOUR_SECONDS);
  const hours = { startMinute: 1320, endMinute: 360 };
  const { driver } = await createFleetWithRules({ dayIndexes: [0], hours });

  expect(await payFixedAmount(driver, 750)).toBe(expected);
});

test.each(['day', 'week', 'month'])(
  "the %s's limit resets at the owner's midnight",
  async (period) => {
    await advanceToNextPeriod(period, -1);
    const { driver } = await createFleetWithRules({ limitsUv: { [period]: 6_000 } });
    await sellFuel(driver, terminal, 6_000);

    expect(await payFixedAmount(driver, 750)).toBe(`per_${period}`);
    await server.advanceClock(1);
    expect(await payFixedAmount(driver, 6_000)).toBe('ok');
  },
);

test("a request opened before midnight is checked against that day's limit", async () => {
  await advanceToNextPeriod('day', -1);
  const { driver } = await createFleetWithRules({ limitsUv: { day: 6_000 } });
  await sellFuel(driver, terminal, 6_000);
  const request = await openRequest(driver, terminal, 6_000);
  await server.advanceClock(2);

  expect(await readOutcome(confirmRequest(driver, request))).toBe('per_day');
});

test('understated litres do not pass the litres per fill', async () => {
  const { driver } = await createFleetWithRules({ litresPerFill: '10' });
  const { token } = await issueToken(driver);
  const sale = { token, fuelType: 'diesel', amountUv: 30_000, litres: '10' };
  const request = await requireSuccess(terminal.post('/terminal/payment-requests', sale));

  expect(await readOutcome(confirmRequest(driver, request))).toBe('litres_per_fill');
});

test('a ceiling that a rule refuses leaves the fill open for a lower one', async () => {
  const { driver } = await createFleetWithRules({ limitsUv: { day: 6_000 } });
  const fill = await openFill(driver, terminal);
  const { body } = await approveFill(driver, fill, 10_000);

  expect(await readOutcome(approveFill(driver, fill, body.figures.allowanceUv))).toBe('ok');
});

test.each([
  ['open', 6_000, () => undefined],
  ['charged', 4_500, (fill) => chargeFill(terminal, fill, 4_500)],
  ['voided', 0, (fill) => terminal.post(`/terminal/payment-requests/${fill.id}/void`)],
  ['lapsed', 0, () => server.advanceClock(1_800)],
  [
    'charged late',
    4_500,
    (fill) => server.advanceClock(1_800).then(() => chargeFill(terminal, fill, 4_500)),
  ],
])('a hold of 6,000 that is %s uses %i of the limits', async (_, expectedUv, endFill) => {
  await advanceToNextPeriod('day', 0);
  const { owner, driver } = await createFleetWithRules({});
  await endFill(await authorizeFill(driver, terminal, 6_000));

  const expectedUsage = { day: expectedUv, week: expectedUv, month: expectedUv };
  expect(await readUsedUv(owner, driver)).toEqual(expectedUsage);
});

test("a station's correction gives its amount back to the limit", async () => {
  const { driver } = await createFleetWithRules({ limitsUv: { day: 6_000 } });
  await requireSuccess(correctSale(terminal, await sellFuel(driver, terminal, 6_000), 4_500));

  expect(await payFixedAmount(driver, 1_501)).toBe('per_day');
  expect(await payFixedAmount(driver, 1_500)).toBe('ok');
});

test("a driver's personal sale uses none of the limits", async () => {
  const { owner, driver } = await createFleetWithRules({ limitsUv: { sale: 750 } });
  await requireSuccess(
    owner.post('/transfers', { phone: driver.phone, amountUv: 1_500, pin: PIN }),
  );
  await sellFuel({ ...driver, company: undefined }, terminal, 1_500);

  expect((await readUsedUv(owner, driver)).day).toBe(0);
});

test.each([
  ['owner', PIN, 'ok'],
  ['owner', WRONG_PIN, 'per_sale'],
  ['driver', PIN, 'per_sale'],
])(
  'after the %s lifts the rules with PIN %s, an open request is %s',
  async (role, pin, expected) => {
    const fleet = await createFleetWithRules({ limitsUv: { sale: 750 } });
    const request = await openRequest(fleet.driver, terminal, 1_500);
    await fleet[role].put(`/fleet/drivers/${fleet.driver.id}/rules`, { rules: NO_RULES, pin });

    expect(await readOutcome(confirmRequest(fleet.driver, request))).toBe(expected);
  },
);
