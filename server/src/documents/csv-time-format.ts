/** Writes `2027-01-31 23:30`, which Excel reads as a date in every language. */
export function createCsvTimeFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
}
