import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { createHolder, createStation, PIN } from '../testing/fixtures.ts';
import {
  addDriver,
  addVehicle,
  createCompany,
  inviteDriver,
  offerException,
  requestException,
  VEHICLE_FIELDS,
} from '../testing/fleet-fixtures.ts';
import { createTerminal, issueToken, openRequest, payForFuel } from '../testing/fuel-fixtures.ts';
import { requireSuccess } from '../testing/http-client.ts';
import { createPass } from '../testing/pass-fixtures.ts';
import { useTestServer } from '../testing/test-server.ts';
import {
  createShopItem,
  listItems,
  placeOrder,
  requestRefund,
  sendTransfer,
} from '../testing/wallet-fixtures.ts';
import { routeTable } from './app.ts';

const server = useTestServer();

const VEHICLE = { label: 'Corolla', lPer100km: '6.4', fuelType: 'petrol' };

const readFirstItem = (path) => async (owner) => (await listItems(owner, path))[0];
const createRequest = async (owner) => openRequest(owner, await createTerminal(server), 750);
const createVehicle = (owner) => requireSuccess(owner.put(`/vehicles/${randomUUID()}`, VEHICLE));

async function createOrder(owner) {
  const station = await createStation(server);
  await requireSuccess(placeOrder(owner, station.id, [await createShopItem(server)]));
  return readFirstItem('/orders')(owner);
}

async function receiveTransfer(owner) {
  await requireSuccess(sendTransfer(await createHolder(server, { balanceUv: 500 }), owner, 500));
  return readFirstItem('/transactions')(owner);
}

const RULES = { limitsUv: { sale: 750 } };
const READING = { vehicleId: randomUUID(), odometerKm: 10_000, isTankFull: true };

const buyFuel = async (owner) =>
  requireSuccess(payForFuel(owner, await createTerminal(server), 750));
const createDriver = (owner) => addDriver(server, owner, { rules: RULES });
const receiveInvitation = async ({ phone }) =>
  requireSuccess(inviteDriver(await createCompany(server), { phone }));
const joinCompany = async (holder) =>
  addDriver(server, await createCompany(server), { holder, rules: RULES });
const exceedLimit = async (holder) =>
  offerException(await joinCompany(holder), await createTerminal(server), 1_500);
const receiveException = async (owner) =>
  requestException(await createDriver(owner), await createTerminal(server), 1_500);

/** For each route: a function that creates a resource of the owner, and a valid body. */
const CASES = {
  'GET /transactions/:id': [readFirstItem('/transactions')],
  'GET /top-ups/:id': [readFirstItem('/transactions')],
  'POST /notices/:id/read': [readFirstItem('/notices')],
  'POST /devices/:id/sign-out': [readFirstItem('/devices')],
  'GET /payment-tokens/:id': [issueToken],
  'POST /payment-requests/:id/confirm': [createRequest, { amountUv: 750, pin: PIN }],
  'POST /payment-requests/:id/approve': [createRequest, { ceilingUv: 750, pin: PIN }],
  'POST /payment-requests/:id/decline': [createRequest],
  'GET /orders/:id': [createOrder],
  'POST /orders/:id/cancel': [createOrder],
  'POST /refunds/:id/cancel': [(owner) => requireSuccess(requestRefund(owner, 10_000))],
  'PUT /vehicles/:id': [createVehicle, VEHICLE],
  'DELETE /vehicles/:id': [createVehicle],
  'GET /vehicles/:id': [createVehicle],
  'GET /vehicles/:id/refuels': [createVehicle],
  'GET /top-ups/:id/report': [readFirstItem('/transactions')],
  'POST /top-ups/:id/report': [readFirstItem('/transactions'), {}],
  'POST /transfers/:id/return': [receiveTransfer, { amountUv: 500, pin: PIN }],
  'POST /passes/:id/cancel': [createPass],
  'GET /refuels/:id': [buyFuel],
  'PUT /refuels/:id': [buyFuel, READING],
  'GET /fleet/drivers/:id': [createDriver],
  'GET /fleet/drivers/:id/refuels': [createDriver],
  'PUT /fleet/drivers/:id/rules': [createDriver, { rules: RULES, pin: PIN }],
  'POST /fleet/drivers/:id/freeze': [createDriver],
  'POST /fleet/drivers/:id/unfreeze': [createDriver, { pin: PIN }],
  'DELETE /fleet/drivers/:id': [createDriver],
  'PUT /fleet/vehicles/:id': [addVehicle, VEHICLE_FIELDS],
  'DELETE /fleet/vehicles/:id': [addVehicle],
  'GET /fleet/exceptions/:id': [receiveException],
  'POST /fleet/exceptions/:id/allow': [receiveException, { pin: PIN }],
  'POST /fleet/exceptions/:id/deny': [receiveException],
  'POST /driver-cards/:id/accept': [receiveInvitation],
  'DELETE /driver-cards/:id': [joinCompany],
  'GET /driver-cards/:id/vehicles': [joinCompany],
  'GET /driver-cards/:id/refuels': [joinCompany],
  'GET /driver-exceptions/:id': [exceedLimit],
  'POST /driver-exceptions/:id/request': [exceedLimit],
};

test("every holder's route with an id has a case", () => {
  const routesWithId = Object.keys(routeTable).filter(
    (route) => route.includes(':') && routeTable[route].access.callerKinds.join() === 'holder',
  );
  expect(Object.keys(CASES).sort()).toEqual(routesWithId.sort());
});

test.each(Object.entries(CASES))(
  '%s is not_found for another holder only',
  async (route, [createResource, body]) => {
    const profile = { balanceUv: 10_000, accountType: 'pro', companyName: 'Transports Dossou' };
    const owner = await createHolder(server, profile);
    const otherHolder = await createHolder(server, profile);
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(':id', (await createResource(owner)).id);

    expect((await otherHolder.send(method, path, body)).body.code).toBe('not_found');
    expect((await owner.send(method, path, body)).body.code).not.toBe('not_found');
  },
);
