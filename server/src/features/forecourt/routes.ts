import Joi from 'joi';
import { redeemPairingCode } from '../../access/pairing-codes.ts';
import { publicAccess } from '../../access/public-access.ts';
import { attendantAccess, terminalAccess } from '../../access/terminal-access.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { fuelTypeSchema, typedCodeSchema } from '../../http/schemas.ts';
import { attendantRoutes } from './attendant-routes.ts';
import { forecourtAuditChecks } from './audit-checks.ts';
import type { TerminalStateApi } from './contract.ts';
import { readTerminalState } from './read-terminal-state.ts';
import { saleRoutes } from './sale-routes.ts';
import { setFuelStock } from './set-fuel-stock.ts';
import { shiftRoutes } from './shift-routes.ts';

const terminalStateRoutes: Routes<TerminalStateApi> = {
  'POST /terminal/pair': defineRoute({
    summary: "Exchange a one-time pairing code for a terminal's credential",
    access: publicAccess,
    body: { code: typedCodeSchema.required() },
    async handle({ body }, services) {
      const { credential } = await redeemPairingCode(body.code, services);
      return { credential };
    },
  }),

  'GET /terminal/station': defineRoute({
    summary: "Read the terminal's station, prices, attendant and shift",
    access: terminalAccess,
    handle: ({ caller }, services) => readTerminalState(caller.terminal.id, services),
  }),

  'PUT /terminal/stock': defineRoute({
    summary: 'Mark a fuel as in or out of stock at the station',
    access: attendantAccess,
    body: { fuelType: fuelTypeSchema.required(), isInStock: Joi.boolean().required() },
    async handle({ caller: { terminal }, body }, services) {
      await setFuelStock(terminal.stationId, body, services.database);
      return readTerminalState(terminal.id, services);
    },
  }),
};

export const forecourtFeature: Feature = {
  routes: { ...terminalStateRoutes, ...attendantRoutes, ...shiftRoutes, ...saleRoutes },
  auditChecks: forecourtAuditChecks,
};
