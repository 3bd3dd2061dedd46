import { memoize } from 'es-toolkit';
import Joi from 'joi';
import { adminAccess, staffAccess } from '../../access/staff-access.ts';
import {
  createImportSchemas,
  MAX_IMPORT_BODY_BYTES,
} from '../../documents/import/request-schema.ts';
import { parseOpeningHours } from '../../documents/opening-hours.ts';
import { createPageQuerySchema, readPage } from '../../http/read-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { fuelTypeSchema, uuidSchema } from '../../http/schemas.ts';
import { changePrices } from './change-prices.ts';
import type { StationAdminApi, StationRecord } from './contract.ts';
import { importStations, previewStationImport } from './import-stations.ts';
import { createRecord, readRecord, updateRecord } from './records.ts';
import { fuelPriceSchema, requireFields, stationSchemas } from './schemas.ts';
import { selectStations, stationType, toStation } from './stations.ts';

const MAX_SELECTED_STATIONS = 2_000;

const importSchemas = createImportSchemas(
  Object.keys(stationSchemas).filter((field) => field !== 'active'),
);

export const stationRoutes: Routes<StationAdminApi> = {
  'GET /staff/stations': defineRoute({
    summary: 'List the stations, inactive ones included',
    access: staffAccess,
    query: {
      ...createPageQuerySchema(['name', 'city', 'petrolPriceUv', 'dieselPriceUv', 'active']),
      active: Joi.boolean(),
    },
    async handle({ query }, { database }) {
      const page = await readPage<StationRecord>(database, selectStations(database), query, {
        searchFields: ['name', 'city', 'code'],
        filters: { active: query.active },
      });
      const parseHours = memoize(parseOpeningHours);
      return { ...page, items: page.items.map((record) => toStation(record, parseHours)) };
    },
  }),

  'GET /staff/stations/:id': defineRoute({
    summary: 'Read a station',
    access: staffAccess,
    handle: async ({ params }, { database }) =>
      toStation(await readRecord(stationType, params.id, database)),
  }),

  'POST /staff/stations': defineRoute({
    summary: 'Create a station',
    access: adminAccess,
    body: { ...requireFields(stationSchemas), id: uuidSchema },
    handle: async ({ caller, body: { id, ...fields } }, services) =>
      toStation(await createRecord(stationType, { staffId: caller.id, id, fields }, services)),
  }),

  'PATCH /staff/stations/:id': defineRoute({
    summary: 'Change some fields of a station',
    access: adminAccess,
    body: stationSchemas,
    async handle({ caller, params, body }, services) {
      const update = { staffId: caller.id, id: params.id, changes: body };
      return toStation(await updateRecord(stationType, update, services));
    },
  }),

  'POST /staff/price-changes': defineRoute({
    summary: "Set one fuel's price at many stations",
    access: adminAccess,
    maxBodyBytes: 128 * 1024,
    body: {
      fuelType: fuelTypeSchema.required(),
      priceUv: fuelPriceSchema.required(),
      stationIds: Joi.array().items(uuidSchema).min(1).max(MAX_SELECTED_STATIONS),
      addsMissingFuel: Joi.boolean(),
    },
    handle: async ({ caller, body }, services) => ({
      changedCount: await changePrices(caller.id, body, services),
    }),
  }),

  'POST /staff/station-imports/preview': defineRoute({
    summary: 'Check a CSV or XLSX file of stations, and show what importing it would change',
    access: adminAccess,
    maxBodyBytes: MAX_IMPORT_BODY_BYTES,
    body: importSchemas,
    handle: ({ body }, services) => previewStationImport(body, services),
  }),

  'POST /staff/station-imports': defineRoute({
    summary: 'Import every row of a file of stations, or none',
    access: adminAccess,
    maxBodyBytes: MAX_IMPORT_BODY_BYTES,
    body: importSchemas,
    handle: ({ caller, body }, services) => importStations(caller.id, body, services),
  }),
};
