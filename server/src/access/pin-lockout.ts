import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MINUTES } from '@fuel-card/domain/pin';
import type { Refusal } from '@fuel-card/domain/refusal';
import { addSeconds, countSecondsUntil, MINUTE_SECONDS } from '@fuel-card/domain/time';

/** The columns that count wrong PINs, on a card or an attendant. */
export interface PinLockout {
  failedPinCount: number;
  blockedUntil: Date | null;
}

export function findLockoutRefusal({ blockedUntil }: PinLockout, now: Date): Refusal | undefined {
  if (!blockedUntil || blockedUntil <= now) return undefined;
  const retryAfterSeconds = countSecondsUntil(blockedUntil, now);
  return { code: 'card_blocked', reason: 'pin_lockout', retryAfterSeconds };
}

/** Returns the refusal of one more wrong PIN, and the changes to store. */
export function countWrongPin(
  lockout: PinLockout,
  now: Date,
): { refusal: Refusal; changes: Partial<PinLockout> } {
  const failedPinCount = lockout.failedPinCount + 1;
  const attemptsLeft = MAX_PIN_ATTEMPTS - failedPinCount;
  if (attemptsLeft > 0) {
    return { refusal: { code: 'wrong_pin', attemptsLeft }, changes: { failedPinCount } };
  }
  const retryAfterSeconds = PIN_LOCKOUT_MINUTES * MINUTE_SECONDS;
  return {
    refusal: { code: 'wrong_pin', attemptsLeft, retryAfterSeconds },
    changes: { failedPinCount: 0, blockedUntil: addSeconds(now, retryAfterSeconds) },
  };
}
