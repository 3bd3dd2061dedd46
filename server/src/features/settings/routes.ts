import { holderAccess } from '../../access/holder-access.ts';
import { createPinAttempt } from '../../card/pin.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import {
  amountSchema,
  languageSchema,
  newPinSchema,
  pinSchema,
  timeZoneSchema,
} from '../../http/schemas.ts';
import { cardsTable } from '../../tables/cards.ts';
import { cancelRefund } from './cancel-refund.ts';
import { changePin } from './change-pin.ts';
import type { SettingsApi } from './contract.ts';
import { deleteAccount } from './delete-account.ts';
import { listDeletionBlockers } from './deletion-blockers.ts';
import { listDevices, signOutDevice } from './devices.ts';
import { listRefunds } from './list-refunds.ts';
import { requestRefund } from './request-refund.ts';
import { savePreferences } from './save-preferences.ts';

const routes: Routes<SettingsApi> = {
  'PUT /pin': defineRoute({
    summary: 'Change the PIN, and sign the other devices out',
    access: holderAccess,
    body: { pin: pinSchema.required(), newPin: newPinSchema.required() },
    handle: ({ caller, body }, services) => changePin(body, caller, services),
  }),

  'PUT /preferences': defineRoute({
    summary: 'Change the language or the time zone',
    access: holderAccess,
    body: { language: languageSchema, timeZone: timeZoneSchema },
    handle: ({ caller, body }, { runner }) => runner.run(savePreferences(caller.cardId, body)),
  }),

  'GET /devices': defineRoute({
    summary: 'List the signed-in devices',
    access: holderAccess,
    handle: async ({ caller }, services) => ({ items: await listDevices(caller, services) }),
  }),

  'POST /devices/:id/sign-out': defineRoute({
    summary: "End a device's session",
    access: holderAccess,
    async handle({ caller, params }, services) {
      await signOutDevice(params.id, caller.cardId, services);
      return {};
    },
  }),

  'GET /refunds': defineRoute({
    summary: "List the holder's refund requests",
    access: holderAccess,
    handle: async ({ caller }, { database }) => ({
      items: await listRefunds(database, caller.cardId),
    }),
  }),

  'POST /refunds': defineRoute({
    summary: "Ask for the available balance to be paid to the holder's own number",
    access: holderAccess,
    idempotent: true,
    body: { amountUv: amountSchema.required(), pin: pinSchema.required() },
    async handle({ caller, body, key }, { loader, runner, config }) {
      const card = await loader.getRow(cardsTable.byId, caller.cardId);
      const pinAttempt = createPinAttempt(body.pin, caller, config);
      return runner.run(requestRefund(card, body.amountUv, pinAttempt), key);
    },
  }),

  'POST /refunds/:id/cancel': defineRoute({
    summary: 'Cancel an unpaid refund, and return its money to the card',
    access: holderAccess,
    idempotent: true,
    handle: ({ caller, params, key }, { runner }) =>
      runner.run(cancelRefund(params.id, caller.cardId), key),
  }),

  'GET /account/deletion': defineRoute({
    summary: 'List what has to be settled before the account can be deleted',
    access: holderAccess,
    handle: async ({ caller }, { database }) => ({
      blockers: await listDeletionBlockers(database, caller.cardId),
    }),
  }),

  'POST /account/deletion': defineRoute({
    summary: 'Delete the account, and erase its personal data',
    access: holderAccess,
    body: { pin: pinSchema.required() },
    async handle({ caller, body }, { loader, runner, config }) {
      const card = await loader.getRow(cardsTable.byId, caller.cardId);
      return runner.run(deleteAccount(card, createPinAttempt(body.pin, caller, config)));
    },
  }),
};

export const settingsFeature: Feature = { routes };
