export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;

/** OpenStreetMap's day codes, in the order of an `OpeningWeek`. */
export const DAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] as const;

/** Wall-clock minutes since the day's midnight. An end above `DAY_MINUTES` is on the next day. */
export interface OpeningInterval {
  startMinute: number;
  /** Exclusive. */
  endMinute: number;
}

/** The intervals that start on each of the seven days, Monday first. */
export type OpeningWeek = OpeningInterval[][];

/** Formats minutes since midnight as `06:00`. The end of the day is `24:00`. */
export function formatClockTime(minute: number): string {
  const dayMinute = minute > DAY_MINUTES ? minute - DAY_MINUTES : minute;
  const parts = [Math.floor(dayMinute / 60), dayMinute % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function isOpenAllDay(intervals: OpeningInterval[]): boolean {
  return intervals.some(
    ({ startMinute, endMinute }) => startMinute === 0 && endMinute >= DAY_MINUTES,
  );
}

function formatIntervals(intervals: OpeningInterval[]): string {
  return intervals
    .map(({ startMinute, endMinute }) => [startMinute, endMinute].map(formatClockTime).join('-'))
    .join(',');
}

/** Writes `week` in OpenStreetMap's syntax, as in `Mo-Fr 06:00-22:00; Sa 08:00-20:00`. */
export function formatOpeningWeek(week: OpeningWeek): string {
  if (week.every(isOpenAllDay)) return '24/7';
  const dayGroups: { firstDay: string; lastDay: string; times: string }[] = [];
  DAY_CODES.forEach((day, dayIndex) => {
    const times = formatIntervals(week[dayIndex] ?? []);
    const previousGroup = dayGroups.at(-1);
    if (previousGroup?.times === times) previousGroup.lastDay = day;
    else dayGroups.push({ firstDay: day, lastDay: day, times });
  });
  const rules = dayGroups
    .filter(({ times }) => times !== '')
    .map(({ firstDay, lastDay, times }) =>
      firstDay === lastDay ? `${firstDay} ${times}` : `${firstDay}-${lastDay} ${times}`,
    );
  // A rule after `;` would cancel the hours that the previous day runs past midnight.
  const runsPastMidnight = week.flat().some(({ endMinute }) => endMinute > DAY_MINUTES);
  return rules.join(runsPastMidnight ? ', ' : '; ') || 'off';
}
