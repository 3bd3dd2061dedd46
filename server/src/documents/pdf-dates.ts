import type { Language } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import { upperFirst } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { PdfCell } from './pdf-report.ts';

const DATE_FORMAT = 'dd/MM/yyyy';

export function formatPdfDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(DATE_FORMAT);
}

export function formatPdfMonth(month: Month, language: Language): string {
  return upperFirst(DateTime.fromISO(month, { locale: language }).toFormat('LLLL yyyy'));
}

export function createDateTimeCell(instant: Date, timeZone: string): PdfCell {
  const localTime = DateTime.fromJSDate(instant, { zone: timeZone });
  return { text: localTime.toFormat(DATE_FORMAT), detail: localTime.toFormat('HH:mm') };
}
