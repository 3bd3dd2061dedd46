import type { Language, Localized } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import { MINUTE_SECONDS } from '@fuel-card/domain/time';

const LOCALES: Localized<string> = { fr: 'fr-FR', en: 'en-GB' };

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndTime: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
  dateAndTime: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  },
  // A `Month` is a calendar label, not an instant, so no time zone may shift it.
  month: { month: 'long', year: 'numeric', timeZone: 'UTC' },
  shortMonth: { month: 'short', timeZone: 'UTC' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type MonthStyle = 'month' | 'shortMonth';

export type DateStyle = Exclude<keyof typeof DATE_STYLES, MonthStyle>;

// Creating a formatter is far slower than using one, and a list formats a date in every row.
const formatters: Record<string, Intl.DateTimeFormat> = {};

function getFormatter(style: DateStyle | MonthStyle, language: Language): Intl.DateTimeFormat {
  const cacheKey = `${language}.${style}`;
  formatters[cacheKey] ??= new Intl.DateTimeFormat(LOCALES[language], DATE_STYLES[style]);
  return formatters[cacheKey];
}

/** Formats an ISO 8601 string or epoch milliseconds, in the phone's time zone. */
export function formatDate(instant: string | number, style: DateStyle, language: Language): string {
  return getFormatter(style, language).format(new Date(instant));
}

export function formatMonth(month: Month, style: MonthStyle, language: Language): string {
  return getFormatter(style, language).format(new Date(`${month}-01T00:00:00Z`));
}

/** Formats 300 as `5:00`. */
export function formatCountdown(seconds: number): string {
  const minutes = Math.floor(seconds / MINUTE_SECONDS);
  return `${minutes}:${String(seconds % MINUTE_SECONDS).padStart(2, '0')}`;
}
