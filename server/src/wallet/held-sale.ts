import type { Localized } from '@fuel-card/domain/language';
import {
  HOLD_LIFETIME_MINUTES,
  type FuelQuantity,
  type PaymentRequest,
} from '@fuel-card/domain/payment-request';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { chargeHold, releaseHold } from '../card/holds.ts';
import { addEarnedPoints } from '../card/sales.ts';
import { getStationAccount } from '../ledger/accounts.ts';
import { createHoldReleasedTexts } from '../notices/hold-texts.ts';
import { sendNotice } from '../notices/notice-writes.ts';
import {
  appendWrites,
  refuseOperation,
  type Accepted,
  type Decision,
  type Write,
} from '../operations/operation.ts';
import type { RowRequest } from '../operations/row-requests.ts';
import type { HoldRow } from '../tables/holds.ts';
import type { NoticeText } from '../tables/notices.ts';
import { recordDriverSale } from './fleet/record-driver-sale.ts';
import { recordLateCharge } from './late-charge.ts';
import {
  endPassClaim,
  findActivePass,
  lockPassRows,
  markPassUsed,
  type PassRows,
} from './pass-writes.ts';
import {
  acceptRequestChanges,
  createFuelDraft,
  lockSaleRows,
  refuseRequestStatus,
  type RequestChanges,
  type SaleIds,
  type SaleRows,
} from './sale.ts';

/** A sale that is charged against a hold: a fill or a pass. */
export type HeldSaleRows = SaleRows & PassRows;

/** The hold is found under the card's lock, since it may be placed after `ids` were read. */
export function lockHeldSaleRows(ids: SaleIds): {
  [Name in keyof HeldSaleRows]: RowRequest<HeldSaleRows[Name]>;
} {
  return { ...lockSaleRows(ids), ...lockPassRows(ids.payingCardId) };
}

/** The fields that let the station pour up to the amount of `hold`. */
export function createAuthorization(
  hold: Pick<HoldRow, 'id' | 'amountUv'>,
  now: Date,
): Required<Pick<RequestChanges, 'status' | 'holdId' | 'ceilingUv' | 'expiresAt'>> {
  const expiresAt = addSeconds(now, HOLD_LIFETIME_MINUTES * MINUTE_SECONDS);
  return { status: 'authorized', holdId: hold.id, ceilingUv: hold.amountUv, expiresAt };
}

/** An owner gets one alert for a driver's fill, when it is charged. */
export function sendHoldNotice(
  { payingCard, driverSale }: SaleRows,
  texts: Localized<NoticeText>,
  now: Date,
): Write[] {
  return driverSale ? [] : [sendNotice({ cardId: payingCard.id, texts }, now)];
}

function getHold({ request, openHolds }: HeldSaleRows): HoldRow {
  const hold = openHolds.find(({ id }) => id === request.holdId);
  if (!hold) throw new Error(`Authorized payment request ${request.id} has no open hold`);
  return hold;
}

function releaseUnchargedHold(rows: HeldSaleRows, status: 'voided' | 'lapsed', now: Date): Write[] {
  const { request, payingCard } = rows;
  const pass = findActivePass(rows, request.holdId);
  if (pass) return endPassClaim(rows, pass, status, now);
  const hold = getHold(rows);
  const texts = createHoldReleasedTexts(hold.amountUv, request.stationName);
  return [...releaseHold(payingCard, hold, now), ...sendHoldNotice(rows, texts, now)];
}

/** Ends an authorized sale with no charge. */
export function endAuthorization(
  rows: HeldSaleRows,
  status: 'voided' | 'lapsed',
  now: Date,
): Accepted<PaymentRequest> {
  const accepted = acceptRequestChanges(rows.request, { status }, now);
  return appendWrites(accepted, releaseUnchargedHold(rows, status, now));
}

/** Charges what was poured. Status, balance and budget were checked when the hold was placed. */
export function chargeHeldSale(
  rows: HeldSaleRows,
  { amountUv, litres }: FuelQuantity,
  now: Date,
): Decision<PaymentRequest> {
  const { request, payingCard, pointsRule } = rows;
  if (request.status !== 'authorized' && request.status !== 'lapsed') {
    return refuseRequestStatus(request);
  }
  const ceilingUv = request.ceilingUv ?? 0;
  if (amountUv > ceilingUv) {
    return refuseOperation({
      code: 'limit_reached',
      reason: 'above_ceiling',
      figures: { ceilingUv },
    });
  }
  const poured = { amountUv, litres };
  if (request.status === 'lapsed') return recordLateCharge(request, poured, now);
  if (request.expiresAt <= now) {
    return appendWrites(
      recordLateCharge(request, poured, now),
      releaseUnchargedHold(rows, 'lapsed', now),
    );
  }

  const draft = addEarnedPoints(createFuelDraft(rows, poured), pointsRule);
  const payee = getStationAccount(request.stationId);
  const { transaction, writes } = chargeHold(payingCard, getHold(rows), { draft, payee }, now);
  const changes = { ...poured, status: 'paid' as const, transactionId: transaction.id };
  const pass = findActivePass(rows, request.holdId);
  return appendWrites(acceptRequestChanges(request, changes, now), [
    ...writes,
    ...(pass ? markPassUsed(pass, transaction.id, now) : []),
    ...recordDriverSale(rows, transaction),
  ]);
}
