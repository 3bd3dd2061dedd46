import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from '@jest/globals';
import { createHolder, DIESEL_PRICE_UV, listNotices, PIN } from '../../../../testing/fixtures.ts';
import {
  addVehicle,
  attachReading,
  createFleet,
  readOutcome,
  readOverview,
  VEHICLE_FIELDS,
} from '../../../../testing/fleet-fixtures.ts';
import {
  correctSale,
  createTerminal,
  payForFuel,
  sellFuel,
} from '../../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import { listAllItems, listItems } from '../../../../testing/wallet-fixtures.ts';

const SAVED_VEHICLE = { label: 'Corolla', lPer100km: '6.4', fuelType: 'diesel' };

const server = useTestServer();
let terminal;

beforeAll(async () => {
  terminal = await createTerminal(server);
});

async function createFleetWithVehicle() {
  const fleet = await createFleet(server);
  return { ...fleet, vehicle: await addVehicle(fleet.owner) };
}

/** Three hours after the previous sale. Returns the receipt. */
async function refuelVehicle({ driver, vehicle }, odometerKm, litres, options?) {
  await server.advanceClock(3 * 3_600);
  const payer = attachReading(driver, vehicle, odometerKm, options);
  return requireSuccess(payForFuel(payer, terminal, litres * DIESEL_PRICE_UV));
}

function saveReading(holder, sale, vehicle, odometerKm) {
  return holder.put(`/refuels/${sale.id}`, { vehicleId: vehicle.id, odometerKm, isTankFull: true });
}

const readVehicle = ({ owner, vehicle }) => requireSuccess(owner.get(`/vehicles/${vehicle.id}`));
const saveVehicle = (holder, fields = {}) =>
  requireSuccess(holder.put(`/vehicles/${randomUUID()}`, { ...SAVED_VEHICLE, ...fields }));

test('consumption runs from full to full, and includes the partial fills between', async () => {
  const fleet = await createFleetWithVehicle();
  await refuelVehicle(fleet, 10_000, 50);
  await refuelVehicle(fleet, 10_200, 10, { isTankFull: false });
  await refuelVehicle(fleet, 10_500, 30);
  await refuelVehicle(fleet, 10_600, 12);

  expect(await readVehicle(fleet)).toMatchObject({
    intervals: [{ lPer100km: '8' }, { lPer100km: '12' }],
    consumption: { lPer100km: '8.67', distanceKm: 600, costPerKmUv: '65' },
  });
});

test('a warning alerts the owner with its figures', async () => {
  const fleet = await createFleetWithVehicle();
  await refuelVehicle(fleet, 10_000, 40);
  await refuelVehicle(fleet, 9_000, 70);

  expect((await listNotices(server, fleet.owner))[0]).toEqual({
    title: 'To check: AB 1234 RB · Koffi',
    body: '70\u00A0L bought, but the tank holds 60\u00A0L. The odometer runs back from 10,000 to 9,000\u00A0km.',
  });
});

test('a corrected odometer gives the right consumption', async () => {
  const fleet = await createFleetWithVehicle();
  await refuelVehicle(fleet, 10_000, 40);
  const sale = await refuelVehicle(fleet, 105_000, 40);
  await requireSuccess(saveReading(fleet.driver, sale, fleet.vehicle, 10_500));

  expect((await readVehicle(fleet)).consumption.lPer100km).toBe('8');
});

test('a corrected odometer clears the warning that it caused on the next sale', async () => {
  const fleet = await createFleetWithVehicle();
  const sale = await refuelVehicle(fleet, 100_000, 40);
  await refuelVehicle(fleet, 10_500, 40);
  expect((await readOverview(fleet.owner)).warningCount).toBe(1);

  await requireSuccess(saveReading(fleet.owner, sale, fleet.vehicle, 10_000));
  expect((await readOverview(fleet.owner)).warningCount).toBe(0);
});

test('the first reading stays on record through several corrections', async () => {
  const fleet = await createFleetWithVehicle();
  const sale = await refuelVehicle(fleet, 9_000, 40);
  await requireSuccess(saveReading(fleet.driver, sale, fleet.vehicle, 9_500));
  await requireSuccess(saveReading(fleet.driver, sale, fleet.vehicle, 10_000));

  expect((await fleet.owner.get(`/refuels/${sale.id}`)).body.originalOdometerKm).toBe(9_000);
});

test.each([
  [86_399, 'ok'],
  [86_400, 'owner_required'],
])("a driver's correction after %i seconds is %s", async (ageSeconds, expectedOutcome) => {
  const fleet = await createFleetWithVehicle();
  const sale = await refuelVehicle(fleet, 9_000, 40);
  await server.advanceClock(ageSeconds);

  expect(await readOutcome(saveReading(fleet.driver, sale, fleet.vehicle, 10_000))).toBe(
    expectedOutcome,
  );
});

