import { HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { PIN } from '../../fixtures.ts';
import {
  addDriver,
  addVehicle,
  attachReading,
  inviteDriver,
  offerException,
  requestException,
} from '../../fleet-fixtures.ts';
import { confirmRequest, issueToken, payForFuel } from '../../fuel-fixtures.ts';
import { requireSuccess } from '../../http-client.ts';

const SALE_LIMIT_UV = 60_000;

/** The fourth exceeds the tank and the usual consumption, and the fifth's odometer runs back. */
const REFUELS = [
  { odometerKm: 1_000, amountUv: 7_500 },
  { odometerKm: 1_100, amountUv: 7_500 },
  { odometerKm: 1_200, amountUv: 7_500 },
  { odometerKm: 1_300, amountUv: 52_500 },
  { odometerKm: 900, amountUv: 7_500 },
];

async function addDrivers({ server, owner, holder }) {
  const removedDriver = await addDriver(server, owner, { holder, name: 'Awa' });
  await requireSuccess(owner.send('DELETE', `/fleet/drivers/${removedDriver.id}`));
  const frozenDriver = await addDriver(server, owner, { name: 'Moussa' });
  await requireSuccess(owner.post(`/fleet/drivers/${frozenDriver.id}/freeze`));
  const { id } = await requireSuccess(inviteDriver(owner, { name: 'Dossou', phone: holder.phone }));
  await requireSuccess(holder.send('DELETE', `/driver-cards/${id}`));
}

async function setEveryRule({ owner, driver, terminal }) {
  const rules = {
    limitsUv: { sale: SALE_LIMIT_UV, day: 200_000, week: 300_000, month: 400_000 },
    litresPerFill: '100',
    fuelType: 'diesel',
    dayIndexes: [0, 1, 2, 3, 4],
    hours: { startMinute: 60, endMinute: 0 },
    stationIds: [terminal.stationId],
  };
  await requireSuccess(owner.put(`/fleet/drivers/${driver.id}/rules`, { rules, pin: PIN }));
}

async function addRefuels({ server, driver, terminal }, vehicle) {
  for (const { odometerKm, amountUv } of REFUELS) {
    await requireSuccess(
      payForFuel(attachReading(driver, vehicle, odometerKm), terminal, amountUv),
    );
    await server.advanceClock(MINUTE_SECONDS);
  }
}

async function payForPetrol(driver, terminal) {
  const { token } = await issueToken(driver);
  const sale = { token, amountUv: 3_500, litres: '5', fuelType: 'petrol' };
  const request = await requireSuccess(terminal.post('/terminal/payment-requests', sale));
  return confirmRequest(driver, request);
}

function allowException(owner, id) {
  return requireSuccess(owner.post(`/fleet/exceptions/${id}/allow`, { pin: PIN }));
}

/** Returns the sale's transaction. */
async function payWithException({ owner, driver, terminal }) {
  const { exceptionId } = (await payForPetrol(driver, terminal)).body.figures;
  await requireSuccess(driver.post(`/driver-exceptions/${exceptionId}/request`));
  await allowException(owner, exceptionId);
  return requireSuccess(payForPetrol(driver, terminal));
}

async function addUnusedExceptions({ server, owner, driver, terminal }) {
  const amountUv = SALE_LIMIT_UV + 750;
  const deniedException = await requestException(driver, terminal, amountUv);
  await requireSuccess(owner.post(`/fleet/exceptions/${deniedException.id}/deny`));
  await allowException(owner, (await requestException(driver, terminal, amountUv)).id);
  await server.advanceClock(HOUR_SECONDS);
  await offerException(driver, terminal, amountUv);
  await requestException(driver, terminal, amountUv);
}

export async function addFleetRows(context) {
  const { owner } = context;
  await addDrivers(context);
  await setEveryRule(context);
  const removedVehicle = await addVehicle(owner, { plate: 'CD 5678 RB' });
  await requireSuccess(owner.send('DELETE', `/fleet/vehicles/${removedVehicle.id}`));
  const vehicle = await addVehicle(owner);
  await addRefuels(context, vehicle);

  const driver = attachReading(context.driver, vehicle, 15_000);
  const { id } = await payWithException({ ...context, driver });
  const correctedReading = { ...driver.company.reading, odometerKm: 1_500 };
  await requireSuccess(owner.put(`/refuels/${id}`, correctedReading));
  await addUnusedExceptions({ ...context, driver });
}
