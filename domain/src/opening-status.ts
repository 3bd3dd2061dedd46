import { DAY_CODES, DAY_MINUTES, WEEK_MINUTES, type OpeningWeek } from './opening-hours.ts';

export interface StatusChange {
  /** 0 is Monday. */
  dayIndex: number;
  /** Minutes since that day's midnight. */
  dayMinute: number;
  minutesFromNow: number;
}

export interface OpeningStatus {
  state: 'open' | 'closed' | 'unknown';
  /** Absent when the state is the same all week. */
  nextChange?: StatusChange;
}

/** Wall-clock minutes since Monday 00:00 in `timeZone`. It is slow: call it once for a list. */
export function getWeekMinute(instant: Date, timeZone: string): number {
  const wallClock = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(instant);
  const dayIndex = DAY_CODES.findIndex((day) => wallClock.startsWith(day));
  const [, hour, minute] = /(\d+):(\d+)/.exec(wallClock) ?? [];
  return dayIndex * DAY_MINUTES + Number(hour) * 60 + Number(minute);
}

/** Counts forward, across the end of the week if needed. */
function countMinutesBetween(fromWeekMinute: number, toWeekMinute: number): number {
  return (((toWeekMinute - fromWeekMinute) % WEEK_MINUTES) + WEEK_MINUTES) % WEEK_MINUTES;
}

export function isOpenAt(week: OpeningWeek, weekMinute: number): boolean {
  return week.some((intervals, dayIndex) =>
    intervals.some(
      ({ startMinute, endMinute }) =>
        countMinutesBetween(dayIndex * DAY_MINUTES + startMinute, weekMinute) <
        endMinute - startMinute,
    ),
  );
}

/** A null `week` stands for hours that could not be read: unknown, never closed. */
export function getOpeningStatus(week: OpeningWeek | null, weekMinute: number): OpeningStatus {
  if (!week) return { state: 'unknown' };
  const isOpen = isOpenAt(week, weekMinute);
  const state = isOpen ? 'open' : 'closed';
  const boundaries = week.flatMap((intervals, dayIndex) =>
    intervals
      .flatMap(({ startMinute, endMinute }) => [startMinute, endMinute])
      .map((minute) => dayIndex * DAY_MINUTES + minute),
  );
  const changeDelays = boundaries
    .filter((boundary) => isOpenAt(week, boundary) !== isOpen)
    .map((boundary) => countMinutesBetween(weekMinute, boundary));
  if (changeDelays.length === 0) return { state };

  const minutesFromNow = Math.min(...changeDelays);
  const changeMinute = (weekMinute + minutesFromNow) % WEEK_MINUTES;
  const dayIndex = Math.floor(changeMinute / DAY_MINUTES);
  return { state, nextChange: { dayIndex, dayMinute: changeMinute % DAY_MINUTES, minutesFromNow } };
}
