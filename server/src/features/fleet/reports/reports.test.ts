import { beforeAll, expect, test } from '@jest/globals';
import { PIN } from '../../../../testing/fixtures.ts';
import {
  addDriver,
  addVehicle,
  attachReading,
  createFleet,
  readOverview,
  requestException,
} from '../../../../testing/fleet-fixtures.ts';
import { correctSale, createTerminal, sellFuel } from '../../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../../testing/http-client.ts';
import { useTestServer } from '../../../../testing/test-server.ts';
import { findPlantedFault, listItems } from '../../../../testing/wallet-fixtures.ts';

const server = useTestServer({ now: '2027-01-31T09:00:00Z' });
let owner;

// January: Koffi fills the van. February: he fills it again under an exception, and a second driver
// overfills the truck, is corrected, and is then removed with it. The owner also buys fuel.
beforeAll(async () => {
  const terminal = await createTerminal(server);
  const fleet = await createFleet(server, { limitsUv: { sale: 20_000 } });
  owner = fleet.owner;
  const van = await addVehicle(owner);
  const truck = await addVehicle(owner, { plate: 'CD 5678', tankLitres: '8' });
  const secondDriver = await addDriver(server, owner, { name: '=Sena' });
  await sellFuel(attachReading(fleet.driver, van, 10_000), terminal, 15_000);
  await server.advanceClock(86_400);

  const koffi = attachReading(fleet.driver, van, 10_500);
  const { id } = await requestException(koffi, terminal, 30_000);
  await requireSuccess(owner.post(`/fleet/exceptions/${id}/allow`, { pin: PIN }));
  await sellFuel(koffi, terminal, 30_000);
  const sale = await sellFuel(attachReading(secondDriver, truck, 500), terminal, 9_000);
  await requireSuccess(correctSale(terminal, sale, 7_500));
  await requireSuccess(owner.send('DELETE', `/fleet/drivers/${secondDriver.id}`));
  await requireSuccess(owner.send('DELETE', `/fleet/vehicles/${truck.id}`));
  await sellFuel(owner, terminal, 750);
});

async function readStatement(month, format) {
  const file = await requireSuccess(owner.get(`/fleet/statement?month=${month}&format=${format}`));
  return Buffer.from(file.base64, 'base64').toString();
}

test("the monthly totals are net of corrections, and leave out the owner's personal sales", async () => {
  expect((await readOverview(owner)).months.slice(-3)).toEqual([
    { month: '2026-12', saleCount: 0, litres: '0', amountUv: 0 },
    { month: '2027-01', saleCount: 1, litres: '20', amountUv: 15_000 },
    { month: '2027-02', saleCount: 2, litres: '50', amountUv: 37_500 },
  ]);
});

test('the overview ranks drivers and vehicles by spend, removed ones included', async () => {
  expect(await readOverview(owner)).toMatchObject({
    drivers: [
      { name: 'Koffi', status: 'active', amountUv: 30_000 },
      { name: '=Sena', status: 'removed', amountUv: 7_500 },
    ],
    vehicles: [
      { plate: 'AB 1234 RB', isRemoved: false, amountUv: 30_000 },
      { plate: 'CD 5678', isRemoved: true, amountUv: 7_500 },
    ],
  });
});

test('a removed driver is not listed in a month without sales of theirs', async () => {
  const { drivers } = await requireSuccess(owner.get('/fleet/overview?month=2027-01'));

  expect(drivers).toMatchObject([{ name: 'Koffi', amountUv: 15_000 }]);
});

test("a month's warnings list only the sales that have one", async () => {
  expect(await listItems(owner, '/fleet/warnings?month=2027-02')).toMatchObject([
    { vehicleLabel: 'CD 5678', warnings: [{ kind: 'above_tank', litres: '10', tankLitres: '8' }] },
  ]);
});

test("the CSV measures a vehicle from the previous month's last full tank", async () => {
  const [, vanRow] = (await readStatement('2027-02', 'csv')).split('\r\n');

  expect(vanRow).toMatch(
    /^AB 1234 RB,2027-02-01 10:00,[\w-]+,Koffi,Cotonou Marina,Diesel,40,30000,10500,Full,,40,30000,500,8,60$/,
  );
});

test("the CSV keeps a driver's name from being evaluated", async () => {
  expect(await readStatement('2027-02', 'csv')).toContain(`"'=Sena"`);
});

test('the statement is also a PDF', async () => {
  expect(await readStatement('2027-02', 'pdf')).toMatch(/^%PDF-/);
});

test.each([
  ['driver-authority', (database) => database('driverTokens').delete()],
  ['driver-sales', (database) => database('refuels').update({ driverId: null })],
  ['refuel-amounts', (database) => database('refuels').increment('amountUv', 1)],
  ['fleet-totals', (database) => database('fleetTotals').where({ month: '2027-01' }).delete()],
  ['driver-exceptions', (database) => database('driverExceptions').decrement('amountUv', 1)],
])('the audit check %s finds a planted fault', async (checkName, plantFault) => {
  expect(await findPlantedFault(server, checkName, plantFault)).not.toEqual([]);
});
