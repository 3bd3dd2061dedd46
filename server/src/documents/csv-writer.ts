import type { Language, Localized } from '@fuel-card/domain/language';
import Papa from 'papaparse';

/** A string is text, a number is an integer, and `decimal` is an exact decimal such as `2.5`. */
export type CsvCell = string | number | { decimal: string } | null;

// Excel splits a file on the list separator of its own locale.
const DIALECTS: Localized<{ delimiter: string; decimalSeparator: string }> = {
  fr: { delimiter: ';', decimalSeparator: ',' },
  en: { delimiter: ',', decimalSeparator: '.' },
};

// Without it, Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)(?:[\t\r]|\s*[=+\-@])/;

/** In the other language's Excel, a separator inside a text starts a new cell, quoted or not. */
const EMBEDDED_FORMULA_PATTERN = /[,;\r\n](?=["\s]*=|"*[+\-@])/g;

function formatCell(cell: CsvCell, language: Language): string | number | null {
  if (typeof cell === 'string') return cell.replace(EMBEDDED_FORMULA_PATTERN, "$&'");
  if (typeof cell === 'number' || cell === null) return cell;
  return cell.decimal.replace('.', DIALECTS[language].decimalSeparator);
}

export function writeCsv(rows: CsvCell[][], language: Language): Buffer {
  const values = rows.map((row) => row.map((cell) => formatCell(cell, language)));
  const { delimiter } = DIALECTS[language];
  const text = Papa.unparse(values, { delimiter, escapeFormulae: FORMULA_PATTERN });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}

/** One row for each record, in the order of `columns`. An absent field is an empty cell. */
export function writeCsvRecords<Column extends string>(
  columns: readonly Column[],
  records: Partial<Record<NoInfer<Column>, CsvCell>>[],
  language: Language,
): Buffer {
  const rows = records.map((record) => columns.map((column) => record[column] ?? null));
  return writeCsv(rows, language);
}
