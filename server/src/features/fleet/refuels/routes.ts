import { RefusalError } from '@fuel-card/domain/refusal';
import { holderAccess } from '../../../access/holder-access.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { monthSchema, uuidSchema } from '../../../http/schemas.ts';
import { createFieldError } from '../../../http/validate.ts';
import { readingSchemas } from '../../../wallet/fleet/reading-schemas.ts';
import type { RefuelsApi } from '../contract.ts';
import { getDriverOfHolder, getOwnedDriver, getOwnedVehicle } from '../look-ups.ts';
import { listRefuels, selectNamedRefuels } from './list-refuels.ts';
import { getRefuelAccess, toRefuelDetail } from './read-refuel.ts';
import { saveReading } from './save-reading.ts';

export const refuelRoutes: Routes<RefuelsApi> = {
  'GET /refuels/:id': defineRoute({
    summary: 'Read a fuel sale with its driver, vehicle, odometer and warnings',
    access: holderAccess,
    handle: async ({ caller, params }, services) =>
      toRefuelDetail(await getRefuelAccess(params.id, caller.cardId, services)),
  }),

  'PUT /refuels/:id': defineRoute({
    summary: "Set or correct a fuel sale's vehicle and odometer",
    access: holderAccess,
    body: readingSchemas,
    async handle({ caller, params, body }, services) {
      const { sale, allowedVehicles } = await getRefuelAccess(params.id, caller.cardId, services);
      if (!allowedVehicles) throw new RefusalError({ code: 'forbidden', reason: 'owner_required' });
      if (!allowedVehicles.some(({ id }) => id === body.vehicleId)) {
        throw createFieldError('vehicleId', 'unknown_vehicle');
      }
      await services.runner.run(saveReading(sale, body));
      return toRefuelDetail(await getRefuelAccess(params.id, caller.cardId, services));
    },
  }),

  'GET /driver-cards/:id/refuels': defineRoute({
    summary: "List the holder's own sales on a company card",
    access: holderAccess,
    query: { cursor: uuidSchema },
    async handle({ caller, params, query: { cursor } }, services) {
      const { id: driverId } = await getDriverOfHolder(params.id, caller.cardId, services);
      const refuels = selectNamedRefuels(services.database).where({ driverId });
      return listRefuels(refuels, cursor, 'driver');
    },
  }),

  'GET /fleet/drivers/:id/refuels': defineRoute({
    summary: "List a driver's sales",
    access: holderAccess,
    query: { cursor: uuidSchema },
    async handle({ caller, params, query: { cursor } }, services) {
      const { id: driverId } = await getOwnedDriver(params.id, caller.cardId, services);
      const refuels = selectNamedRefuels(services.database).where({ driverId });
      return listRefuels(refuels, cursor, 'payer');
    },
  }),

  'GET /vehicles/:id/refuels': defineRoute({
    summary: "List a vehicle's sales",
    access: holderAccess,
    query: { cursor: uuidSchema },
    async handle({ caller, params, query: { cursor } }, services) {
      const { id: vehicleId } = await getOwnedVehicle(params.id, caller.cardId, services);
      const refuels = selectNamedRefuels(services.database).where({ vehicleId });
      return listRefuels(refuels, cursor, 'payer');
    },
  }),

  'GET /fleet/warnings': defineRoute({
    summary: "List a month's company sales that have a warning",
    access: holderAccess,
    query: { month: monthSchema.required(), cursor: uuidSchema },
    handle({ caller, query: { month, cursor } }, { database }) {
      const refuels = selectNamedRefuels(database)
        .where({ 'refuels.cardId': caller.cardId, month })
        .whereRaw(`is_company and warnings <> '[]'`);
      return listRefuels(refuels, cursor, 'payer');
    },
  }),
};
