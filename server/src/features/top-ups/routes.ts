import Joi from 'joi';
import { holderAccess } from '../../access/holder-access.ts';
import { publicAccess } from '../../access/public-access.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import {
  amountSchema,
  createTextSchema,
  phoneSchema,
  uuidSchema,
  waitSchema,
} from '../../http/schemas.ts';
import { topUpAuditChecks } from './audit-checks.ts';
import { collectTopUp } from './collect-top-up.ts';
import type { TopUpsApi, WebhookApi } from './contract.ts';
import { listOperators } from './list-operators.ts';
import { pollDueTopUps } from './poll-top-ups.ts';
import { receiveWebhook } from './receive-webhook.ts';
import { timeOutDueTopUps } from './time-out-top-ups.ts';
import { waitForTopUp } from './wait-for-top-up.ts';

const webhookRoute: Routes<WebhookApi>[keyof WebhookApi] = defineRoute({
  summary: "Receive the gateway's callback, which the gateway's own adapter authenticates",
  access: publicAccess,
  maxBodyBytes: 64 * 1024,
  async handle({ context: { req: request } }, services) {
    const { method, url } = request;
    const rawBody = new Uint8Array(await request.arrayBuffer());
    await receiveWebhook({ method, url, headers: request.header(), rawBody }, services);
    return {};
  },
});

const routes: Routes<TopUpsApi & WebhookApi> = {
  'GET /operators': defineRoute({
    summary: 'List the active Mobile Money operators, with their rates and limits',
    access: holderAccess,
    handle: async (_, services) => ({ items: await listOperators(services) }),
  }),

  'POST /top-ups': defineRoute({
    summary: 'Start a top-up by Mobile Money',
    access: holderAccess,
    idempotent: true,
    body: {
      operatorId: uuidSchema.required(),
      amount: amountSchema.required(),
      feeUv: amountSchema.min(0).required(),
      phone: phoneSchema.required(),
      otp: createTextSchema(32, { isBlankAbsent: true }),
    },
    handle: ({ caller, body, key }, services) => collectTopUp(caller.cardId, body, key, services),
  }),

  'GET /top-ups/:id': defineRoute({
    summary: "Read a top-up's status and the payer's next step, as soon as either changes",
    access: holderAccess,
    query: { wait: waitSchema, knownAction: Joi.string().valid('prompt', 'ussd', 'redirect') },
    handle: ({ caller, params, query }, services) =>
      waitForTopUp({ cardId: caller.cardId, topUpId: params.id, ...query }, services),
  }),

  'POST /webhooks/mobile-money': webhookRoute,
  'PUT /webhooks/mobile-money': webhookRoute,
  'GET /webhooks/mobile-money': webhookRoute,
};

export const topUpsFeature: Feature = {
  routes,
  // The poll comes first, so that a paid top-up is credited instead of timed out.
  dueTasks: [pollDueTopUps, timeOutDueTopUps],
  auditChecks: topUpAuditChecks,
};
