import { APPROVAL_STATUSES } from '@fuel-card/domain/books';
import { RefusalError } from '@fuel-card/domain/refusal';
import Joi from 'joi';
import type { Knex } from 'knex';
import { financeAccess, staffAccess } from '../../../access/staff-access.ts';
import { insertStaffLog } from '../../../access/staff-log.ts';
import { createPageQuerySchema, readPage } from '../../../http/read-page.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { createTextSchema, phoneSchema } from '../../../http/schemas.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { approvalsTable } from '../../../tables/approvals.ts';
import { cardByUserId, getAvailableUv } from '../../../tables/cards.ts';
import { userByPhone } from '../../../tables/users.ts';
import { createApprovalRoutes, reasonSchema } from '../../../wallet/approvals/approval-routes.ts';
import { rejectApproval } from '../../../wallet/approvals/decide-approval.ts';
import type { Approval, ApprovalHolder, ApprovalsApi } from '../contract.ts';
import { maskHolderNames } from '../mask-holder-names.ts';
import { adjustmentKind } from './adjust-card.ts';

function selectApprovals(database: Database): Knex.QueryBuilder {
  return database('approvals as approval')
    .join('staffMembers as requester', 'requester.id', 'approval.requestedBy')
    .leftJoin('staffMembers as decider', 'decider.id', 'approval.decidedBy')
    .leftJoin('reviewItems as item', 'item.id', 'approval.subjectId')
    .leftJoin('cards', 'cards.id', 'approval.cardId')
    .leftJoin('users', 'users.id', 'cards.userId')
    .select('approval.id', 'approval.kind', 'approval.status', 'approval.reference', 'reason')
    .select('subjectName', 'amountUv', 'approval.cardId', 'users.fullName as holderName')
    .select(
      'item.kind as reviewKind',
      database.raw(`approval.details->>'resolution' as resolution`),
    )
    .select('requestedBy', 'requester.fullName as requestedByName', 'requestedAt')
    .select('decider.fullName as decidedByName', 'decidedAt', 'rejectionReason');
}

export const approvalRoutes: Routes<ApprovalsApi> = {
  ...createApprovalRoutes(adjustmentKind),

  'GET /staff/approvals': defineRoute({
    summary: 'List the requests to move money',
    access: staffAccess,
    query: {
      ...createPageQuerySchema(['requestedAt', 'amountUv'], 'DESC'),
      status: Joi.string().valid(...APPROVAL_STATUSES),
      kind: createTextSchema(40),
    },
    async handle({ caller, query }, { database }) {
      const requestedBy = caller.role === 'support' ? caller.id : undefined;
      const page = await readPage<Approval>(database, selectApprovals(database), query, {
        searchFields: ['reference', 'reason', 'subjectName'],
        filters: { status: query.status, kind: query.kind, requestedBy },
      });
      return maskHolderNames(page);
    },
  }),

  'GET /staff/approvals/:id/holder': defineRoute({
    summary: 'Read whose card a request concerns',
    access: financeAccess,
    async handle({ caller, params }, { database, clock }) {
      const holder = await database('approvals')
        .join('cards', 'cards.id', 'cardId')
        .join('users', 'users.id', 'userId')
        .where('approvals.id', params.id)
        .first<ApprovalHolder | undefined>(
          'cardId',
          'fullName',
          database.raw('right(phone, 4) as phone_ending'),
        );
      if (!holder) throw new RefusalError({ code: 'not_found' });
      const action = { staffId: caller.id, action: 'card_looked_up', cardId: holder.cardId };
      await insertStaffLog(database, action, clock.now());
      return holder;
    },
  }),

  'POST /staff/approval-rejections/:id': defineRoute({
    summary: 'Reject a request to move money, or withdraw your own',
    access: staffAccess,
    body: { reason: reasonSchema },
    async handle({ caller, params, body }, { loader, runner }) {
      const approval = await loader.findRow(approvalsTable.byId, params.id);
      if (caller.role === 'support' && approval?.requestedBy !== caller.id) {
        throw new RefusalError({ code: 'not_found' });
      }
      await runner.run(rejectApproval(params.id, caller.id, body.reason));
      return {};
    },
  }),

  'POST /staff/card-lookups': defineRoute({
    summary: 'Find the card to credit or debit, by its phone number',
    access: staffAccess,
    body: { phone: phoneSchema.required() },
    async handle({ caller, body }, { loader, database, clock }) {
      const user = await loader.findRow(userByPhone, body.phone);
      if (!user)
        throw new RefusalError({ code: 'unknown_recipient', fields: { phone: 'no_card' } });
      const card = await loader.getRow(cardByUserId, user.id);
      const action = { staffId: caller.id, action: 'card_looked_up', cardId: card.id };
      await insertStaffLog(database, action, clock.now());
      return { cardId: card.id, fullName: user.fullName, availableUv: getAvailableUv(card) };
    },
  }),
};
