import {
  CONSUMPTION_LIMITS,
  MAX_VEHICLE_LABEL_LENGTH,
  TANK_LIMITS,
} from '@fuel-card/domain/vehicle';
import { holderAccess } from '../../access/holder-access.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { createDecimalSchema, createTextSchema, fuelTypeSchema } from '../../http/schemas.ts';
import type { SimulatorApi } from './contract.ts';
import { deleteVehicle, listVehicles, saveVehicle } from './saved-vehicles.ts';

const routes: Routes<SimulatorApi> = {
  'GET /vehicles': defineRoute({
    summary: "List the holder's saved vehicles",
    access: holderAccess,
    handle: async ({ caller }, { database }) => ({
      items: await listVehicles(caller.cardId, database),
    }),
  }),

  'PUT /vehicles/:id': defineRoute({
    summary: 'Save a vehicle under an id that the client chose',
    access: holderAccess,
    body: {
      label: createTextSchema(MAX_VEHICLE_LABEL_LENGTH).required(),
      lPer100km: createDecimalSchema(CONSUMPTION_LIMITS).required(),
      fuelType: fuelTypeSchema.required(),
      tankLitres: createDecimalSchema(TANK_LIMITS),
    },
    handle: ({ caller, params, body }, services) =>
      saveVehicle(caller.cardId, { ...body, id: params.id }, services),
  }),

  'DELETE /vehicles/:id': defineRoute({
    summary: 'Remove a saved vehicle',
    access: holderAccess,
    async handle({ caller, params }, { database }) {
      await deleteVehicle(caller.cardId, params.id, database);
      return {};
    },
  }),
};

export const simulatorFeature: Feature = { routes };
