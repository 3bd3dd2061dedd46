import { RefusalError } from '@fuel-card/domain/refusal';
import Joi from 'joi';
import type { Knex } from 'knex';
import { financeAccess, type StaffCaller } from '../../../access/staff-access.ts';
import { insertStaffLog } from '../../../access/staff-log.ts';
import { createPageQuerySchema, readItem, readPage } from '../../../http/read-page.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import { refundsTable, type RefundRow } from '../../../tables/refunds.ts';
import { createApprovalRoutes } from '../../../wallet/approvals/approval-routes.ts';
import type { RefundsApi, StaffRefund } from '../contract.ts';
import { maskHolderNames } from '../mask-holder-names.ts';
import { markRefundPaid } from './mark-refund-paid.ts';
import { refundKind } from './pay-refund.ts';

function selectRefunds(database: Database): Knex.QueryBuilder {
  return database('refunds as refund')
    .joinRaw(
      `left join approvals on subject_id = refund.id and kind = 'refund' and approvals.status <> 'rejected'`,
    )
    .leftJoin('staffMembers as requester', 'requester.id', 'requestedBy')
    .leftJoin('cards', 'cards.id', 'refund.cardId')
    .leftJoin('users', 'users.id', 'cards.userId')
    .select('refund.id', 'refund.amountUv', 'refund.status', 'refund.createdAt', 'refund.closedAt')
    .select(database.raw(`refund.status in ('pending', 'approved') as is_open`))
    .select('refund.cardId', 'users.fullName as holderName')
    .select('reference', 'requestedBy', 'requester.fullName as requestedByName');
}

/** One member sends a refund, so that two cannot both do it. An admin can stand in for them. */
async function getRefundToSend(
  id: string,
  caller: StaffCaller,
  { database, loader }: Services,
): Promise<RefundRow> {
  const { status, requestedBy } = await readItem<StaffRefund>(
    database,
    selectRefunds(database),
    id,
  );
  if (status !== 'approved')
    throw new RefusalError({ code: 'conflict', reason: `refund_${status}` });
  if (requestedBy !== caller.id && caller.role !== 'admin') {
    throw new RefusalError({ code: 'forbidden', reason: 'not_the_sender' });
  }
  return loader.getRow(refundsTable.byId, id);
}

export const refundRoutes: Routes<RefundsApi> = {
  ...createApprovalRoutes(refundKind),

  'GET /staff/refunds': defineRoute({
    summary: 'List refund requests, oldest first',
    access: financeAccess,
    query: { ...createPageQuerySchema(['createdAt', 'amountUv']), isOpen: Joi.boolean() },
    async handle({ query }, { database }) {
      const options = { filters: { isOpen: query.isOpen } };
      return maskHolderNames(
        await readPage<StaffRefund>(database, selectRefunds(database), query, options),
      );
    },
  }),

  'GET /staff/refunds/:id/payee': defineRoute({
    summary: 'Read the number to which an approved refund is to be sent',
    access: financeAccess,
    async handle({ caller, params }, services) {
      const { id, cardId, payeePhone } = await getRefundToSend(params.id, caller, services);
      if (!payeePhone) throw new RefusalError({ code: 'conflict', reason: 'refund_paid' });
      const action = { staffId: caller.id, action: 'refund_payee_viewed', subjectId: id, cardId };
      await insertStaffLog(services.database, action, services.clock.now());
      return { phone: payeePhone };
    },
  }),

  'POST /staff/refunds/:id/paid': defineRoute({
    summary: 'Record that an approved refund was sent',
    access: financeAccess,
    async handle({ caller, params }, services) {
      const refund = await getRefundToSend(params.id, caller, services);
      await services.runner.run(markRefundPaid(refund, caller.id));
      return {};
    },
  }),
};