test.each([
  ['owner', 'CD 5678'],
  ['driver', 'AB 1234 RB'],
])(
  'after the %s moves a sale to another vehicle, its spend is on %s',
  async (role, expectedPlate) => {
    const fleet = await createFleetWithVehicle();
    const sale = await refuelVehicle(fleet, 10_000, 40);
    await saveReading(
      fleet[role],
      sale,
      await addVehicle(fleet.owner, { plate: 'cd 5678' }),
      10_000,
    );

    const { vehicles } = await readOverview(fleet.owner);
    expect(vehicles).toMatchObject([{ plate: expectedPlate, amountUv: 30_000 }, { amountUv: 0 }]);
  },
);

test("a station's correction lowers the litres, and clears their warning", async () => {
  const { owner, driver, vehicle } = await createFleetWithVehicle();
  const sale = await sellFuel(attachReading(driver, vehicle, 10_000), terminal, 75_000);
  await requireSuccess(correctSale(terminal, sale, 7_500));

  expect(await listItems(owner, `/vehicles/${vehicle.id}/refuels`)).toMatchObject([
    { litres: '10', amountUv: 7_500, warnings: [] },
  ]);
});

test('a voided sale is not a full tank', async () => {
  const fleet = await createFleetWithVehicle();
  await refuelVehicle(fleet, 10_000, 40);
  const sale = await sellFuel(attachReading(fleet.driver, fleet.vehicle, 10_400), terminal, 7_500);
  await requireSuccess(correctSale(terminal, sale, 0));
  await refuelVehicle(fleet, 10_500, 40);

  expect((await readVehicle(fleet)).intervals).toMatchObject([{ lPer100km: '8' }]);
});

test.each([
  ['required', ({ driver }) => driver],
  [
    'unknown_vehicle',
    async ({ driver }) => attachReading(driver, (await createFleetWithVehicle()).vehicle, 1),
  ],
  [
    'unknown_vehicle',
    async ({ owner, driver }) => attachReading(driver, await saveVehicle(owner), 1),
  ],
])(
  "a code needs a reading of one of the company's vehicles: %s (case %#)",
  async (problem, getPayer) => {
    const payer = await getPayer(await createFleetWithVehicle());
    const { body } = await payer.post('/payment-tokens', { pin: PIN, company: payer.company });

    expect(body.fields).toEqual({ 'company.reading': problem });
  },
);

test('a plate is unique in a company, however it is spelled', async () => {
  const { owner } = await createFleetWithVehicle();
  const duplicate = { ...VEHICLE_FIELDS, plate: 'ab-1234-rb' };

  expect(await readOutcome(owner.put(`/fleet/vehicles/${randomUUID()}`, duplicate))).toBe(
    'plate_taken',
  );
});

test.each([
  ['PUT', SAVED_VEHICLE],
  ['DELETE', undefined],
])("the simulator's %s does not reach a company vehicle", async (method, body) => {
  const { owner, vehicle } = await createFleetWithVehicle();

  expect((await owner.send(method, `/vehicles/${vehicle.id}`, body)).status).toBe(404);
});

test("the simulator offers an individual's measured consumption", async () => {
  const holder = await createHolder(server, { balanceUv: 60_000 });
  const vehicle = await saveVehicle(holder);
  for (const odometerKm of [10_000, 10_500]) {
    await server.advanceClock(60);
    const sale = await requireSuccess(payForFuel(holder, terminal, 30_000));
    await requireSuccess(saveReading(holder, sale, vehicle, odometerKm));
  }

  expect(await listItems(holder, '/vehicles')).toMatchObject([
    { lPer100km: '6.4', measuredLPer100km: '8' },
  ]);
});

test("a sale of more litres than an individual's tank holds has a warning", async () => {
  const holder = await createHolder(server, { balanceUv: 30_000 });
  const vehicle = await saveVehicle(holder, { tankLitres: '35' });
  const sale = await requireSuccess(payForFuel(holder, terminal, 40 * DIESEL_PRICE_UV));
  const { body } = await saveReading(holder, sale, vehicle, 10_000);

  expect(body.warnings).toEqual([{ kind: 'above_tank', litres: '40', tankLitres: '35' }]);
});

test('a reading added to a corrected sale uses its net figures', async () => {
  const holder = await createHolder(server, { balanceUv: 30_000 });
  await requireSuccess(correctSale(terminal, await sellFuel(holder, terminal, 30_000), 7_500));
  const [sale] = await listItems(holder, '/transactions?type=fuel');
  const { body } = await saveReading(holder, sale, await saveVehicle(holder), 10_000);

  expect(body).toMatchObject({ litres: '10', amountUv: 7_500 });
});

test("the pages of a driver's sales hold each sale once", async () => {
  const { driver } = await createFleet(server);
  for (let count = 0; count < 31; count += 1) await sellFuel(driver, terminal, 750);
  const refuels = await listAllItems(driver, `/driver-cards/${driver.id}/refuels`);

  expect(refuels).toHaveLength(31);
  expect(new Set(refuels.map(({ id }) => id)).size).toBe(31);
});
