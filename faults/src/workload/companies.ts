import { randomUUID } from 'node:crypto';
import type { Database } from '@fuel-card/server/platform/database/connection';
import { chunk, zip } from 'es-toolkit';
import type { Holder } from './population.ts';

const DRIVERS_PER_COMPANY = 6;

/** About two sales, so that drivers keep reaching it. */
export const DRIVER_DAILY_LIMIT_UV = 15_000;

export interface CompanyDriver {
  owner: Holder;
  /** Its tokens name the company's card. */
  driver: Holder;
}

/** Makes each of `owners` a company, whose drivers come from `holders`. */
export async function createCompanyDrivers(
  database: Database,
  owners: Holder[],
  holders: Holder[],
): Promise<CompanyDriver[]> {
  const teams = chunk(holders.slice(0, owners.length * DRIVERS_PER_COMPANY), DRIVERS_PER_COMPANY);
  const companyDrivers = zip(owners, teams).flatMap(([owner, team]) =>
    team.map((holder) => ({ owner, driver: { ...holder, company: { driverId: randomUUID() } } })),
  );
  const ownerPhones = owners.map(({ phone }) => phone);
  await database('users')
    .whereIn('phone', ownerPhones)
    .update({ accountType: 'pro', companyName: 'Transports Dossou' });
  await database('drivers').insert(
    companyDrivers.map(({ owner, driver }) => ({
      id: driver.company.driverId,
      ownerCardId: owner.cardId,
      holderCardId: driver.cardId,
      name: `Driver ${driver.index}`,
      status: 'active',
      rules: { limitsUv: { day: DRIVER_DAILY_LIMIT_UV } },
      invitedAt: new Date(),
    })),
  );
  return companyDrivers;
}
