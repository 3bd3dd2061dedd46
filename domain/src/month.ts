/** A calendar month, as `2027-02`. Months compare correctly as strings. */
export type Month = string;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

function getDateParts(instant: Date, timeZone: string): [month: string, day: string, year: string] {
  return getFormatter(timeZone).format(instant).split('/') as [string, string, string];
}

export function getMonth(instant: Date, timeZone: string): Month {
  const [month, , year] = getDateParts(instant, timeZone);
  return `${year}-${month}`;
}

/** Includes the day of `instant`. */
export function countDaysLeftInMonth(instant: Date, timeZone: string): number {
  const [month, day, year] = getDateParts(instant, timeZone);
  const dayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  return dayCount - Number(day) + 1;
}

export function addMonths(month: Month, monthCount: number): Month {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}
