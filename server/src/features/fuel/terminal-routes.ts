import Joi from 'joi';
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
import { getStationRequest, toPaymentRequest } from '../../wallet/sale.ts';
import { chargeSale } from './charge-sale.ts';
import { closeAuthorizedSale } from './close-authorized-sale.ts';
import { closePaymentRequest } from './close-payment-request.ts';
import type { TerminalFuelApi } from './contract.ts';
import { openPaymentRequest } from './open-payment-request.ts';
import { findPaymentToken } from './read-payments.ts';

const saleSchemas = { token: typedCodeSchema.required(), fuelType: fuelTypeSchema.required() };
const quantitySchemas = { amountUv: amountSchema.required(), litres: litresSchema.required() };

export const terminalRoutes: Routes<TerminalFuelApi> = {
  'POST /terminal/payment-requests': defineRoute({
    summary: 'Use up a token, and ask its holder to pay a fixed amount',
    access: terminalAccess,
    idempotent: true,
    body: { ...saleSchemas, ...quantitySchemas },
    async handle({ caller, body: { amountUv, litres, ...input }, key }, services) {
      const token = await findPaymentToken(input.token, services);
      const operation = openPaymentRequest(caller.terminal, token, input, { amountUv, litres });
      return services.runner.run(operation, key);
    },
  }),

  'POST /terminal/fills': defineRoute({
    summary: 'Use up a token, and ask its holder to approve a ceiling for a fill',
    access: terminalAccess,
    idempotent: true,
    body: saleSchemas,
    async handle({ caller, body, key }, services) {
      const token = await findPaymentToken(body.token, services);
      return services.runner.run(openPaymentRequest(caller.terminal, token, body), key);
    },
  }),

  'GET /terminal/payment-requests/:id': defineRoute({
    summary: "Read a request's status, as soon as it changes",
    access: terminalAccess,
    query: { wait: waitSchema, knownStatus: Joi.string().valid('pending', 'authorized') },
    async handle({ caller, params, query: { wait = 0, knownStatus = 'pending' } }, services) {
      const request = await waitForChange(services.wakeListener, {
        topic: params.id,
        waitSeconds: wait,
        readState: () => getStationRequest(params.id, caller.terminal.stationId, services),
        hasChanged: ({ status }) => status !== knownStatus,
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

  'POST /terminal/payment-requests/:id/charge': defineRoute({
    summary: 'Charge what was poured against a hold, and release the rest',
    access: terminalAccess,
    idempotent: true,
    body: quantitySchemas,
    async handle({ caller, params, body, key }, services) {
      const request = await getStationRequest(params.id, caller.terminal.stationId, services);
      return services.runner.run(chargeSale(request, body), key);
    },
  }),

  'POST /terminal/payment-requests/:id/void': defineRoute({
    summary: 'End an authorized sale with nothing poured',
    access: terminalAccess,
    async handle({ caller, params }, services) {
      const request = await getStationRequest(params.id, caller.terminal.stationId, services);
      return services.runner.run(closeAuthorizedSale(request, 'voided'));
    },
  }),
};
