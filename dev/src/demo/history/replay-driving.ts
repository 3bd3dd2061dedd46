import { randomUUID } from 'node:crypto';
import { calculateFuelCostUv } from '@fuel-card/domain/fuel';
import type { CompanyCardChoice } from '@fuel-card/server/features/fuel/contract';
import { DEMO_PIN, type DemoDriving, type DemoHolder } from '../holders.ts';
import { FUEL_PRICES_UV } from '../stations.ts';
import { pickItem, type Activity } from './plan-history.ts';
import type { HolderClient } from './replay-server.ts';

const CONSUMPTION_FACTORS = [0.94, 0.98, 1, 1.03, 1.07];

interface Clients {
  client: HolderClient;
  ownerClient: HolderClient;
}

/** Adds the vehicle and the driver, unless an earlier activity has. Returns their ids. */
async function joinCompany(
  { phone, profile }: DemoHolder,
  { vehicle, rules }: DemoDriving,
  { client, ownerClient }: Clients,
): Promise<{ driverId: string; vehicleId: string }> {
  const name = profile.fullName;
  const { drivers, vehicles } = await ownerClient.request('GET /fleet/overview', { query: {} });
  const { id: vehicleId } =
    vehicles.find(({ plate }) => plate === vehicle.plate) ??
    (await ownerClient.request('PUT /fleet/vehicles/:id', {
      params: { id: randomUUID() },
      body: vehicle,
    }));
  const { id: driverId } =
    drivers.find((driver) => driver.name === name) ??
    (await ownerClient.request('POST /fleet/drivers', {
      body: { name, phone, rules, pin: DEMO_PIN },
    }));
  await client.request('POST /driver-cards/:id/accept', { params: { id: driverId } });
  return { driverId, vehicleId };
}

/** The amount and the reading of a driver's next full tank. */
export async function planCompanySale(
  { holder, randomSeed, isLatest }: Activity,
  driving: DemoDriving,
  clients: Clients,
): Promise<{ amountUv: number; company: CompanyCardChoice }> {
  const { driverId, vehicleId } = await joinCompany(holder, driving, clients);
  const { items: refuels } = await clients.ownerClient.request('GET /vehicles/:id/refuels', {
    params: { id: vehicleId },
    query: {},
  });
  const distanceKm = pickItem(driving.distancesKm, `${randomSeed} distance`);
  const odometerKm = (refuels[0]?.reading?.odometerKm ?? driving.initialOdometerKm) + distanceKm;
  const lPer100km = isLatest
    ? driving.latestLPer100km
    : driving.lPer100km * pickItem(CONSUMPTION_FACTORS, `${randomSeed} consumption`);
  const litres = String(Math.round((distanceKm * lPer100km) / 100));
  return {
    amountUv: calculateFuelCostUv(litres, FUEL_PRICES_UV[driving.vehicle.fuelType]),
    company: { driverId, reading: { vehicleId, odometerKm, isTankFull: true } },
  };
}
