import { MAX_IMPORT_ROWS } from '@fuel-card/domain/import-limits';
import { chunk, mapValues } from 'es-toolkit';
import { detectDecimalSeparator, type Cell, type ColumnFormat } from './cells.ts';
import type { ImportPreview } from './contract.ts';
import { detectDateOrder } from './date-cells.ts';
import { createFileRefusal } from './file-refusal.ts';
import {
  chooseMapping,
  countFilledCells,
  findHeaderRow,
  nameColumns,
  type MappingSources,
} from './headers.ts';
import { readSheet } from './read-sheet.ts';

/** Small enough for the server to deserialize a batch in under a millisecond. */
const ROWS_PER_BATCH = 250;
const MAX_COLUMN_COUNT = 500;
const EXAMPLE_ROW_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;
const TOTALS_LABEL = /^(?:grand )?(?:totals?|totaux|somme|sum)(?: g[ée]n[ée]ral)? ?:?$/i;
const UNIT = /^(?:[-–%°]?|deg|(?:f ?cfa|cfa|xof|xaf|uv)(?:\/l)?|[([]\D*[)\]])$/i;

export interface TableRequest extends MappingSources {
  bytes: Buffer;
}

export interface TableLayout extends Pick<ImportPreview, 'columns' | 'mapping' | 'ignoredSheets'> {
  formats: Record<string, ColumnFormat>;
  /** A row of units and a row of totals. */
  skippedRowCount: number;
}

export interface TableRow {
  rowNumber: number;
  /** By field. */
  cells: Record<string, Cell>;
  /** The row is wider than the header, as after an unquoted separator. */
  hasExtraCells: boolean;
}

/** False for an empty row, and for a rule such as `-----`. */
function hasData(cells: Cell[]): boolean {
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(String(cell)));
}

/** A station may be named Total, so the label must be the row's only text. */
function isTotalsRow(cells: Cell[]): boolean {
  const [label, ...otherTexts] = cells.map(String).filter((text) => /^\p{L}/u.test(text));
  return label !== undefined && otherTexts.length === 0 && TOTALS_LABEL.test(label);
}

/** Finds the table in a file, and keeps its mapped columns. */
export function extractTable(request: TableRequest): {
  layout: TableLayout;
  rowBatches: Iterable<TableRow[]>;
} {
  const { bytes, knownHeaders } = request;
  const sheet = readSheet(bytes, knownHeaders);
  const headerIndex = findHeaderRow(sheet.rows, knownHeaders).index;
  const headerRow = sheet.rows[headerIndex] ?? [];
  const columnNames = nameColumns(headerRow.slice(0, MAX_COLUMN_COUNT));

  const dataRows = sheet.rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells }, index) => index > headerIndex && hasData(cells));
  const hasTotalsRow = isTotalsRow(dataRows.at(-1)?.cells ?? []);
  if (hasTotalsRow) dataRows.pop();
  const hasUnitsRow = dataRows[0]?.cells.every((cell) => UNIT.test(String(cell))) ?? false;
  if (hasUnitsRow) dataRows.shift();
  const skippedRowCount = Number(hasTotalsRow) + Number(hasUnitsRow);
  if (dataRows.length === 0) throw createFileRefusal('no_rows');
  if (dataRows.length > MAX_IMPORT_ROWS) throw createFileRefusal('too_many_rows');

  const mapping = chooseMapping(columnNames, request);
  const columnIndexes = mapValues(mapping, (name = '') => columnNames.indexOf(name));
  const formats = mapValues(columnIndexes, (index) => {
    const cells = dataRows.map((row) => row.cells[index] ?? '');
    return { decimalSeparator: detectDecimalSeparator(cells), dateOrder: detectDateOrder(cells) };
  });
  const columns = columnNames.map((name, index) => ({
    name,
    examples: dataRows
      .slice(0, EXAMPLE_ROW_COUNT)
      .map(({ cells }) => String(cells[index] ?? '').slice(0, MAX_EXAMPLE_LENGTH)),
  }));
  const toTableRow = ({ cells, rowNumber }: (typeof dataRows)[number]): TableRow => ({
    rowNumber,
    cells: mapValues(columnIndexes, (index) => cells[index] ?? ''),
    hasExtraCells: countFilledCells(cells.slice(headerRow.length)) > 0,
  });
  return {
    layout: { columns, mapping, formats, skippedRowCount, ignoredSheets: sheet.ignoredSheets },
    rowBatches: chunk(dataRows, ROWS_PER_BATCH)
      .values()
      .map((batch) => batch.map(toTableRow)),
  };
}
