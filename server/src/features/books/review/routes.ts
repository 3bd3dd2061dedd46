import { REVIEW_KINDS } from '@fuel-card/domain/books';
import Joi from 'joi';
import type { Knex } from 'knex';
import { financeAccess, staffAccess } from '../../../access/staff-access.ts';
import { createPageQuerySchema, readPage } from '../../../http/read-page.ts';
import { defineRoute, type Routes } from '../../../http/route.ts';
import { uuidSchema } from '../../../http/schemas.ts';
import type { Database } from '../../../platform/database/connection.ts';
import { createApprovalRoutes, reasonSchema } from '../../../wallet/approvals/approval-routes.ts';
import type { ReviewApi, ReviewItem } from '../contract.ts';
import { maskHolderNames } from '../mask-holder-names.ts';
import { dismissReviewItem } from './dismiss-review-item.ts';
import { reviewKind } from './settle-review-item.ts';

const TOP_UP_ID_SQL = `cast(case
  when item.kind = 'duplicate_payment' then item.details->>'topUpId'
  when item.kind not in ('unknown_reference', 'late_charge') then item.reference
end as uuid)`;

const COLUMNS_SQL = `item.id, item.kind, item.card_id, item.created_at, item.resolution,
  users.full_name as holder_name,
  coalesce(top_up.id::text, item.details->>'lineReference', split_part(item.reference, '@', 1)) as reference,
  coalesce(operator.name, item.details->>'stationName') as counterparty_name,
  item.details->>'operatorTransactionId' as operator_transaction_id,
  top_up.amount as expected_amount, coalesce(top_up.created_at, item.created_at) as occurred_at,
  case when item.kind = 'failure_after_success' then '0'
    else coalesce(item.details->>'amount', item.details->>'amountUv') end as reported_amount,
  item.details->>'currency' as currency,
  item.settled_at is null as is_open,
  approval.status is not distinct from 'pending' as is_awaiting_approval,
  coalesce(item.dismissal_reason, approval.reason) as reason`;

function selectReviewItems(database: Database, statementId: string | undefined): Knex.QueryBuilder {
  const items = database('reviewItems as item')
    .joinRaw(`left join top_ups top_up on top_up.id = ${TOP_UP_ID_SQL}`)
    .joinRaw(
      `left join mobile_money_operators operator
      on operator.id = coalesce(top_up.operator_id, cast(item.details->>'operatorId' as uuid))`,
    )
    .joinRaw(
      `left join approvals approval on subject_id = item.id and approval.status <> 'rejected'`,
    )
    .leftJoin('cards', 'cards.id', 'item.cardId')
    .leftJoin('users', 'users.id', 'cards.userId')
    .select(database.raw(COLUMNS_SQL));
  if (!statementId) return items;
  const lines = database('operatorStatementLines')
    .where({ statementId })
    .whereNotNull('reviewItemId');
  return items.whereIn('item.id', lines.select('reviewItemId'));
}

export const reviewRoutes: Routes<ReviewApi> = {
  ...createApprovalRoutes(reviewKind),

  'GET /staff/review-items': defineRoute({
    summary: 'List the exceptions, callbacks and late charges kept for review',
    access: staffAccess,
    query: {
      ...createPageQuerySchema(['createdAt', 'kind']),
      isOpen: Joi.boolean(),
      kind: Joi.string().valid(...REVIEW_KINDS),
      statementId: uuidSchema,
    },
    async handle({ query }, { database }) {
      const items = selectReviewItems(database, query.statementId);
      const page = await readPage<ReviewItem>(database, items, query, {
        searchFields: ['reference', 'operatorTransactionId', 'counterpartyName'],
        filters: { isOpen: query.isOpen, kind: query.kind },
      });
      return maskHolderNames(page);
    },
  }),

  'POST /staff/review-items/:id/dismiss': defineRoute({
    summary: 'Close a review item without moving money',
    access: financeAccess,
    body: { reason: reasonSchema },
    async handle({ caller, params, body }, services) {
      const dismissal = { id: params.id, reason: body.reason, staffId: caller.id };
      await services.runner.run(await dismissReviewItem(dismissal, services));
      return {};
    },
  }),
};
