import { addDays, type Period } from '@fuel-card/domain/period';
import { removeAccents } from '@fuel-card/domain/search-text';
import { DAY_SECONDS } from '@fuel-card/domain/time';
import { uniq } from 'es-toolkit';
import { acceptCell, refuseCell, type Cell, type CellParser, type ColumnFormat } from './cells.ts';

type DateParts = [year: number, month: number, day: number];

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/;
const COMPACT = /^(2\d{3})(\d{2})(\d{2})(?:\d{6})?(?!\d)/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?!\d)/;
const DAY_THEN_NAME = /^(?:[a-z]+\.?,? )?(\d{1,2})(?:er)?[ -]([a-z]+)\.?,?[ -](\d{4}|\d{2})(?!\d)/;
const NAME_THEN_DAY = /^(?:[a-z]+,? )?([a-z]+)\.? (\d{1,2}),? (\d{4})(?!\d)/;
const SERIAL_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
export const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** English and French, in full or abbreviated. */
const MONTH_PATTERNS = 'jan fe[bv] mar a[pv]r ma[iy] jui?n jui?l aug|aou sep oct nov dec'
  .split(' ')
  .map((prefix) => new RegExp(`^(?:${prefix})`));

function getMonthNumber(name = ''): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

function listReadings(text: string, dateOrder: ColumnFormat['dateOrder']): DateParts[] {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return [yearFirst.slice(1).map(Number) as DateParts];

  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [first, second, year] = yearLast.slice(1).map(Number) as [number, number, number];
    const dayFirst: DateParts = [year, second, first];
    const monthFirst: DateParts = [year, first, second];
    if (!dateOrder) return [dayFirst, monthFirst];
    return [dateOrder === 'day_first' ? dayFirst : monthFirst];
  }

  const serial = SERIAL_NUMBER.exec(text);
  if (serial) {
    const date = new Date(SERIAL_EPOCH_MS + Number(serial[1]) * DAY_SECONDS * 1000);
    return [[date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()]];
  }

  const words = removeAccents(text).toLowerCase().replace(NAME_THEN_DAY, '$2 $1 $3');
  const named = DAY_THEN_NAME.exec(words);
  return named ? [[Number(named[3]), getMonthNumber(named[2]), Number(named[1])]] : [];
}

function toIsoDay([year, month, day]: DateParts): string | undefined {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  const isRealDay = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isRealDay ? date.toISOString().slice(0, 10) : undefined;
}

function selectDaysWithin(days: string[], { firstDay, lastDay }: Period): string[] {
  return days.filter((day) => day >= firstDay && day <= lastDay);
}

/**
 * Reads a day of `period` as `2027-01-31`, and ignores any time after it. `01/02/2027` follows the
 * column's order if another cell shows it, and is otherwise the one reading within the period.
 */
export function createDayParser(period: Period): CellParser<string> {
  // The file may be dated in another time zone.
  const widerPeriod = {
    firstDay: addDays(period.firstDay, -1),
    lastDay: addDays(period.lastDay, 1),
  };
  return (cell, { dateOrder }) => {
    const readings = listReadings(String(cell).normalize('NFKC'), dateOrder);
    const days = uniq(readings.flatMap((parts) => toIsoDay(parts) ?? []));
    if (days.length === 0) return refuseCell('not_a_date');
    const daysInPeriod = selectDaysWithin(days, period);
    const [day, otherDay] =
      daysInPeriod.length > 0 ? daysInPeriod : selectDaysWithin(days, widerPeriod);
    if (!day) return refuseCell('outside_period');
    return otherDay ? refuseCell('ambiguous_date') : acceptCell(day);
  };
}

/** The order of the first cell that has a day above 12. */
export function detectDateOrder(cells: Cell[]): ColumnFormat['dateOrder'] {
  for (const cell of cells) {
    const match = YEAR_LAST.exec(String(cell));
    if (!match) continue;
    if (Number(match[1]) > 12) return 'day_first';
    if (Number(match[2]) > 12) return 'month_first';
  }
  return undefined;
}
