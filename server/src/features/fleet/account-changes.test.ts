import { beforeAll, expect, test } from '@jest/globals';
import { createHolder, readHome } from '../../../testing/fixtures.ts';
import {
  addDriver,
  addVehicle,
  attachReading,
  createCompany,
  createFleet,
  inviteDriver,
  readOutcome,
  readOverview,
} from '../../../testing/fleet-fixtures.ts';
import {
  authorizeFill,
  chargeFill,
  confirmRequest,
  createTerminal,
  issueToken,
  sellFuel,
  submitSale,
} from '../../../testing/fuel-fixtures.ts';
import { requireSuccess } from '../../../testing/http-client.ts';
import { listTablesContaining } from '../../../testing/table-scan.ts';
import { useTestServer } from '../../../testing/test-server.ts';
import { deleteAccount, listItems } from '../../../testing/wallet-fixtures.ts';
import { acceptOperation } from '../../operations/operation.ts';
import { assignPhone } from '../support/phone/assign-phone.ts';
import { detachPhone } from '../support/phone/detach-phone.ts';

const server = useTestServer();
let terminal;

beforeAll(async () => {
  terminal = await createTerminal(server);
});

async function runOnCard(holder, createOperation) {
  const card = await server.database('cards').where({ id: holder.cardId }).first();
  await server.services.runner.run(createOperation(card));
}

const NEW_PHONE = { phone: '+2290196000001', authorize: () => acceptOperation(undefined) };

test('Home tells of an invitation, and then of the company card', async () => {
  const holder = await createHolder(server);
  const owner = await createCompany(server);
  const { id } = await requireSuccess(inviteDriver(owner, { phone: holder.phone }));
  expect((await readHome(holder)).hasDriverInvitation).toBe(true);

  await requireSuccess(holder.post(`/driver-cards/${id}/accept`));
  expect((await readHome(holder)).hasCompanyCard).toBe(true);
});

test.each([
  ['changed', (holder) => runOnCard(holder, (card) => assignPhone(card, NEW_PHONE))],
  ['detached', (holder) => runOnCard(holder, detachPhone)],
  ['freed by a deletion', (holder) => requireSuccess(deleteAccount(holder))],
])('the next holder of a number that was %s inherits no invitation', async (_, freeNumber) => {
  const holder = await createHolder(server);
  await requireSuccess(inviteDriver(await createCompany(server), { phone: holder.phone }));
  await freeNumber(holder);
  const nextHolder = await createHolder(server, { phone: holder.phone });

  expect(await listItems(nextHolder, '/driver-cards')).toEqual([]);
});

test("a deleted driver's number is in no table", async () => {
  const { driver } = await createFleet(server);
  await requireSuccess(deleteAccount(driver));

  expect(await listTablesContaining(server, driver.phone)).toEqual([]);
});

test("a deleted driver's approved fill is still paid and reported", async () => {
  const { owner, driver } = await createFleet(server);
  const fill = await authorizeFill(driver, terminal, 6_000);
  await requireSuccess(deleteAccount(driver));
  await requireSuccess(chargeFill(terminal, fill, 4_500));

  const { drivers } = await readOverview(owner);
  expect(drivers).toMatchObject([{ name: 'Koffi', status: 'removed', amountUv: 4_500 }]);
});

test("a deleted owner's company, driver names and plates are in no table", async () => {
  const owner = await createCompany(server, { balanceUv: 7_500, companyName: 'Erased Ltd' });
  const vehicle = await addVehicle(owner, { plate: 'ERASED 1', tankLitres: '5' });
  const driver = await addDriver(server, owner, { name: 'Erased Driver' });
  await sellFuel(attachReading(driver, vehicle, 100), terminal, 7_500);
  await requireSuccess(deleteAccount(owner));

  expect(await listTablesContaining(server, 'Erased')).toEqual([]);
  expect(await listTablesContaining(server, 'ERASED')).toEqual([]);
});

test("a driver's code pays nothing once the owner's account is deleted", async () => {
  const { owner, driver } = await createFleet(server, {}, { balanceUv: 0 });
  const { token } = await issueToken(driver);
  await requireSuccess(deleteAccount(owner));
  const request = await requireSuccess(submitSale(terminal, token, 750));

  expect(await readOutcome(confirmRequest(driver, request))).toBe('driver_removed');
});
