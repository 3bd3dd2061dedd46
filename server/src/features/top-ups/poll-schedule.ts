import { addSeconds, HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';

export const TOP_UP_TIMEOUT_SECONDS = 10 * MINUTE_SECONDS;

/** Counted from a top-up's creation. Our timeout cancels nothing at the operator, so polls go on. */
const POLL_OFFSETS_SECONDS = [
  ...[10, 20, 40, 60, 90, 120, 180, 240, 300, 420],
  TOP_UP_TIMEOUT_SECONDS - 10,
  ...[12, 15, 20, 30, 45].map((minutes) => minutes * MINUTE_SECONDS),
  ...[1, 2, 3, 6, 12, 18, 24, 36, 48, 60, 72].map((hours) => hours * HOUR_SECONDS),
];

/** Null once the last poll is past. */
export function getNextPollTime(createdAt: Date, now: Date): Date | null {
  const ageSeconds = (now.getTime() - createdAt.getTime()) / 1000;
  const offsetSeconds = POLL_OFFSETS_SECONDS.find((offset) => offset > ageSeconds);
  return offsetSeconds === undefined ? null : addSeconds(createdAt, offsetSeconds);
}
