import type { FuelQuantity, PaymentRequest } from '@fuel-card/domain/payment-request';
import { settleDebit } from '../card/debit.ts';
import { addEarnedPoints } from '../card/sales.ts';
import { createTransaction } from '../card/transactions.ts';
import { ADJUSTMENTS_ACCOUNT, getStationAccount } from '../ledger/accounts.ts';
import { postToLedger } from '../ledger/ledger.ts';
import {
  appendWrites,
  refuseOperation,
  type Accepted,
  type Decision,
} from '../operations/operation.ts';
import { writeWithQuery } from '../platform/database/row-writes.ts';
import { getAvailableUv } from '../tables/cards.ts';
import type { PaymentRequestRow } from '../tables/payment-requests.ts';
import { insertReviewItem, type NewReviewItem } from '../tables/review-items.ts';
import { recordDriverSale } from './fleet/record-driver-sale.ts';
import {
  acceptRequestChanges,
  createFuelDraft,
  refuseRequestStatus,
  type SaleRows,
} from './sale.ts';

export type LateChargeResolution = 'charge_holder' | 'write_off' | 'reject';

/** Records a charge whose hold has lapsed. It moves no money until staff settle it. */
export function recordLateCharge(
  request: PaymentRequestRow,
  poured: FuelQuantity,
  now: Date,
): Accepted<PaymentRequest> {
  const { id, payingCardId, stationId, stationName, fuelType, ceilingUv } = request;
  const item: NewReviewItem = {
    kind: 'late_charge',
    reference: id,
    cardId: payingCardId,
    details: { stationId, stationName, fuelType, ceilingUv, ...poured },
    createdAt: now,
  };
  return appendWrites(acceptRequestChanges(request, { ...poured, status: 'in_review' }, now), [
    writeWithQuery((database) => insertReviewItem(database, item)),
  ]);
}

/** The holder approved the ceiling, so neither the budget nor a freeze refuses this debit. */
function chargeHolder(rows: SaleRows, now: Date): Decision<PaymentRequest> {
  const { request, payingCard: card, pointsRule } = rows;
  if (card.status === 'closed') return refuseOperation({ code: 'conflict', reason: 'card_closed' });
  if (request.amountUv > getAvailableUv(card)) {
    return refuseOperation({ code: 'insufficient_balance' });
  }
  const draft = addEarnedPoints(createFuelDraft(rows), pointsRule);
  const transaction = createTransaction(card, draft, now);
  return appendWrites(
    acceptRequestChanges(request, { status: 'paid', transactionId: transaction.id }, now),
    [
      ...settleDebit(card, transaction, getStationAccount(request.stationId)),
      ...recordDriverSale(rows, transaction),
    ],
  );
}

/** The network pays the station. With no transaction, the posting takes the request's id. */
function writeOffCharge(request: PaymentRequestRow, now: Date): Accepted<PaymentRequest> {
  const station = getStationAccount(request.stationId);
  return appendWrites(acceptRequestChanges(request, { status: 'written_off' }, now), [
    postToLedger({
      id: request.id,
      movements: [{ unit: 'uv', amount: request.amountUv, from: ADJUSTMENTS_ACCOUNT, to: station }],
    }),
  ]);
}

/** Settles a late charge, once. `rows` come from `lockSaleRows`. A refusal writes nothing. */
export function decideLateCharge(
  rows: SaleRows,
  resolution: LateChargeResolution,
  now: Date,
): Decision<PaymentRequest> {
  const { request } = rows;
  if (request.status !== 'in_review') return refuseRequestStatus(request);
  if (resolution === 'charge_holder') return chargeHolder(rows, now);
  if (resolution === 'write_off') return writeOffCharge(request, now);
  return acceptRequestChanges(request, { status: 'rejected' }, now);
}
