import { holderAccess } from '../../../access/holder-access.ts';
import { supportAccess } from '../../../access/staff-access.ts';
import { defineRoute } from '../../../http/route.ts';
import { phoneSchema, pinSchema, typedCodeSchema } from '../../../http/schemas.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { reasonSchema } from '../../../wallet/approvals/approval-routes.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import { logOperation } from '../log-operation.ts';
import { identityMethodSchema, type SupportRoutes } from '../schemas.ts';
import { attachPhone, PHONE_ATTACHED_ACTION } from './attach-phone.ts';
import { changePhone } from './change-phone.ts';
import { detachPhone } from './detach-phone.ts';

export const phoneRoutes: SupportRoutes<
  'PUT /phone' | 'POST /staff/holders/:id/detach-phone' | 'POST /staff/holders/:id/attach-phone'
> = {
  'PUT /phone': defineRoute({
    summary: "Change the card's number, and sign the other devices out",
    access: holderAccess,
    body: {
      phone: phoneSchema.required(),
      code: typedCodeSchema.required(),
      pin: pinSchema.required(),
    },
    handle: ({ caller, body }, services) => changePhone(body, caller, services),
  }),

  'POST /staff/holders/:id/detach-phone': defineRoute({
    summary: 'Remove the number from a card, which keeps its money',
    access: supportAccess,
    body: { reason: reasonSchema },
    async handle({ caller, params, body }, { loader, runner }) {
      const card = await getRequestedRow(loader, cardsTable, params.id);
      const action = {
        staffId: caller.id,
        action: 'phone_detached',
        cardId: card.id,
        details: body,
      };
      return runner.run(logOperation(detachPhone(card), action));
    },
  }),

  'POST /staff/holders/:id/attach-phone': defineRoute({
    summary: "Give a number to a card that has none, after checking its owner's identity",
    access: supportAccess,
    body: {
      reason: reasonSchema,
      phone: phoneSchema.required(),
      identityMethod: identityMethodSchema,
    },
    async handle({ caller, params, body: { phone, ...details } }, { loader, runner }) {
      const card = await getRequestedRow(loader, cardsTable, params.id);
      const action = {
        staffId: caller.id,
        action: PHONE_ATTACHED_ACTION,
        cardId: card.id,
        details,
      };
      return runner.run(logOperation(attachPhone(card, phone), action));
    },
  }),
};
