import { DAY_SECONDS, HOUR_SECONDS } from '@fuel-card/domain/time';
import { publicAccess } from '@fuel-card/server/access/public-access';
import { readJsonBody } from '@fuel-card/server/http/read-request';
import { defineRoute, type Routes } from '@fuel-card/server/http/route';
import { amountSchema, uuidSchema } from '@fuel-card/server/http/schemas';
import { validateInput } from '@fuel-card/server/http/validate';
import type { ServerCore } from '@fuel-card/server/start';
import Joi from 'joi';
import type { DevClock } from '../dev-clock.ts';
import type { StandIns } from '../stand-ins/create-stand-ins.ts';
import type { DevApi } from './contract.ts';
import { createDevTerminal } from './create-dev-terminal.ts';
import { listDemoAccounts } from './list-demo-accounts.ts';
import { settleCollection } from './settle-collection.ts';

const MAX_LISTED_COLLECTIONS = 100;
const MAX_ADVANCE_SECONDS = 3_660 * DAY_SECONDS;

const terminalBodySchema = Joi.object({ stationId: uuidSchema.empty(null) });

export interface DevCore extends ServerCore {
  standIns: StandIns;
  clock: DevClock;
}

export function createDevRoutes({ standIns, clock, runDueWork }: DevCore): Routes<DevApi> {
  const { sms, push, mobileMoney } = standIns;
  return {
    'GET /dev/accounts': defineRoute({
      summary: 'List the demo accounts with their credentials',
      access: publicAccess,
      handle: () => listDemoAccounts(clock.now()),
    }),
    'GET /dev/sms': defineRoute({
      summary: 'List the sent SMS messages, newest first',
      access: publicAccess,
      handle: async () => ({ items: await sms.listMessages() }),
    }),
    'GET /dev/pushes': defineRoute({
      summary: 'List the sent pushes, newest first',
      access: publicAccess,
      handle: async () => ({ items: await push.listPushes() }),
    }),
    'GET /dev/mobile-money': defineRoute({
      summary: "List the gateway's collections, newest first",
      access: publicAccess,
      handle: async () => ({
        items: await mobileMoney.listCollections(MAX_LISTED_COLLECTIONS),
        collectBehavior: mobileMoney.collectBehavior,
      }),
    }),
    'PUT /dev/mobile-money': defineRoute({
      summary: 'Set how the gateway answers collect in this process',
      access: publicAccess,
      body: { collectBehavior: Joi.string().valid('accept', 'refuse', 'hang').required() },
      handle({ body }) {
        mobileMoney.collectBehavior = body.collectBehavior;
        return {};
      },
    }),
    'POST /dev/mobile-money/:reference': defineRoute({
      summary: 'Settle a collection, and send its signed callback',
      access: publicAccess,
      body: {
        status: Joi.string().valid('succeeded', 'failed').required(),
        amount: amountSchema,
        callback: Joi.boolean(),
        callbackDelaySeconds: Joi.number().min(0).max(HOUR_SECONDS),
      },
      handle: ({ params, body }, { logger }) =>
        settleCollection(params.reference, body, { mobileMoney, logger }),
    }),
    'GET /dev/clock': defineRoute({
      summary: "Read the server's clock",
      access: publicAccess,
      handle: () => ({ now: clock.now().toISOString() }),
    }),
    'POST /dev/clock': defineRoute({
      summary: "Advance the server's clock, and run the work that falls due",
      access: publicAccess,
      body: { advanceSeconds: Joi.number().min(0).max(MAX_ADVANCE_SECONDS).required() },
      async handle({ body }) {
        await clock.advance(body.advanceSeconds);
        await runDueWork(clock.now());
        return { now: clock.now().toISOString() };
      },
    }),
    'POST /dev/terminals': defineRoute({
      summary: 'Create a terminal that is ready to sell',
      access: publicAccess,
      async handle({ context }, services) {
        const body = (await context.req.text()) === '' ? {} : await readJsonBody(context);
        const options = { convert: false, context: services.config };
        const { stationId } = validateInput(terminalBodySchema, body, options);
        return createDevTerminal(stationId as string | undefined, services);
      },
    }),
  };
}
