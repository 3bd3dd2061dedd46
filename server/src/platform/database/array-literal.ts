/** A field of a row, or a JSON column's value. */
export type ColumnValue = string | number | boolean | object | null | undefined;

function quoteElement(text: string): string {
  const needsEscaping = text.includes('"') || text.includes('\\');
  return `"${needsEscaping ? text.replaceAll('\\', '\\\\').replaceAll('"', '\\"') : text}"`;
}

function formatElement(value: ColumnValue, columnType: string): string {
  if (value === null || value === undefined) return 'NULL';
  if (columnType === 'json' || columnType === 'jsonb') return quoteElement(JSON.stringify(value));
  if (typeof value === 'string') return quoteElement(value);
  return typeof value === 'object' ? (value as Date).toISOString() : String(value);
}

/**
 * Formats one column of a batch as a PostgreSQL array. Most columns repeat a value, which is then
 * formatted once: pg's own encoder took a tenth of a payment's time.
 */
export function toArrayLiteral(values: readonly ColumnValue[], columnType: string): string {
  let element = '';
  const elements = values.map((value, index) => {
    if (index === 0 || value !== values[index - 1]) element = formatElement(value, columnType);
    return element;
  });
  return `{${elements.join()}}`;
}
