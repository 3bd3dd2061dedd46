import { addSeconds, countSecondsUntil } from '@fuel-card/domain/time';

/**
 * For a quota of N uses in any `windowSeconds`, the time until it allows another: 0 if it does now.
 * `nthLatestUse` is undefined if there have been fewer than N.
 */
export function countQuotaDelaySeconds(
  nthLatestUse: Date | undefined,
  windowSeconds: number,
  now: Date,
): number {
  return nthLatestUse ? countSecondsUntil(addSeconds(nthLatestUse, windowSeconds), now) : 0;
}
