import { RefusalError } from '@fuel-card/domain/refusal';
import { holderAccess } from '../../../access/holder-access.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import type { Services } from '../../../services.ts';
import { driversTable, type DriverRow } from '../../../tables/drivers.ts';
import type { RefuelRow } from '../../../tables/refuels.ts';
import { selectCompanyVehicles } from '../../../tables/vehicles.ts';
import type { DriverCardsApi } from '../contract.ts';
import { getHolderAccount, getDriverOfHolder, type HolderAccount } from '../look-ups.ts';
import { toVehicleChoice } from '../vehicles/read-vehicle.ts';
import { acceptInvitation } from './accept-invitation.ts';
import { leaveCompany } from './leave-company.ts';
import { listDriverCards } from './list-driver-cards.ts';

/** Keeps a stranger from taking the owner's lock. The operation checks again under it. */
async function getAddressedDriver(
  driverId: string,
  { card, user }: HolderAccount,
  { loader }: Services,
): Promise<DriverRow> {
  const driver = await loader.findRow(driversTable.byId, driverId);
  if (!driver || (driver.holderCardId !== card.id && driver.phone !== user.phone)) {
    throw new RefusalError({ code: 'not_found' });
  }
  return driver;
}

export const driverCardRoutes: Routes<DriverCardsApi> = {
  'GET /driver-cards': defineRoute({
    summary: "List the holder's company cards and invitations, with what their rules still allow",
    access: holderAccess,
    handle: async ({ caller }, services) => ({
      items: await listDriverCards(caller.cardId, services),
    }),
  }),

  'POST /driver-cards/:id/accept': defineRoute({
    summary: "Accept a company's invitation",
    access: holderAccess,
    async handle({ caller, params }, services) {
      const account = await getHolderAccount(caller.cardId, services);
      const driver = await getAddressedDriver(params.id, account, services);
      return services.runner.run(acceptInvitation(driver, account.card));
    },
  }),

  'DELETE /driver-cards/:id': defineRoute({
    summary: 'Decline an invitation, or give a company card back',
    access: holderAccess,
    async handle({ caller, params }, services) {
      const account = await getHolderAccount(caller.cardId, services);
      const driver = await getAddressedDriver(params.id, account, services);
      return services.runner.run(leaveCompany(driver, account));
    },
  }),

  'GET /driver-cards/:id/vehicles': defineRoute({
    summary: "List the company's vehicles, and name the one that the driver refuelled last",
    access: holderAccess,
    async handle({ caller, params }, services) {
      const { database } = services;
      const driver = await getDriverOfHolder(params.id, caller.cardId, services);
      const vehicles = await selectCompanyVehicles(database, driver.ownerCardId).orderBy('label');
      const lastRefuel = await database<RefuelRow>('refuels')
        .where({ driverId: driver.id })
        .orderByRaw('created_at desc, id desc')
        .first();
      return {
        items: vehicles.map(toVehicleChoice),
        lastVehicleId: vehicles.find(({ id }) => id === lastRefuel?.vehicleId)?.id,
      };
    },
  }),
};
