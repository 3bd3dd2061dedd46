import { RefusalError } from '@fuel-card/domain/refusal';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { consumeSmsCode, sendSmsCode } from '../../access/sms-codes.ts';
import { extendOperation } from '../../operations/extend-operation.ts';
import { refuseOperation, type Operation } from '../../operations/operation.ts';
import { readRow } from '../../operations/row-requests.ts';
import type { Services } from '../../services.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import { sessionsTable, type SessionRow } from '../../tables/sessions.ts';
import { usersTable, type UserRow } from '../../tables/users.ts';

const SMS_PROOF_LIFETIME_SECONDS = 30 * MINUTE_SECONDS;

/** The card of a session that may not have proved the PIN. */
export async function getSessionCard(
  { cardId }: SessionRow,
  { loader }: Services,
): Promise<CardRow> {
  const card = cardId ? await loader.getRow(cardsTable.byId, cardId) : undefined;
  if (!card?.pinHash) throw new RefusalError({ code: 'conflict', reason: 'pin_missing' });
  return card;
}

/** Whether the session has recently proved the number that the card has now. */
export function hasSmsProof(
  { phone, phoneVerifiedAt }: SessionRow,
  user: UserRow,
  now: Date,
): boolean {
  if (phone !== user.phone || !phoneVerifiedAt) return false;
  return addSeconds(phoneVerifiedAt, SMS_PROOF_LIFETIME_SECONDS) > now;
}

/** Guards `operation`, which locks `card`. */
export function requireSmsProof<Result>(
  operation: Operation<Result>,
  card: CardRow,
  sessionId: string,
): Operation<Result> {
  return extendOperation(operation, {
    rows: { session: readRow(sessionsTable, sessionId), user: readRow(usersTable, card.userId) },
    decide({ session, user }, decideOperation, now) {
      if (session.revokedAt) return refuseOperation({ code: 'unauthenticated' });
      if (hasSmsProof(session, user, now)) return decideOperation();
      return refuseOperation({ code: 'forbidden', reason: 'sms_code_required' });
    },
  });
}

async function getCardPhone(card: CardRow, { loader }: Services): Promise<string> {
  const { phone } = await loader.getRow(usersTable.byId, card.userId);
  if (!phone) throw new RefusalError({ code: 'conflict', reason: 'phone_missing' });
  return phone;
}

export async function sendSmsProofCode(session: SessionRow, services: Services): Promise<void> {
  const card = await getSessionCard(session, services);
  await sendSmsCode(await getCardPhone(card, services), card.language, services);
}

export async function renewSmsProof(
  session: SessionRow,
  code: string,
  services: Services,
): Promise<void> {
  const { database, clock } = services;
  const phone = await getCardPhone(await getSessionCard(session, services), services);
  await consumeSmsCode(phone, code, services);
  await database('sessions')
    .where({ id: session.id })
    .update({ phone, phoneVerifiedAt: clock.now() });
}
