import { hasPriceMismatch } from '@fuel-card/domain/fuel';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import { RefusalError } from '@fuel-card/domain/refusal';
import { countSecondsUntil } from '@fuel-card/domain/time';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import type { TransactionDraft } from '../card/transactions.ts';
import { wakeWaiters } from '../notices/notice-writes.ts';
import {
  acceptOperation,
  refuseOperation,
  type Accepted,
  type Refused,
  type Write,
} from '../operations/operation.ts';
import { lockRow, readRow, readWithQuery, type RowRequest } from '../operations/row-requests.ts';
import { updateRow } from '../platform/database/row-writes.ts';
import type { Services } from '../services.ts';
import { cardsTable, type CardRow } from '../tables/cards.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../tables/payment-requests.ts';
import { POINTS_RULE_ID, pointsRuleTable, type PointsRuleRow } from '../tables/points-rule.ts';
import type { TransactionRow } from '../tables/transactions.ts';
import { isDriverSale, readDriverSale, type DriverSale } from './fleet/driver-sale.ts';

export type SaleIds = Pick<PaymentRequestRow, 'id' | 'holderCardId' | 'payingCardId'>;

export interface SaleRows {
  holderCard: CardRow;
  payingCard: CardRow;
  request: PaymentRequestRow;
  pointsRule: PointsRuleRow;
  /** Present when a company pays for its driver. */
  driverSale?: DriverSale;
}

export type RequestChanges = Partial<
  Pick<PaymentRequestRow, (typeof paymentRequestsTable.mutableFields)[number]>
>;

/** The rows of every operation that changes a sale. */
export function lockSaleRows(ids: SaleIds): {
  [Name in keyof SaleRows]: RowRequest<SaleRows[Name]>;
} {
  return {
    holderCard: lockRow(cardsTable, ids.holderCardId),
    payingCard: lockRow(cardsTable, ids.payingCardId),
    request: lockRow(paymentRequestsTable, ids.id),
    pointsRule: readRow(pointsRuleTable, POINTS_RULE_ID),
    ...(isDriverSale(ids) && {
      driverSale: readWithQuery((database) => readDriverSale(database, ids.id)),
    }),
  };
}

/** Another station's request is `not_found`. */
export async function getStationRequest(
  requestId: string,
  stationId: string,
  { loader }: Services,
): Promise<PaymentRequestRow> {
  const request = await loader.findRow(paymentRequestsTable.byId, requestId);
  if (request?.stationId !== stationId) throw new RefusalError({ code: 'not_found' });
  return request;
}

export function toPaymentRequest(row: PaymentRequestRow, now: Date): PaymentRequest {
  const { id, kind, status, stationId, stationName, fuelType, litres, unitPriceUv, amountUv } = row;
  return {
    id,
    kind,
    status,
    stationId,
    stationName,
    fuelType,
    litres,
    unitPriceUv,
    amountUv,
    ceilingUv: row.ceilingUv ?? undefined,
    hasPriceMismatch: hasPriceMismatch(amountUv, litres, unitPriceUv),
    expiresInSeconds: countSecondsUntil(row.expiresAt, now),
    receiptNumber:
      status === 'paid' && row.transactionId ? getReceiptNumber(row.transactionId) : undefined,
  };
}

/** `quantity` is for a fill, whose request has none yet. */
export function createFuelDraft(
  { request, driverSale }: SaleRows,
  quantity: Pick<TransactionRow, 'amountUv' | 'litres'> = request,
): TransactionDraft {
  return {
    type: 'fuel',
    amountUv: -quantity.amountUv,
    spendUv: quantity.amountUv,
    stationId: request.stationId,
    counterpartyName: request.stationName,
    fuelType: request.fuelType,
    litres: quantity.litres,
    unitPriceUv: request.unitPriceUv,
    driverName: driverSale?.driver.name ?? null,
  };
}

/** Also wakes the terminal, which waits on the request, and the phone, which waits on the token. */
export function updateRequest(request: PaymentRequestRow, changes: RequestChanges): Write[] {
  return [
    updateRow(paymentRequestsTable, request.id, changes),
    wakeWaiters(request.id),
    ...(request.tokenId ? [wakeWaiters(request.tokenId)] : []),
  ];
}

/** Updates the request, and answers with its new state. */
export function acceptRequestChanges(
  request: PaymentRequestRow,
  changes: RequestChanges,
  now: Date,
): Accepted<PaymentRequest> {
  const result = toPaymentRequest({ ...request, ...changes }, now);
  return acceptOperation(result, updateRequest(request, changes));
}

export function refuseRequestStatus({ status }: PaymentRequestRow): Refused {
  return refuseOperation({ code: 'conflict', reason: `request_${status}` });
}
