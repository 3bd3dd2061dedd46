import type { Language } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import type { Period } from '@fuel-card/domain/period';
import { upperFirst } from 'es-toolkit';
import { DATE_LOCALES } from '../fields.tsx';

/** A day such as `2027-01-31` parses as midnight UTC, so it is formatted in UTC too. */
function createFormatter(
  language: Language,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(DATE_LOCALES[language], { ...options, timeZone: 'UTC' });
}

export function formatDay(day: string, language: Language): string {
  return createFormatter(language, { dateStyle: 'medium' }).format(new Date(day));
}

export function formatPeriod({ firstDay, lastDay }: Period, language: Language): string {
  return createFormatter(language, { dateStyle: 'medium' }).formatRange(
    new Date(firstDay),
    new Date(lastDay),
  );
}

export function formatMonth(month: Month, language: Language): string {
  return upperFirst(
    createFormatter(language, { month: 'long', year: 'numeric' }).format(new Date(month)),
  );
}
