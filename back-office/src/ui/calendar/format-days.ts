import { formatDate } from '@fuel-card/client/dates';
import type { Language } from '@fuel-card/domain/language';
import type { Period } from '@fuel-card/domain/period';

/** A day such as `2027-01-31` parses as midnight UTC, so it is formatted in UTC too. */
export function formatDay(day: string, language: Language): string {
  return formatDate(day, 'date', language, 'UTC');
}

export function formatPeriod({ firstDay, lastDay }: Period, language: Language): string {
  if (firstDay === lastDay) return formatDay(firstDay, language);
  return `${formatDay(firstDay, language)} – ${formatDay(lastDay, language)}`;
}
