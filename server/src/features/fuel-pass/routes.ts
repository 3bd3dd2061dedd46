import { MIN_PASS_UV, parseRecipientPhone, PASS_CODE_LENGTH } from '@fuel-card/domain/pass';
import { holderAccess } from '../../access/holder-access.ts';
import { terminalAccess } from '../../access/terminal-access.ts';
import { createPinAttempt } from '../../card/pin.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import {
  amountSchema,
  fuelTypeSchema,
  phoneSchema,
  pinSchema,
  typedCodeSchema,
} from '../../http/schemas.ts';
import { createFieldError } from '../../http/validate.ts';
import { cardsTable } from '../../tables/cards.ts';
import { passAuditChecks } from './audit-checks.ts';
import { claimPass } from './claim-pass.ts';
import { closeOpenPass, expireDuePasses } from './close-open-pass.ts';
import type { PassesApi, TerminalPassesApi } from './contract.ts';
import { createPass } from './create-pass.ts';
import { findPassSecret } from './pass-secret.ts';
import { findPassBySecret, getHolderPass, listPasses, toPass } from './read-passes.ts';
import { sendDueMessages } from './send-messages.ts';

const routes: Routes<PassesApi & TerminalPassesApi> = {
  'POST /passes': defineRoute({
    summary: 'Hold an amount as a fuel pass, to keep or to send by SMS',
    access: holderAccess,
    idempotent: true,
    body: {
      amountUv: amountSchema.min(MIN_PASS_UV).required(),
      phone: phoneSchema,
      pin: pinSchema.required(),
    },
    async handle({ caller, body: { amountUv, phone, pin }, key }, services) {
      const { config, loader, runner } = services;
      const recipient = phone && parseRecipientPhone(phone, config.network.country);
      if (recipient && !recipient.isValid) throw createFieldError('phone', recipient.problem);
      const card = await loader.getRow(cardsTable.byId, caller.cardId);
      const pinAttempt = createPinAttempt(pin, caller, config);
      const request = { amountUv, recipientPhone: phone, pinAttempt };
      const createdPass = await runner.run(createPass(card, request, config), key);
      // The secret is added after the runner has stored its answer.
      const pass = await getHolderPass(createdPass.id, card.id, services);
      return { ...createdPass, secret: findPassSecret(pass, caller.session.id, config) };
    },
  }),

  'GET /passes': defineRoute({
    summary: "List the card's active passes, and its latest closed ones",
    access: holderAccess,
    async handle({ caller }, services) {
      const { config } = services;
      const passes = await listPasses(caller.cardId, services);
      const items = passes.map((pass) => toPass(pass, caller.session.id, config));
      return { items, maxAmountUv: config.maxPassUv };
    },
  }),

  'POST /passes/:id/cancel': defineRoute({
    summary: 'Cancel a pass that no terminal has claimed, and release its amount',
    access: holderAccess,
    async handle({ caller, params }, services) {
      const pass = await getHolderPass(params.id, caller.cardId, services);
      await services.runner.run(closeOpenPass(pass, 'cancelled'));
      const updatedPass = await getHolderPass(params.id, caller.cardId, services);
      return toPass(updatedPass, caller.session.id, services.config);
    },
  }),

  'POST /terminal/pass-claims': defineRoute({
    summary: 'Claim a pass, and open an authorized sale up to its amount',
    access: terminalAccess,
    idempotent: true,
    body: {
      code: typedCodeSchema.required(),
      phone: phoneSchema,
      fuelType: fuelTypeSchema.required(),
    },
    async handle({ caller, body, key }, services) {
      if (body.code.length === PASS_CODE_LENGTH && !body.phone) {
        throw createFieldError('phone', 'required');
      }
      const pass = await findPassBySecret(body, services);
      return services.runner.run(claimPass(caller.terminal, pass, body), key);
    },
  }),
};

export const passesFeature: Feature = {
  routes,
  dueTasks: [expireDuePasses, sendDueMessages],
  auditChecks: passAuditChecks,
};
