import { randomUUIDv7 } from 'node:crypto';
import { openHoldsByCard, releaseHold } from '../card/holds.ts';
import { sendNotice } from '../notices/notice-writes.ts';
import { createPassTexts, type PassEvent } from '../notices/pass-texts.ts';
import type { Write } from '../operations/operation.ts';
import { lockOwnedRows, lockRow, type RowRequest } from '../operations/row-requests.ts';
import { insertRow, updateRow } from '../platform/database/row-writes.ts';
import { cardsTable, type CardRow } from '../tables/cards.ts';
import type { HoldRow } from '../tables/holds.ts';
import {
  activePassesByCard,
  passesTable,
  passMessagesTable,
  type PassMessageRow,
  type PassRow,
} from '../tables/passes.ts';

export interface PassRows {
  payingCard: CardRow;
  openHolds: HoldRow[];
  activePasses: PassRow[];
}

/** The rows of every operation that changes one of a card's passes. */
export function lockPassRows(cardId: string): {
  [Name in keyof PassRows]: RowRequest<PassRows[Name]>;
} {
  return {
    payingCard: lockRow(cardsTable, cardId),
    openHolds: lockOwnedRows(openHoldsByCard, cardId),
    activePasses: lockOwnedRows(activePassesByCard, cardId),
  };
}

export function findActivePass(rows: PassRows, passId: string | null): PassRow | undefined {
  return rows.activePasses.find(({ id }) => id === passId);
}

export function sendPassNotice(pass: PassRow, event: PassEvent, now: Date): Write {
  const texts = createPassTexts(event, pass.amountUv);
  return sendNotice({ cardId: pass.cardId, texts, link: '/passes' }, now);
}

/** Queues an SMS to the bearer. It is sent after the commit. */
export function queuePassMessage(pass: PassRow, kind: PassMessageRow['kind'], now: Date): Write {
  const message = { id: randomUUIDv7(), passId: pass.id, kind, attemptCount: 0, dueAt: now };
  return insertRow(passMessagesTable, message);
}

/** Ends a pass with no charge: releases its hold, and tells the holder and an SMS recipient. */
export function closePass(
  { payingCard, openHolds }: PassRows,
  pass: PassRow,
  cause: 'cancelled' | 'expired' | 'lapsed' | 'smsRefused',
  now: Date,
): Write[] {
  const hold = openHolds.find(({ id }) => id === pass.id);
  if (!hold) throw new Error(`Active pass ${pass.id} has no open hold`);
  const status = cause === 'smsRefused' ? 'cancelled' : cause;
  // The first SMS already gives the expiry date.
  const notifiesRecipient = pass.smsStatus && (cause === 'cancelled' || cause === 'lapsed');
  return [
    updateRow(passesTable, pass.id, { status, closedAt: now }),
    ...releaseHold(payingCard, hold, now),
    sendPassNotice(pass, cause, now),
    ...(notifiesRecipient ? [queuePassMessage(pass, 'cancellation', now)] : []),
  ];
}

/**
 * A void restores the pass. A lapse closes it: the station may have poured and can still send a
 * late charge, so a restored pass could be spent twice.
 */
export function endPassClaim(
  rows: PassRows,
  pass: PassRow,
  claimStatus: 'voided' | 'lapsed',
  now: Date,
): Write[] {
  if (claimStatus === 'lapsed') return closePass(rows, pass, 'lapsed', now);
  if (pass.isRevoked) return closePass(rows, pass, 'cancelled', now);
  if (pass.expiresAt <= now) return closePass(rows, pass, 'expired', now);
  return [updateRow(passesTable, pass.id, { status: 'open' })];
}

/** The caller charges and releases the hold. */
export function markPassUsed(pass: PassRow, transactionId: string, now: Date): Write[] {
  return [
    updateRow(passesTable, pass.id, { status: 'used', transactionId, closedAt: now }),
    queuePassMessage(pass, 'receipt', now),
  ];
}
