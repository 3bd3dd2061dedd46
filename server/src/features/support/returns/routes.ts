import { RefusalError } from '@fuel-card/domain/refusal';
import { holderAccess } from '../../../access/holder-access.ts';
import { createPinAttempt } from '../../../card/pin.ts';
import { defineRoute } from '../../../http/route.ts';
import { amountSchema, pinSchema } from '../../../http/schemas.ts';
import { createApprovalRoutes } from '../../../wallet/approvals/approval-routes.ts';
import type { ApprovalApi } from '../../../wallet/approvals/contract.ts';
import type { SupportRoutes } from '../schemas.ts';
import { transferReversalKind } from './reverse-transfer.ts';
import { sendTransferBack } from './send-transfer-back.ts';
import { getTransfer } from './transfer-return.ts';

export const returnRoutes: SupportRoutes<
  'POST /transfers/:id/return' | keyof ApprovalApi<'transfer-reversal'>
> = {
  'POST /transfers/:id/return': defineRoute({
    summary: 'Send a received transfer back, as far as the available balance allows',
    access: holderAccess,
    idempotent: true,
    body: { amountUv: amountSchema.required(), pin: pinSchema.required() },
    async handle({ caller, params, body, key }, { loader, runner, config }) {
      const transfer = await getTransfer(loader, params.id);
      const { id, cardId } = transfer.received;
      if (id !== params.id || cardId !== caller.cardId)
        throw new RefusalError({ code: 'not_found' });
      const pinAttempt = createPinAttempt(body.pin, caller, config);
      return runner.run(sendTransferBack(transfer, body.amountUv, pinAttempt), key);
    },
  }),

  ...createApprovalRoutes(transferReversalKind),
};
