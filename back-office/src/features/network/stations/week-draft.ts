import {
  DAY_CODES,
  DAY_MINUTES,
  formatClockTime,
  formatOpeningWeek,
  isOpenAllDay,
  type OpeningInterval,
  type OpeningWeek,
} from '@fuel-card/domain/opening-hours';

/** The values of two time inputs: `06:00`, or empty while incomplete. */
export interface Period {
  opens: string;
  closes: string;
}

/** The state of the hours editor. `days` is kept while another mode is selected. */
export interface WeekDraft {
  mode: 'always' | 'weekly' | 'unknown';
  days: Period[][];
}

export const DEFAULT_PERIOD: Period = { opens: '06:00', closes: '22:00' };

/** What `formatWeekDraft` returns while a time is missing. */
export const INCOMPLETE_HOURS = 'incomplete';

function toPeriod({ startMinute, endMinute }: OpeningInterval): Period {
  return { opens: formatClockTime(startMinute), closes: formatClockTime(endMinute % DAY_MINUTES) };
}

function parseMinute(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function toInterval({ opens, closes }: Period): OpeningInterval {
  const dayOffset = closes <= opens ? DAY_MINUTES : 0;
  return { startMinute: parseMinute(opens), endMinute: parseMinute(closes) + dayOffset };
}

export function createWeekDraft(week: OpeningWeek | null | undefined): WeekDraft {
  const defaultDays = DAY_CODES.map(() => [DEFAULT_PERIOD]);
  if (!week) return { mode: 'unknown', days: defaultDays };
  if (week.every(isOpenAllDay)) return { mode: 'always', days: defaultDays };
  return { mode: 'weekly', days: week.map((intervals) => intervals.map(toPeriod)) };
}

export function formatWeekDraft({ mode, days }: WeekDraft): string {
  if (mode === 'unknown') return '';
  if (mode === 'always') return '24/7';
  if (days.flat().some(({ opens, closes }) => !opens || !closes)) return INCOMPLETE_HOURS;
  return formatOpeningWeek(days.map((periods) => periods.map(toInterval)));
}
