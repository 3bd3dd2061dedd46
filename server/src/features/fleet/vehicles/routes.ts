import { MAX_PLATE_LENGTH } from '@fuel-card/domain/company-vehicle';
import { RefusalError } from '@fuel-card/domain/refusal';
import { TANK_LIMITS } from '@fuel-card/domain/vehicle';
import { holderAccess } from '../../../access/holder-access.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { createDecimalSchema, createTextSchema, fuelTypeSchema } from '../../../http/schemas.ts';
import type { VehicleRow } from '../../../tables/vehicles.ts';
import type { VehiclesApi } from '../contract.ts';
import { getCompany, getOwnedVehicle } from '../look-ups.ts';
import { readVehicleDetail } from './read-vehicle.ts';
import { saveCompanyVehicle } from './save-vehicle.ts';

export const vehicleRoutes: Routes<VehiclesApi> = {
  'GET /vehicles/:id': defineRoute({
    summary: 'Read a vehicle, with its measured consumption and cost per kilometre',
    access: holderAccess,
    async handle({ caller, params }, services) {
      const vehicle = await getOwnedVehicle(params.id, caller.cardId, services);
      return readVehicleDetail(services.database, vehicle);
    },
  }),

  'PUT /fleet/vehicles/:id': defineRoute({
    summary: "Save a company's vehicle under an id that the client chose",
    access: holderAccess,
    body: {
      plate: createTextSchema(MAX_PLATE_LENGTH).required(),
      fuelType: fuelTypeSchema.required(),
      tankLitres: createDecimalSchema(TANK_LIMITS).required(),
    },
    async handle({ caller, params, body }, services) {
      const { card } = await getCompany(caller.cardId, services);
      return services.runner.run(saveCompanyVehicle(card.id, { ...body, id: params.id }));
    },
  }),

  'DELETE /fleet/vehicles/:id': defineRoute({
    summary: "Take a company's vehicle out of service",
    access: holderAccess,
    async handle({ caller, params }, { database, clock }) {
      const rowCount = await database<VehicleRow>('vehicles')
        .where({ id: params.id, cardId: caller.cardId })
        .whereNotNull('plateKey')
        .update({ removedAt: clock.now() });
      if (rowCount === 0) throw new RefusalError({ code: 'not_found' });
      return {};
    },
  }),
};
