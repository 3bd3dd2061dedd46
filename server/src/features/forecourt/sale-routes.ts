import { MAX_CORRECTION_REASON_LENGTH } from '@fuel-card/domain/payment-request';
import { RefusalError } from '@fuel-card/domain/refusal';
import Joi from 'joi';
import { attendantAccess } from '../../access/terminal-access.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import {
  amountSchema,
  createTextSchema,
  pinSchema,
  typedCodeSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import { getStationRequest } from '../../wallet/sale.ts';
import { createAttendantPinAttempt } from './attendant-pin.ts';
import type { SalesApi } from './contract.ts';
import { correctSale } from './correct-sale.ts';
import { listRecentSales, readSale } from './read-sales.ts';

export const saleRoutes: Routes<SalesApi> = {
  'GET /terminal/sales': defineRoute({
    summary: "List the station's recent sales, newest first",
    access: attendantAccess,
    query: {
      receiptNumber: typedCodeSchema.pattern(/^\P{Cc}*$/u),
      isInProgress: Joi.boolean(),
      cursor: uuidSchema,
    },
    handle: ({ caller, query }, services) =>
      listRecentSales(caller.terminal.stationId, query, services),
  }),

  'GET /terminal/sales/:id': defineRoute({
    summary: "Read a sale's receipt, with its corrections",
    access: attendantAccess,
    handle: ({ caller, params }, services) =>
      readSale(params.id, caller.terminal.stationId, services),
  }),

  'POST /terminal/sales/:id/corrections': defineRoute({
    summary: "Lower or void a sale, with a supervisor's PIN",
    access: attendantAccess,
    idempotent: true,
    body: {
      fromAmountUv: amountSchema.required(),
      toAmountUv: amountSchema.min(0).required(),
      reason: createTextSchema(MAX_CORRECTION_REASON_LENGTH).required(),
      supervisorId: uuidSchema.required(),
      pin: pinSchema.required(),
    },
    async handle({ caller, params, body: { pin, ...input }, key }, services) {
      const { stationId } = caller.terminal;
      const request = await getStationRequest(params.id, stationId, services);
      const { status, transactionId } = request;
      if (status !== 'paid' || !transactionId) {
        throw new RefusalError({ code: 'conflict', reason: 'sale_not_paid' });
      }
      const attendantId = input.supervisorId;
      const pinAttempt = await createAttendantPinAttempt({ attendantId, stationId, pin }, services);
      const operation = correctSale({ ...request, transactionId }, input, pinAttempt);
      return services.runner.run(operation, key);
    },
  }),
};
