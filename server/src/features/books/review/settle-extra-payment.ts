import { RefusalError } from '@fuel-card/domain/refusal';
import { createFieldError } from '../../../http/validate.ts';
import { defineOperation, refuseOperation, type Operation } from '../../../operations/operation.ts';
import { lockOptionalRow, readRow } from '../../../operations/row-requests.ts';
import type { Database } from '../../../platform/database/connection.ts';
import type { Services } from '../../../services.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { operatorsTable } from '../../../tables/operators.ts';
import type { ReviewItemRow } from '../../../tables/review-items.ts';
import { topUpsTable, type TopUpRow } from '../../../tables/top-ups.ts';
import type { ApprovalIdentity } from '../../../wallet/approvals/approval-kind.ts';
import type { ApprovalDetails } from '../../../wallet/approvals/contract.ts';
import { buildIdKeySql } from '../operator-ids.ts';
import {
  correctCollection,
  getOperatorTransactionId,
  getReportedAmount,
  type ReviewEffect,
} from './collection-correction.ts';
import { settleTopUpItem } from './settle-top-up-item.ts';

/** A top-up that the gateway never answered, and that no statement line accounts for. */
function findUnansweredTopUp(
  database: Database,
  fields: Pick<TopUpRow, 'cardId' | 'operatorId' | 'amount'>,
  createdBefore: Date,
): Promise<TopUpRow | undefined> {
  const lines = database('operatorStatementLines')
    .where({ topUpId: database.ref('topUps.id') })
    .whereNotNull('rowNumber');
  return database<TopUpRow>('topUps')
    .where(fields)
    .whereIn('status', ['pending', 'timed_out'])
    .where('createdAt', '<=', createdBefore)
    .whereNotExists(lines)
    .orderBy('createdAt', 'desc')
    .first();
}

/** Whether a callback has tied an unknown payment to its top-up since the item was raised. */
async function isIdentifiedByCallback(database: Database, item: ReviewItemRow): Promise<boolean> {
  const event: unknown = await database('gatewayEvents')
    .where({ status: 'succeeded' })
    .where('createdAt', '>=', item.createdAt)
    .whereRaw(`${buildIdKeySql('operator_transaction_id')} = ${buildIdKeySql('?')}`, [
      getOperatorTransactionId(item),
    ])
    .first('id');
  return event !== undefined;
}

/** Books a second payment of a top-up, or a payment whose reference is unknown. */
export async function settleExtraPayment(
  item: ReviewItemRow,
  request: ApprovalDetails['review'],
  approval: ApprovalIdentity,
  { database, loader, config }: Services,
): Promise<Operation<ReviewEffect>> {
  // Only a statement names the operator. A callback alone may be unsigned, and proves nothing.
  const { operatorId, topUpId } = item.details as { operatorId?: string; topUpId?: string };
  if (!operatorId) throw new RefusalError({ code: 'conflict', reason: 'statement_required' });
  const amount = getReportedAmount(item, config.network.currency);
  const cardId = request.resolution === 'card' ? (item.cardId ?? request.cardId) : undefined;
  if (request.resolution === 'card' && !cardId)
    throw createFieldError('details.cardId', 'required');

  if (item.kind === 'unknown_reference') {
    // In this order, a simultaneous callback is seen either here or under the top-up's lock.
    const topUp =
      cardId &&
      (await findUnansweredTopUp(database, { cardId, operatorId, amount }, item.createdAt));
    if (await isIdentifiedByCallback(database, item)) {
      throw new RefusalError({ code: 'conflict', reason: 'nothing_to_correct' });
    }
    // Left open, the top-up could be paid again by a late callback.
    if (topUp) return settleTopUpItem(item, topUp, 'card', approval);
  }

  const repeatedTopUp = topUpId ? await loader.getRow(topUpsTable.byId, topUpId) : undefined;
  return defineOperation({
    name: 'settle-extra-payment',
    rows: {
      card: lockOptionalRow(cardsTable, cardId),
      operator: readRow(operatorsTable, operatorId),
    },
    decide({ card, operator }, now) {
      if (cardId && !card) return refuseOperation({ code: 'not_found' });
      const { ratePercent } = repeatedTopUp ?? operator;
      return correctCollection(
        { operator, ratePercent, bookedAmount: 0, paidAmount: amount, card },
        approval,
        now,
      );
    },
  });
}
