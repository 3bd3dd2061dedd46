import {
  DAY_CODES,
  DAY_MINUTES,
  type OpeningInterval,
  type OpeningWeek,
} from '@fuel-card/domain/opening-hours';
import OpeningHours from 'opening_hours';
import { normalizeOpeningHours } from './typed-opening-hours.ts';

// The library guesses at other words, and a wrong guess would show an open station as closed.
const WEEKLY_SYNTAX = new RegExp(
  `^(?:${DAY_CODES.join('|')}|\\d\\d:\\d\\d-\\d\\d:\\d\\d|off|[-,; ])+$`,
);

/** A week has no dates, and the library has no holiday calendar for most of West Africa. */
function removeHolidayRules(rules: string): string {
  return rules
    .replace(/\bPH,|(?<=[A-Z][a-z]),PH\b/g, '')
    .replace(/[,;](?:PH|[a-z]{3} \d\d?) (?:off|[-\d:,]+\d)/g, '');
}

/**
 * The library works in the process's time zone, so dates are built and read as local ones.
 * No time zone changed its offset in the week of Monday 15 January 2024.
 */
function getReferenceMidnight(dayIndex: number): Date {
  return new Date(2024, 0, 15 + dayIndex);
}

function listDayIntervals(hours: OpeningHours, dayIndex: number): OpeningInterval[] {
  const midnight = getReferenceMidnight(dayIndex);
  const toMinute = (date: Date): number => (date.getTime() - midnight.getTime()) / 60_000;
  return hours
    .getOpenIntervals(midnight, getReferenceMidnight(dayIndex + 1))
    .map(([start, end]) => ({ startMinute: toMinute(start), endMinute: toMinute(end) }));
}

/** Joins `Fr 06:00-24:00` and `Sa 00:00-02:00` into `Fr 06:00-02:00`, in place. */
function joinOvernightIntervals(week: OpeningWeek): void {
  week.forEach((intervals, dayIndex) => {
    const evening = intervals.at(-1);
    const nextDayIntervals = week[(dayIndex + 1) % week.length] ?? [];
    const [morning] = nextDayIntervals;
    if (evening?.endMinute !== DAY_MINUTES || morning?.startMinute !== 0) return;
    // One interval cannot express 24 hours or more.
    if (morning.endMinute >= evening.startMinute) return;
    evening.endMinute += morning.endMinute;
    nextDayIntervals.shift();
  });
}

/**
 * Reads OpenStreetMap's syntax, or hours as staff type them (`lun-sam 6h-22h`).
 * Returns null, which means unknown, for text that does not describe one ordinary week.
 */
export function parseOpeningHours(text: string): OpeningWeek | null {
  const rules = removeHolidayRules(normalizeOpeningHours(text));
  const hasTimes = rules === 'off' || /\d/.test(rules);
  if (!hasTimes || !WEEKLY_SYNTAX.test(rules)) return null;
  try {
    const hours = new OpeningHours(rules);
    const week = DAY_CODES.map((_, dayIndex) => listDayIntervals(hours, dayIndex));
    joinOvernightIntervals(week);
    return week;
  } catch {
    return null;
  }
}
