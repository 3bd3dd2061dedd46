import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import { addSeconds, DAY_SECONDS, HOUR_SECONDS } from '@fuel-card/domain/time';
import type { SessionCaller } from '../access/holder-access.ts';
import {
  acceptOperation,
  refuseOperation,
  type Decision,
  type Write,
} from '../operations/operation.ts';
import type { Config } from '../platform/config.ts';
import { writeWithQuery } from '../platform/database/row-writes.ts';
import { recomputeScryptHash } from '../platform/scrypt-hash.ts';
import { areDigestsEqual, computeHmac } from '../platform/secrets.ts';
import type { Services } from '../services.ts';
import { cardsTable, type CardRow } from '../tables/cards.ts';
import type { SessionRow } from '../tables/sessions.ts';
import { countPinFailure, findPinLimitRefusal, resetPinFailures } from './pin-limits.ts';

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

/** For any session. For one with no verifier yet, scrypt runs here, outside the card's lock. */
export async function createSessionPinAttempt(
  pin: string,
  cardId: string,
  caller: SessionCaller,
  { loader, config }: Services,
): Promise<PinAttempt> {
  const { session } = caller;
  if (session.pinVerifier) return createPinAttempt(pin, caller, config);
  const card = await loader.getRow(cardsTable.byId, cardId);
  if (!card.pinHash) throw new RefusalError({ code: 'conflict', reason: 'pin_missing' });
  const candidateHash = await recomputeScryptHash(pin, card.pinHash, config);
  return { session, matches: (pinHash) => areDigestsEqual(candidateHash, pinHash) };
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
  const { session } = attempt;
  const refusal = findStatusRefusal(card) ?? findPinLimitRefusal(card, session, now);
  if (refusal) return refuseOperation(refusal);
  if (!card.pinHash || !attempt.matches(card.pinHash)) return countPinFailure(card, session, now);
  return acceptOperation(undefined, [
    ...resetPinFailures(card, session),
    ...extendSession(session, now),
  ]);
}
