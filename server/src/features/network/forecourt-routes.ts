import { adminAccess } from '../../access/staff-access.ts';
import { createPageQuerySchema, readPage } from '../../http/read-page.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { nameSchema, uuidSchema } from '../../http/schemas.ts';
import {
  addSupervisor,
  reissueAttendantPin,
  removeFromStation,
  selectAttendants,
} from './attendants.ts';
import type { Attendant, ForecourtAdminApi, Terminal } from './contract.ts';
import { issuePairingCode, revokeTerminal, selectTerminals } from './terminals.ts';

export const forecourtRoutes: Routes<ForecourtAdminApi> = {
  'GET /staff/terminals': defineRoute({
    summary: 'List the terminals',
    access: adminAccess,
    query: {
      ...createPageQuerySchema(['stationName', 'name', 'createdAt', 'revokedAt']),
      stationId: uuidSchema,
    },
    handle: ({ query }, { database }) =>
      readPage<Terminal>(database, selectTerminals(database), query, {
        searchFields: ['name', 'stationName'],
        filters: { stationId: query.stationId },
      }),
  }),

  'POST /staff/terminals/:id/revoke': defineRoute({
    summary: "Revoke a terminal's credential",
    access: adminAccess,
    async handle({ caller, params }, services) {
      await revokeTerminal(caller.id, params.id, services);
      return {};
    },
  }),

  'POST /staff/stations/:id/pairing-codes': defineRoute({
    summary: 'Issue a one-time code that pairs a terminal with the station',
    access: adminAccess,
    body: { terminalName: nameSchema.required() },
    handle: ({ caller, params, body }, services) =>
      issuePairingCode(caller.id, { ...body, stationId: params.id }, services),
  }),

  'GET /staff/attendants': defineRoute({
    summary: 'List attendants and supervisors',
    access: adminAccess,
    query: { ...createPageQuerySchema(['name', 'role']), stationId: uuidSchema },
    handle: ({ query }, { database }) =>
      readPage<Attendant>(database, selectAttendants(database), query, {
        searchFields: ['name'],
        filters: { stationId: query.stationId },
      }),
  }),

  'POST /staff/stations/:id/supervisors': defineRoute({
    summary: 'Add a supervisor to the station, with a temporary PIN',
    access: adminAccess,
    body: { name: nameSchema.required() },
    handle: ({ caller, params, body }, services) =>
      addSupervisor(caller.id, { ...body, stationId: params.id }, services),
  }),

  'POST /staff/attendants/:id/reset-pin': defineRoute({
    summary: 'Give an attendant or a supervisor a new temporary PIN',
    access: adminAccess,
    handle: ({ caller, params }, services) => reissueAttendantPin(caller.id, params.id, services),
  }),

  'DELETE /staff/attendants/:id': defineRoute({
    summary: 'Remove an attendant or a supervisor from the station',
    access: adminAccess,
    async handle({ caller, params }, services) {
      await removeFromStation(caller.id, params.id, services);
      return {};
    },
  }),
};
