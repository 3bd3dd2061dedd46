import Joi from 'joi';
import { holderAccess } from '../../access/holder-access.ts';
import { createPinAttempt } from '../../card/pin.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { amountSchema, pinSchema, uuidSchema, waitSchema } from '../../http/schemas.ts';
import { waitForChange } from '../../notices/long-poll.ts';
import { readingSchemas } from '../../wallet/fleet/reading-schemas.ts';
import { answerSale } from './answer-sale.ts';
import { approveFill } from './approve-fill.ts';
import { fuelAuditChecks } from './audit-checks.ts';
import { closePaymentRequest } from './close-payment-request.ts';
import { confirmPayment } from './confirm-payment.ts';
import type { FuelApi } from './contract.ts';
import { expireDueRequests, expireDueTokens } from './expire-due.ts';
import { issueDriverToken } from './issue-driver-token.ts';
import { issuePaymentToken } from './issue-payment-token.ts';
import { readTokenState } from './read-payments.ts';
import { terminalRoutes } from './terminal-routes.ts';

const holderRoutes: Routes<FuelApi> = {
  'POST /payment-tokens': defineRoute({
    summary: 'Issue the single-use token that the QR code shows, and invalidate the previous one',
    access: holderAccess,
    body: {
      pin: pinSchema.required(),
      company: Joi.object({ driverId: uuidSchema.required(), reading: Joi.object(readingSchemas) }),
    },
    handle({ caller, body }, services) {
      const { runner, config } = services;
      const pinAttempt = createPinAttempt(body.pin, caller, config);
      if (body.company) return issueDriverToken(caller.cardId, body.company, pinAttempt, services);
      const cardIds = { holderCardId: caller.cardId, payingCardId: caller.cardId };
      return runner.run(issuePaymentToken(cardIds, pinAttempt, config));
    },
  }),

  'GET /payment-tokens/:id': defineRoute({
    summary: "Read a token's status and the terminal's request, as soon as either changes",
    access: holderAccess,
    query: { wait: waitSchema, knownStatus: Joi.string().valid('active', 'pending', 'authorized') },
    handle: ({ caller, params, query: { wait = 0, knownStatus = 'active' } }, services) =>
      waitForChange(services.wakeListener, {
        topic: params.id,
        waitSeconds: wait,
        readState: () => readTokenState(params.id, caller.cardId, services),
        hasChanged: ({ status, request }) => (request?.status ?? status) !== knownStatus,
      }),
  }),

  'POST /payment-requests/:id/confirm': defineRoute({
    summary: "Pay a terminal's request",
    access: holderAccess,
    idempotent: true,
    body: { amountUv: amountSchema.required(), pin: pinSchema.required() },
    handle({ caller, params, body, key }, { runner, config }) {
      const pinAttempt = createPinAttempt(body.pin, caller, config);
      const answer = answerSale(params.id, caller.cardId, (saleIds) =>
        confirmPayment(saleIds, body.amountUv, pinAttempt),
      );
      return runner.run(answer, key);
    },
  }),

  'POST /payment-requests/:id/approve': defineRoute({
    summary: 'Approve a fill, and hold its ceiling',
    access: holderAccess,
    idempotent: true,
    body: { ceilingUv: amountSchema.required(), pin: pinSchema.required() },
    handle({ caller, params, body, key }, { runner, config }) {
      const pinAttempt = createPinAttempt(body.pin, caller, config);
      const answer = answerSale(params.id, caller.cardId, (saleIds) =>
        approveFill(saleIds, body.ceilingUv, pinAttempt),
      );
      return runner.run(answer, key);
    },
  }),

  'POST /payment-requests/:id/decline': defineRoute({
    summary: "Decline a terminal's request",
    access: holderAccess,
    handle({ caller, params }, { runner }) {
      const answer = answerSale(params.id, caller.cardId, (saleIds) =>
        closePaymentRequest(saleIds, 'declined'),
      );
      return runner.run(answer);
    },
  }),
};

export const fuelFeature: Feature = {
  routes: { ...holderRoutes, ...terminalRoutes },
  dueTasks: [expireDueTokens, expireDueRequests],
  auditChecks: fuelAuditChecks,
};
