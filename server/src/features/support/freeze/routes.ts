import { RefusalError } from '@fuel-card/domain/refusal';
import Joi from 'joi';
import { holderAccess, sessionAccess } from '../../../access/holder-access.ts';
import { publicAccess } from '../../../access/public-access.ts';
import { supportAccess } from '../../../access/staff-access.ts';
import { defineRoute } from '../../../http/route.ts';
import { phoneSchema } from '../../../http/schemas.ts';
import { cardByUserId } from '../../../tables/cards.ts';
import { userByPhone } from '../../../tables/users.ts';
import { reasonSchema } from '../../../wallet/approvals/approval-routes.ts';
import { logOperation } from '../log-operation.ts';
import { requireRecoveryCode, WRONG_RECOVERY_CODE } from '../recovery-code.ts';
import { digitGroupsSchema, identityMethodSchema, type SupportRoutes } from '../schemas.ts';
import { getSessionCard, requireSmsProof } from '../sms-proof.ts';
import { freezeCard } from './freeze-card.ts';
import { unfreezeCard } from './unfreeze-card.ts';

export const freezeRoutes: SupportRoutes<
  | 'POST /card/freeze'
  | 'POST /card/freeze-by-code'
  | 'POST /recovery/unfreeze'
  | 'POST /staff/holders/:id/freeze'
  | 'POST /staff/holders/:id/unfreeze'
> = {
  // It takes no PIN, so that a thief cannot prevent it by causing a lockout.
  'POST /card/freeze': defineRoute({
    summary: 'Freeze the card, and end all its sessions',
    access: holderAccess,
    handle: ({ caller }, { runner }) => runner.run(freezeCard(caller.cardId)),
  }),

  // It takes no SMS code, because the SIM is usually lost with the phone.
  'POST /card/freeze-by-code': defineRoute({
    summary: 'Freeze a card from any device, with its number and its recovery code',
    access: publicAccess,
    body: { phone: phoneSchema.required(), recoveryCode: digitGroupsSchema },
    async handle({ body: { phone, recoveryCode } }, { loader, runner, config }) {
      const user = await loader.findRow(userByPhone, phone);
      if (!user) throw new RefusalError(WRONG_RECOVERY_CODE);
      const { id: cardId } = await loader.getRow(cardByUserId, user.id);
      return runner.run(requireRecoveryCode(freezeCard(cardId), { cardId, recoveryCode }, config));
    },
  }),

  'POST /recovery/unfreeze': defineRoute({
    summary: 'Lift a freeze with the recovery code',
    access: sessionAccess,
    body: { recoveryCode: digitGroupsSchema },
    async handle({ caller: { session }, body: { recoveryCode } }, services) {
      const card = await getSessionCard(session, services);
      const cardCode = { cardId: card.id, recoveryCode };
      const operation = requireRecoveryCode(unfreezeCard(card.id), cardCode, services.config);
      return services.runner.run(requireSmsProof(operation, card, session.id));
    },
  }),

  'POST /staff/holders/:id/freeze': defineRoute({
    summary: "Freeze a holder's card, and end all its sessions",
    access: supportAccess,
    body: { reason: reasonSchema, revokesRecoveryCode: Joi.boolean() },
    handle({ caller, params, body }, { runner }) {
      const action = {
        staffId: caller.id,
        action: 'card_frozen',
        cardId: params.id,
        details: body,
      };
      return runner.run(logOperation(freezeCard(params.id, body), action));
    },
  }),

  'POST /staff/holders/:id/unfreeze': defineRoute({
    summary: "Lift a freeze, after checking the holder's identity",
    access: supportAccess,
    body: { reason: reasonSchema, identityMethod: identityMethodSchema },
    handle({ caller, params, body }, { runner }) {
      const action = {
        staffId: caller.id,
        action: 'card_unfrozen',
        cardId: params.id,
        details: body,
      };
      return runner.run(logOperation(unfreezeCard(params.id), action));
    },
  }),
};
