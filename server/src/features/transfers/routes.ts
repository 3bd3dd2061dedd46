import { MAX_NOTE_LENGTH, MIN_TRANSFER_UV } from '@fuel-card/domain/transfer';
import { holderAccess } from '../../access/holder-access.ts';
import { createPinAttempt } from '../../card/pin.ts';
import type { Feature } from '../../feature.ts';
import { defineRoute, type Routes } from '../../http/route.ts';
import { amountSchema, createTextSchema, phoneSchema, pinSchema } from '../../http/schemas.ts';
import { transferAuditChecks } from './audit-checks.ts';
import type { TransfersApi } from './contract.ts';
import { listRecentRecipients } from './list-recent-recipients.ts';
import { lookUpRecipient } from './look-up-recipient.ts';
import { partyByPhone } from './parties.ts';
import { sendTransfer } from './send-transfer.ts';

const routes: Routes<TransfersApi> = {
  'POST /recipients/lookup': defineRoute({
    summary: "Read the masked name of a number's holder",
    access: holderAccess,
    body: { phone: phoneSchema.required() },
    handle: ({ caller, body }, { runner, config }) =>
      runner.run(lookUpRecipient(caller.cardId, body.phone, config)),
  }),

  'GET /recipients/recent': defineRoute({
    summary: 'List the holders whom the card last sent money to',
    access: holderAccess,
    handle: async ({ caller }, services) => ({
      items: await listRecentRecipients(caller.cardId, services),
    }),
  }),

  'POST /transfers': defineRoute({
    summary: 'Send UV to another holder',
    access: holderAccess,
    idempotent: true,
    body: {
      phone: phoneSchema.required(),
      amountUv: amountSchema.min(MIN_TRANSFER_UV).required(),
      note: createTextSchema(MAX_NOTE_LENGTH, { isBlankAbsent: true }),
      pin: pinSchema.required(),
    },
    async handle({ caller, body: { pin, ...request }, key }, services) {
      const recipient = await services.loader.findRow(partyByPhone, request.phone);
      const pinAttempt = createPinAttempt(pin, caller, services.config);
      const transfer = { ...request, cardId: caller.cardId, pinAttempt };
      return services.runner.run(sendTransfer(transfer, recipient, services), key);
    },
  }),
};

export const transfersFeature: Feature = { routes, auditChecks: transferAuditChecks };
