import { MAX_DRIVER_NAME_LENGTH } from '@fuel-card/domain/driver-rules';
import { holderAccess } from '../../../access/holder-access.ts';
import { createPinAttempt } from '../../../card/pin.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { createTextSchema, phoneSchema, pinSchema } from '../../../http/schemas.ts';
import { createFieldError } from '../../../http/validate.ts';
import type { Services } from '../../../services.ts';
import { cardsTable } from '../../../tables/cards.ts';
import type { DriverRow } from '../../../tables/drivers.ts';
import { readDriverUsage } from '../../../wallet/fleet/driver-usage.ts';
import type { Driver, DriversApi } from '../contract.ts';
import { getDriverStatus } from '../driver-status.ts';
import { getCompany, getOwnedDriver } from '../look-ups.ts';
import { changeDriver, createRulesChange, FREEZE, REMOVAL, UNFREEZE } from './change-driver.ts';
import { inviteDriver } from './invite-driver.ts';
import { rulesSchema } from './rules-schema.ts';
import { sendInvitationSms } from './send-invitation-sms.ts';

async function readDriver(row: DriverRow, { loader, database, clock }: Services): Promise<Driver> {
  const now = clock.now();
  const { timeZone } = await loader.getRow(cardsTable.byId, row.ownerCardId);
  return {
    id: row.id,
    name: row.name,
    phone: row.phone ?? undefined,
    status: getDriverStatus(row, now),
    rules: row.rules,
    usedUv: await readDriverUsage(database, row, { instant: now, timeZone }),
  };
}

export const driverRoutes: Routes<DriversApi> = {
  'POST /fleet/drivers': defineRoute({
    summary: 'Invite a driver by phone number',
    access: holderAccess,
    body: {
      name: createTextSchema(MAX_DRIVER_NAME_LENGTH).required(),
      phone: phoneSchema.required(),
      rules: rulesSchema.required(),
      pin: pinSchema.required(),
    },
    async handle({ caller, body: { pin, ...input }, clientAddress }, services) {
      const { card, user } = await getCompany(caller.cardId, services);
      if (input.phone === user.phone) throw createFieldError('phone', 'own_number');
      await services.rateLimits.countAddressSms(clientAddress);
      const pinAttempt = createPinAttempt(pin, caller, services.config);
      const driver = await services.runner.run(inviteDriver(card.id, input, pinAttempt));
      await sendInvitationSms(input.phone, card.language, services);
      return readDriver(driver, services);
    },
  }),

  'GET /fleet/drivers/:id': defineRoute({
    summary: "Read a driver's rules, and how much of each limit is used",
    access: holderAccess,
    handle: async ({ caller, params }, services) =>
      readDriver(await getOwnedDriver(params.id, caller.cardId, services), services),
  }),

  'PUT /fleet/drivers/:id/rules': defineRoute({
    summary: "Replace a driver's rules",
    access: holderAccess,
    body: { rules: rulesSchema.required(), pin: pinSchema.required() },
    async handle({ caller, params, body }, services) {
      const driver = await getOwnedDriver(params.id, caller.cardId, services);
      const pinAttempt = createPinAttempt(body.pin, caller, services.config);
      const operation = changeDriver(driver, createRulesChange(body.rules), pinAttempt);
      return readDriver(await services.runner.run(operation), services);
    },
  }),

  'POST /fleet/drivers/:id/freeze': defineRoute({
    summary: 'Freeze a driver',
    access: holderAccess,
    async handle({ caller, params }, services) {
      const driver = await getOwnedDriver(params.id, caller.cardId, services);
      return readDriver(await services.runner.run(changeDriver(driver, FREEZE)), services);
    },
  }),

  'POST /fleet/drivers/:id/unfreeze': defineRoute({
    summary: 'Unfreeze a driver',
    access: holderAccess,
    body: { pin: pinSchema.required() },
    async handle({ caller, params, body }, services) {
      const driver = await getOwnedDriver(params.id, caller.cardId, services);
      const pinAttempt = createPinAttempt(body.pin, caller, services.config);
      const operation = changeDriver(driver, UNFREEZE, pinAttempt);
      return readDriver(await services.runner.run(operation), services);
    },
  }),

  'DELETE /fleet/drivers/:id': defineRoute({
    summary: 'Remove a driver, or withdraw an invitation',
    access: holderAccess,
    async handle({ caller, params }, services) {
      const driver = await getOwnedDriver(params.id, caller.cardId, services);
      return readDriver(await services.runner.run(changeDriver(driver, REMOVAL)), services);
    },
  }),
};
