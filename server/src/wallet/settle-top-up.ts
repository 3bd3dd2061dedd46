import { randomUUIDv7 } from 'node:crypto';
import { createTransaction, finalizeTransaction } from '../card/transactions.ts';
import { FEES_ACCOUNT, getCardAccount, getOperatorAccount } from '../ledger/accounts.ts';
import { postToLedger } from '../ledger/ledger.ts';
import { wakeWaiters } from '../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  type Operation,
  type Write,
} from '../operations/operation.ts';
import { lockRow } from '../operations/row-requests.ts';
import { insertRow, updateRow, writeWithQuery } from '../platform/database/row-writes.ts';
import { cardsTable, type CardRow } from '../tables/cards.ts';
import { gatewayEventsTable, type GatewayEventRow } from '../tables/gateway-events.ts';
import { closeObsoleteReviewItem, insertReviewItem } from '../tables/review-items.ts';
import { topUpsTable, type TopUpRow } from '../tables/top-ups.ts';
import { transactionsTable, type TransactionRow } from '../tables/transactions.ts';
import { openRefund } from './open-refund.ts';

/** A verified, final report about a collection. */
export type Settlement = Pick<
  GatewayEventRow,
  'source' | 'status' | 'amount' | 'currency' | 'operatorTransactionId' | 'reason'
>;

export type SettlementEffect = GatewayEventRow['effect'];

interface TopUpRows {
  card: CardRow;
  topUp: TopUpRow;
  transaction: TransactionRow;
}

function decideEffect({ card, topUp }: TopUpRows, settlement: Settlement): SettlementEffect {
  if (settlement.status === 'failed') {
    if (topUp.status === 'succeeded') return 'failure_after_success';
    return topUp.status === 'failed' ? 'duplicate' : 'failed';
  }
  const isSameCurrency = (settlement.currency ?? topUp.currency) === topUp.currency;
  if (settlement.amount !== String(topUp.amount) || !isSameCurrency) return 'amount_mismatch';
  if (topUp.status === 'succeeded') return 'duplicate';
  if (card.status === 'closed' && !topUp.payerPhone) return 'payer_erased';
  // Also after a timeout or a reported failure: the operator has taken the money.
  return 'credited';
}

/** A closed card cannot spend, so its credit is owed back to the payer. */
function refundClosedCard({ card, topUp, transaction }: TopUpRows, now: Date): Write[] {
  if (card.status !== 'closed' || !topUp.payerPhone) return [];
  const creditedCard = { ...card, balanceUv: card.balanceUv + transaction.amountUv };
  const refund = createTransaction(
    creditedCard,
    { type: 'refund', amountUv: -transaction.amountUv },
    now,
  );
  return openRefund(creditedCard, refund, topUp.payerPhone);
}

/** A closed card's top-up keeps its payer only while money may still be owed to them. */
function closeTopUp({ card, topUp }: TopUpRows, status: 'succeeded' | 'failed', now: Date): Write {
  const erasedFields = card.status === 'closed' ? { payerPhone: null, nextAction: null } : {};
  return updateRow(topUpsTable, topUp.id, {
    status,
    settledAt: now,
    nextPollAt: null,
    ...erasedFields,
  });
}

/** A statement may have raised a late top-up for review. One that is on time skips this query. */
function closeStatementException({ id, status }: TopUpRow, now: Date): Write[] {
  if (status === 'pending') return [];
  const item = { kind: 'paid_not_credited' as const, reference: id };
  return [writeWithQuery((database) => closeObsoleteReviewItem(database, item, now))];
}

function creditTopUp(rows: TopUpRows, settlement: Settlement, now: Date): Write[] {
  const { card, topUp, transaction } = rows;
  const operator = getOperatorAccount(topUp.operatorId);
  const externalRef = settlement.operatorTransactionId ?? transaction.externalRef;
  return [
    postToLedger({
      id: topUp.id,
      movements: [
        { unit: 'uv', amount: transaction.amountUv, from: operator, to: getCardAccount(card.id) },
        { unit: 'uv', amount: topUp.feeUv, from: operator, to: FEES_ACCOUNT },
      ],
    }),
    closeTopUp(rows, 'succeeded', now),
    ...finalizeTransaction(card, transaction, { externalRef }, now),
    ...refundClosedCard(rows, now),
    ...closeStatementException(topUp, now),
  ];
}

function failTopUp(rows: TopUpRows, settlement: Settlement, now: Date): Write[] {
  const { card, topUp, transaction } = rows;
  const failureReason = settlement.source === 'collect' ? 'operator_refused' : 'operator_failed';
  return [
    closeTopUp(rows, 'failed', now),
    // The holder of a timed-out top-up has already been told.
    ...(topUp.status === 'pending'
      ? finalizeTransaction(card, transaction, { failureReason }, now)
      : []),
  ];
}

function applyEffect(
  effect: SettlementEffect,
  rows: TopUpRows,
  settlement: Settlement,
  now: Date,
): Write[] {
  if (effect === 'credited') return creditTopUp(rows, settlement, now);
  if (effect === 'failed') return failTopUp(rows, settlement, now);
  if (effect === 'duplicate') return [];
  const { id: reference, cardId } = rows.topUp;
  const item = { kind: effect, reference, cardId, details: settlement, createdAt: now };
  return [writeWithQuery((database) => insertReviewItem(database, item))];
}

/** The only way in which a top-up succeeds: the webhook, the poll and staff all run it. */
export function settleTopUp(
  { id, cardId }: Pick<TopUpRow, 'id' | 'cardId'>,
  settlement: Settlement,
): Operation<SettlementEffect> {
  return defineOperation({
    name: 'settle-top-up',
    rows: {
      card: lockRow(cardsTable, cardId),
      topUp: lockRow(topUpsTable, id),
      transaction: lockRow(transactionsTable, id),
    },
    decide(rows, now) {
      const effect = decideEffect(rows, settlement);
      const event = { ...settlement, id: randomUUIDv7(), topUpId: id, effect, createdAt: now };
      return acceptOperation(effect, [
        ...applyEffect(effect, rows, settlement, now),
        insertRow(gatewayEventsTable, event),
        wakeWaiters(id),
      ]);
    },
  });
}
