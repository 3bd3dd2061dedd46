import { RECOVERY_STATUSES } from '@fuel-card/domain/support';
import Joi from 'joi';
import { supportAccess } from '../../../access/staff-access.ts';
import { createPageQuerySchema, readPage } from '../../../http/read-page.ts';
import { defineRoute } from '../../../http/route.ts';
import { uuidSchema } from '../../../http/schemas.ts';
import { recoveryRequestsTable } from '../../../tables/recovery-requests.ts';
import { reasonSchema } from '../../../wallet/approvals/approval-routes.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';
import type { QueuedRecoveryRequest } from '../contract.ts';
import { logOperation } from '../log-operation.ts';
import { digitGroupsSchema, identityMethodSchema, type SupportRoutes } from '../schemas.ts';
import { approveRecoveryRequest, rejectRecoveryRequest } from './decide-request.ts';
import { sendApprovalSms } from './send-approval-sms.ts';

export const staffRecoveryRoutes: SupportRoutes<
  | 'GET /staff/recovery-requests'
  | 'POST /staff/recovery-requests/:id/approve'
  | 'POST /staff/recovery-requests/:id/reject'
> = {
  'GET /staff/recovery-requests': defineRoute({
    summary: 'List the requests to reset a PIN',
    access: supportAccess,
    query: {
      ...createPageQuerySchema(['createdAt']),
      status: Joi.string().valid(...RECOVERY_STATUSES),
      cardId: uuidSchema,
    },
    handle({ query: { status, cardId, ...pageQuery } }, { database }) {
      const requests = database('recoveryRequests as request')
        .join('cards', 'cards.id', 'request.cardId')
        .join('users', 'users.id', 'cards.userId')
        .select('request.id', 'cardId', 'fullName as holderName', 'request.status')
        .select('deviceName', 'request.createdAt', 'readyAt');
      return readPage<QueuedRecoveryRequest>(database, requests, pageQuery, {
        filters: { status, cardId },
      });
    },
  }),

  'POST /staff/recovery-requests/:id/approve': defineRoute({
    summary: "Record the check of the holder's identity, which starts the wait",
    access: supportAccess,
    body: {
      reason: reasonSchema,
      requestNumber: digitGroupsSchema,
      identityMethod: identityMethodSchema,
    },
    async handle({ caller, params, body: { requestNumber, ...details } }, services) {
      const { loader, runner } = services;
      const request = await getRequestedRow(loader, recoveryRequestsTable, params.id);
      const action = {
        staffId: caller.id,
        action: 'recovery_approved',
        cardId: request.cardId,
        details,
      };
      await runner.run(
        logOperation(approveRecoveryRequest(request, requestNumber, caller.id), action),
      );
      await sendApprovalSms(request.cardId, services);
      return {};
    },
  }),

  'POST /staff/recovery-requests/:id/reject': defineRoute({
    summary: 'Reject a request to reset a PIN',
    access: supportAccess,
    body: { reason: reasonSchema },
    async handle({ caller, params, body: details }, { loader, runner }) {
      const request = await getRequestedRow(loader, recoveryRequestsTable, params.id);
      const action = {
        staffId: caller.id,
        action: 'recovery_rejected',
        cardId: request.cardId,
        details,
      };
      return runner.run(logOperation(rejectRecoveryRequest(request), action));
    },
  }),
};
