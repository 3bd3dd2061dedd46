import { RefusalError } from '@fuel-card/domain/refusal';
import type { Services } from '../../services.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import { driversTable, type DriverRow } from '../../tables/drivers.ts';
import { usersTable, type UserRow } from '../../tables/users.ts';
import { vehiclesTable, type VehicleRow } from '../../tables/vehicles.ts';

export interface HolderAccount {
  card: CardRow;
  user: UserRow;
}

export interface Company extends HolderAccount {
  companyName: string;
}

export async function getHolderAccount(
  cardId: string,
  { loader }: Services,
): Promise<HolderAccount> {
  const card = await loader.getRow(cardsTable.byId, cardId);
  return { card, user: await loader.getRow(usersTable.byId, card.userId) };
}

/** Refuses an individual. */
export async function getCompany(cardId: string, services: Services): Promise<Company> {
  const account = await getHolderAccount(cardId, services);
  const { accountType, companyName } = account.user;
  if (accountType !== 'pro' || companyName === null) {
    throw new RefusalError({ code: 'forbidden', reason: 'pro_required' });
  }
  return { ...account, companyName };
}

/** Another company's driver is `not_found`. */
export async function getOwnedDriver(
  driverId: string,
  ownerCardId: string,
  { loader }: Services,
): Promise<DriverRow> {
  const driver = await loader.findRow(driversTable.byId, driverId);
  if (driver?.ownerCardId !== ownerCardId) throw new RefusalError({ code: 'not_found' });
  return driver;
}

/** The caller's own company card. After a removal it is `not_found`. */
export async function getDriverOfHolder(
  driverId: string,
  holderCardId: string,
  { loader }: Services,
): Promise<DriverRow> {
  const driver = await loader.findRow(driversTable.byId, driverId);
  if (driver?.holderCardId !== holderCardId || driver.status === 'removed') {
    throw new RefusalError({ code: 'not_found' });
  }
  return driver;
}

export async function getOwnedVehicle(
  vehicleId: string,
  cardId: string,
  { loader }: Services,
): Promise<VehicleRow> {
  const vehicle = await loader.findRow(vehiclesTable.byId, vehicleId);
  if (vehicle?.cardId !== cardId) throw new RefusalError({ code: 'not_found' });
  return vehicle;
}
