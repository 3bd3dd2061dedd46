import { randomUUID } from 'node:crypto';
import { MAX_SAVED_VEHICLES } from '@fuel-card/domain/vehicle';
import { beforeEach, expect, test } from '@jest/globals';
import { createHolder } from '../../../testing/fixtures.ts';
import { countOutcomes, requireSuccess } from '../../../testing/http-client.ts';
import { useTestServer } from '../../../testing/test-server.ts';

const COROLLA = { label: 'Corolla', lPer100km: '6.4', fuelType: 'petrol' };

const server = useTestServer();
let holder;

beforeEach(async () => {
  holder = await createHolder(server);
});

function saveVehicle(client, { id = randomUUID(), ...fields } = {}) {
  return client.put(`/vehicles/${id}`, { ...COROLLA, ...fields });
}

function saveVehicles(vehicleCount) {
  return Promise.all(Array.from({ length: vehicleCount }, () => saveVehicle(holder)));
}

async function listVehicles(client) {
  return (await requireSuccess(client.get('/vehicles'))).items;
}

test('a saved vehicle is listed', async () => {
  const { id } = await requireSuccess(saveVehicle(holder));
  expect(await listVehicles(holder)).toEqual([{ id, ...COROLLA }]);
});

test('saving the same id again replaces the vehicle', async () => {
  const { id } = await requireSuccess(saveVehicle(holder));
  await saveVehicle(holder, { id, label: 'Taxi' });
  expect(await listVehicles(holder)).toEqual([{ id, ...COROLLA, label: 'Taxi' }]);
});

test('a consumption may have a decimal comma', async () => {
  await saveVehicle(holder, { lPer100km: ' 7,25 ' });
  expect(await listVehicles(holder)).toMatchObject([{ lPer100km: '7.25' }]);
});

test.each(['0', '201', 'six'])('a consumption of %s is refused', async (lPer100km) => {
  const { body } = await saveVehicle(holder, { lPer100km });
  expect(body).toMatchObject({
    code: 'invalid_request',
    fields: { lPer100km: expect.any(String) },
  });
});

test('a tank size is saved', async () => {
  await saveVehicle(holder, { tankLitres: '42,5' });
  expect(await listVehicles(holder)).toMatchObject([{ tankLitres: '42.5' }]);
});

test('saving again without a tank size clears it', async () => {
  const { id } = await requireSuccess(saveVehicle(holder, { tankLitres: '50' }));
  await saveVehicle(holder, { id });
  expect(await listVehicles(holder)).toEqual([{ id, ...COROLLA }]);
});

test('a removed vehicle is no longer listed', async () => {
  const { id } = await requireSuccess(saveVehicle(holder));
  await holder.send('DELETE', `/vehicles/${id}`);
  expect(await listVehicles(holder)).toEqual([]);
});

test("another holder's vehicle is not listed", async () => {
  await saveVehicle(holder);
  expect(await listVehicles(await createHolder(server))).toEqual([]);
});

test("another holder's vehicle cannot be replaced", async () => {
  const { id } = await requireSuccess(saveVehicle(holder));
  const { body } = await saveVehicle(await createHolder(server), { id, label: 'Taxi' });
  expect(body.code).toBe('not_found');
  expect(await listVehicles(holder)).toEqual([{ id, ...COROLLA }]);
});

test("another holder's vehicle cannot be removed", async () => {
  const { id } = await requireSuccess(saveVehicle(holder));
  const { body } = await (await createHolder(server)).send('DELETE', `/vehicles/${id}`);
  expect(body.code).toBe('not_found');
  expect(await listVehicles(holder)).toHaveLength(1);
});

test('concurrent saves stop at the limit', async () => {
  const responses = await saveVehicles(MAX_SAVED_VEHICLES + 3);
  expect(countOutcomes(responses)).toEqual({ ok: MAX_SAVED_VEHICLES, limit_reached: 3 });
});

test('a vehicle can be replaced at the limit', async () => {
  const [{ body }] = await saveVehicles(MAX_SAVED_VEHICLES);
  expect((await saveVehicle(holder, { id: body.id })).status).toBe(200);
});
