import type { Refusal } from '@fuel-card/domain/refusal';
import { MAX_WRONG_PINS } from '@fuel-card/domain/support';
import { countWrongPin, findLockoutRefusal } from '../access/pin-lockout.ts';
import { refuseOperation, type Refused, type Write } from '../operations/operation.ts';
import { updateCard, type CardRow } from '../tables/cards.ts';
import type { SessionRow } from '../tables/sessions.ts';

export function isRecoveryRequired(card: CardRow): boolean {
  return card.wrongPinStreak >= MAX_WRONG_PINS;
}

export function areSignInsClosed(card: CardRow): boolean {
  return card.failedSignInCount >= MAX_WRONG_PINS;
}

/** Unlike a lockout, these blocks do not expire. */
function findPermanentBlockReason(card: CardRow, session: SessionRow): string | undefined {
  if (isRecoveryRequired(card)) return 'recovery_required';
  return !session.pinVerifier && areSignInsClosed(card) ? 'sign_ins_closed' : undefined;
}

export function findPinLimitRefusal(
  card: CardRow,
  session: SessionRow,
  now: Date,
): Refusal | undefined {
  const reason = findPermanentBlockReason(card, session);
  return reason ? { code: 'card_blocked', reason } : findLockoutRefusal(card, now);
}

/**
 * Every session counts towards the 30-minute lockout. Beyond it, wrong PINs are counted by origin,
 * so that someone who has only the SIM cannot force the holder into recovery.
 */
export function countPinFailure(card: CardRow, session: SessionRow, now: Date): Refused {
  const originCount = session.pinVerifier
    ? { wrongPinStreak: card.wrongPinStreak + 1 }
    : { failedSignInCount: card.failedSignInCount + 1 };
  const reason = findPermanentBlockReason({ ...card, ...originCount }, session);
  if (reason) {
    return refuseOperation({ code: 'wrong_pin', reason, attemptsLeft: 0 }, [
      updateCard(card.id, { ...originCount, failedPinCount: 0 }),
    ]);
  }
  const { refusal, changes } = countWrongPin(card, now);
  return refuseOperation(refusal, [updateCard(card.id, { ...changes, ...originCount })]);
}

/** Only a sign-in resets `failedSignInCount`: otherwise each payment would grant more guesses. */
export function resetPinFailures(card: CardRow, session: SessionRow): Write[] {
  const changes = { failedPinCount: 0, wrongPinStreak: 0 };
  if (!session.pinVerifier) return [updateCard(card.id, { ...changes, failedSignInCount: 0 })];
  return card.failedPinCount > 0 || card.wrongPinStreak > 0 ? [updateCard(card.id, changes)] : [];
}
