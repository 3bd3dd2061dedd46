import { randomUUID } from 'node:crypto';
import { createHolder, createPhone, PIN } from './fixtures.ts';
import { payForFuel } from './fuel-fixtures.ts';
import { requireSuccess } from './http-client.ts';

export const NO_RULES = { limitsUv: {} };
export const VEHICLE_FIELDS = { plate: 'AB 1234 RB', fuelType: 'diesel', tankLitres: '60' };

export function createCompany(server, fields = {}) {
  const defaults = { accountType: 'pro', companyName: 'Transports Dossou', balanceUv: 500_000 };
  return createHolder(server, { ...defaults, ...fields });
}

export function inviteDriver(owner, fields = {}) {
  const defaults = { name: 'Koffi', phone: createPhone(), rules: NO_RULES, pin: PIN };
  return owner.post('/fleet/drivers', { ...defaults, ...fields });
}

/** A holder who has accepted an invitation. In the fuel fixtures, they pay with the company's card. */
export async function addDriver(server, owner, { holder = undefined, ...invitation } = {}) {
  holder ??= await createHolder(server);
  const { id } = await requireSuccess(inviteDriver(owner, { phone: holder.phone, ...invitation }));
  await requireSuccess(holder.post(`/driver-cards/${id}/accept`));
  return { ...holder, id, company: { driverId: id } };
}

/** A new company with one driver. */
export async function createFleet(server, rules = {}, companyFields = {}) {
  const owner = await createCompany(server, companyFields);
  return { owner, driver: await addDriver(server, owner, { rules: { ...NO_RULES, ...rules } }) };
}

export function addVehicle(owner, fields = {}) {
  const vehicle = { ...VEHICLE_FIELDS, ...fields };
  return requireSuccess(owner.put(`/fleet/vehicles/${randomUUID()}`, vehicle));
}

/** The same driver, whose tokens carry a reading of `vehicle`. */
export function attachReading(driver, vehicle, odometerKm, { isTankFull = true } = {}) {
  const reading = { vehicleId: vehicle.id, odometerKm, isTankFull };
  return { ...driver, company: { ...driver.company, reading } };
}

/** Makes a sale that a rule refuses, and returns the exception that the refusal offers. */
export async function offerException(driver, terminal, amountUv) {
  const { body } = await payForFuel(driver, terminal, amountUv);
  return { id: body.figures.exceptionId };
}

export async function requestException(driver, terminal, amountUv) {
  const { id } = await offerException(driver, terminal, amountUv);
  return requireSuccess(driver.post(`/driver-exceptions/${id}/request`));
}

/** `ok`, or the reason of the refusal, or else its code. */
export async function readOutcome(request) {
  const { status, body } = await request;
  return status === 200 ? 'ok' : (body.reason ?? body.code);
}

export async function readUsedUv(owner, driver) {
  return (await requireSuccess(owner.get(`/fleet/drivers/${driver.id}`))).usedUv;
}

export function readOverview(owner) {
  return requireSuccess(owner.get('/fleet/overview'));
}
