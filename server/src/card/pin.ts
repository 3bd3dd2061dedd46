import type { Refusal } from '@fuel-card/domain/refusal';
import { addSeconds, DAY_SECONDS, HOUR_SECONDS } from '@fuel-card/domain/time';
import type { SessionCaller } from '../access/holder-access.ts';
import { countWrongPin, findLockoutRefusal } from '../access/pin-lockout.ts';
import {
  acceptOperation,
  refuseOperation,
  type Decision,
  type Write,
} from '../operations/operation.ts';
import type { Config } from '../platform/config.ts';
import { writeWithQuery } from '../platform/database/row-writes.ts';
import { areDigestsEqual, computeHmac } from '../platform/secrets.ts';
import { updateCard, type CardRow } from '../tables/cards.ts';
import type { SessionRow } from '../tables/sessions.ts';

export const SESSION_LIFETIME_SECONDS = 30 * DAY_SECONDS;

/** A typed PIN, ready to be compared under the card's lock. Only `checkPin` may call `matches`. */
export interface PinAttempt {
  session: SessionRow;
  matches: (pinHash: string) => boolean;
}

/** Covers `pinHash`, so that a change of PIN invalidates every verifier made before it. */
export function computePinVerifier(
  pin: string,
  pinHash: string,
  { sessionSecret }: Pick<SessionCaller, 'sessionSecret'>,
  config: Config,
): string {
  return computeHmac(config.pinPepper, 'pin-verifier', sessionSecret, pinHash, pin);
}

/** For an open session, whose verifier makes scrypt unnecessary. */
export function createPinAttempt(pin: string, caller: SessionCaller, config: Config): PinAttempt {
  const { session } = caller;
  return {
    session,
    matches: (pinHash) =>
      areDigestsEqual(computePinVerifier(pin, pinHash, caller, config), session.pinVerifier ?? ''),
  };
}

export function findStatusRefusal(card: CardRow): Refusal | undefined {
  return card.status === 'active' ? undefined : { code: 'card_blocked', reason: card.status };
}

/** Written at most once an hour, so that a payment does not also update its session. */
function extendSession(session: SessionRow, now: Date): Write[] {
  const expiresAt = addSeconds(now, SESSION_LIFETIME_SECONDS);
  if (addSeconds(session.expiresAt, HOUR_SECONDS) > expiresAt) return [];
  return [
    writeWithQuery((database) =>
      database('sessions').where({ id: session.id }).update({ expiresAt }),
    ),
  ];
}

/** The one place where a holder's PIN is compared and its tries are counted. `card` is locked. */
export function checkPin(card: CardRow, attempt: PinAttempt, now: Date): Decision<undefined> {
  const refusal = findStatusRefusal(card) ?? findLockoutRefusal(card, now);
  if (refusal) return refuseOperation(refusal);
  if (!card.pinHash || !attempt.matches(card.pinHash)) {
    const wrongPin = countWrongPin(card, now);
    return refuseOperation(wrongPin.refusal, [updateCard(card.id, wrongPin.changes)]);
  }
  const resetWrites = card.failedPinCount > 0 ? [updateCard(card.id, { failedPinCount: 0 })] : [];
  return acceptOperation(undefined, [...resetWrites, ...extendSession(attempt.session, now)]);
}
