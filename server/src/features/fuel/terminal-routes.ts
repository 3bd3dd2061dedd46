import { terminalAccess } from '../../access/terminal-access.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import {
  amountSchema,
  fuelTypeSchema,
  litresSchema,
  typedCodeSchema,
  waitSchema,
} from '../../http/schemas.ts';
import { waitForChange } from '../../notices/long-poll.ts';
import { hashToken } from '../../platform/secrets.ts';
import { paymentTokenByHash } from '../../tables/payment-tokens.ts';
import { stationsTable } from '../../tables/stations.ts';
import { closePaymentRequest } from './close-payment-request.ts';
import type { TerminalFuelApi } from './contract.ts';
import { openPaymentRequest } from './open-payment-request.ts';
import { toPaymentRequest } from './payment-request.ts';
import { getStationRequest } from './read-payments.ts';

export const terminalRoutes: Routes<TerminalFuelApi> = {
  'GET /terminal/station': defineRoute({
    summary: "Read the terminal's station and its prices",
    access: terminalAccess,
    async handle({ caller: { terminal } }, { loader }) {
      const station = await loader.getRow(stationsTable.byId, terminal.stationId);
      return { terminalName: terminal.name, stationName: station.name, fuels: station.fuels };
    },
  }),

  'POST /terminal/payment-requests': defineRoute({
    summary: 'Use up a token, and ask its holder to pay',
    access: terminalAccess,
    idempotent: true,
    body: {
      token: typedCodeSchema.required(),
      amountUv: amountSchema.required(),
      litres: litresSchema.required(),
      fuelType: fuelTypeSchema.required(),
    },
    async handle({ caller, body, key }, { loader, runner }) {
      const token = await loader.findRow(paymentTokenByHash, hashToken(body.token));
      return runner.run(openPaymentRequest(caller.terminal, token, body), key);
    },
  }),

  'GET /terminal/payment-requests/:id': defineRoute({
    summary: "Read a request's status, as soon as it changes",
    access: terminalAccess,
    query: { wait: waitSchema },
    async handle({ caller, params, query }, services) {
      const request = await waitForChange(services.wakeListener, {
        topic: params.id,
        waitSeconds: query.wait ?? 0,
        readState: () => getStationRequest(params.id, caller.terminal.stationId, services),
        hasChanged: ({ status }) => status !== 'pending',
      });
      return toPaymentRequest(request, services.clock.now());
    },
  }),

  'POST /terminal/payment-requests/:id/cancel': defineRoute({
    summary: 'Cancel a request that the holder has not answered',
    access: terminalAccess,
    async handle({ caller, params }, services) {
      const request = await getStationRequest(params.id, caller.terminal.stationId, services);
      return services.runner.run(closePaymentRequest(request, 'cancelled'));
    },
  }),
};
