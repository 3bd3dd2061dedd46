import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_IMPORT_BYTES } from '@fuel-card/domain/import-limits';
import type { ParseResult } from '@fuel-card/domain/parse-result';
import { mapValues, memoize } from 'es-toolkit';
import { refuseCell, type Cell, type CellParser } from './cells.ts';
import type { ImportPreview, ImportRequest, RowError } from './contract.ts';
import type { TableLayout, TableRow } from './extract-table.ts';
import { createFileRefusal } from './file-refusal.ts';
import type { MappingSources } from './headers.ts';
import { runParser } from './run-parser.ts';

const MAX_LISTED_ERRORS = 50_000;
const MAX_ERROR_VALUE_LENGTH = 80;
const MAX_CELL_LENGTH = 1_000;
/** A payment takes many turns of the event loop, and waits for a slice in each of them. */
const TIME_SLICE_MS = 0.5;

export interface ImportField<Value> {
  /** The headers that suggest this field, best first. Case, accents and punctuation are ignored. */
  headers: readonly string[];
  /** A required field needs a column, and a value in every row. Others may be undefined. */
  isRequired?: boolean;
  /** The column is optional, but an empty cell in it has no safe meaning. */
  isRequiredIfMapped?: boolean;
  parse: CellParser<Value>;
}

type FieldOf<Row> = keyof Row & string;

export type ImportedRow<Row> = Row & { rowNumber: number };

export interface ImportDefinition<Row> {
  fields: { [Field in keyof Row]-?: ImportField<Row[Field]> };
  /** Used when the request has no mapping, if the file has all of its columns. */
  remembered?: MappingSources['remembered'];
  /** Leaves a row out, whatever its errors. It receives the cells that could be parsed. */
  isSkipped?: (row: Partial<Row>) => boolean;
  /** A rule across fields or rows. It receives, in order, each row whose cells are all valid. */
  findRowError?: (row: ImportedRow<Row>) => Omit<RowError<FieldOf<Row>>, 'rowNumber'> | undefined;
}

export interface ImportResult<Row> {
  preview: ImportPreview<FieldOf<Row>>;
  /** The valid rows. */
  rows: ImportedRow<Row>[];
}

type FieldEntries<Row> = [FieldOf<Row>, ImportField<unknown>][];

interface ColumnReader<Row> {
  field: FieldOf<Row>;
  needsValue: boolean;
  parseCell: (cell: Cell) => ParseResult<unknown, string>;
}

/** Most columns repeat a few values, so a reader caches its results. It serves one batch. */
function createColumnReaders<Row>(
  fields: FieldEntries<Row>,
  { mapping, formats }: TableLayout,
): ColumnReader<Row>[] {
  return fields.map(([field, { isRequired = false, isRequiredIfMapped = false, parse }]) => ({
    field,
    needsValue: isRequired || (isRequiredIfMapped && field in mapping),
    parseCell: memoize((cell: Cell) =>
      String(cell).length > MAX_CELL_LENGTH
        ? refuseCell('too_long')
        : parse(cell, formats[field] ?? {}),
    ),
  }));
}

function parseRow<Row>(
  { rowNumber, cells, hasExtraCells }: TableRow,
  readers: ColumnReader<Row>[],
): { row: ImportedRow<Row>; errors: RowError<FieldOf<Row>>[] } {
  const values: Record<string, unknown> = { rowNumber };
  const row = values as ImportedRow<Row>;
  if (hasExtraCells) return { row, errors: [{ rowNumber, problem: 'extra_cells' }] };

  const errors: RowError<FieldOf<Row>>[] = [];
  for (const { field, needsValue, parseCell } of readers) {
    const cell = cells[field] ?? '';
    if (cell === '') {
      if (needsValue) errors.push({ rowNumber, field, problem: 'empty' });
      continue;
    }
    const result = parseCell(cell);
    if (result.isValid) {
      values[field] = result.value;
    } else {
      const value = String(cell).slice(0, MAX_ERROR_VALUE_LENGTH);
      errors.push({ rowNumber, field, value, problem: result.problem });
    }
  }
  return { row, errors };
}

/**
 * Reads a CSV or XLSX file without blocking the event loop, and passes its valid rows to
 * `handleRows` a few hundred at a time.
 */
export async function streamImport<Row>(
  { file, mapping: requestedMapping }: ImportRequest<FieldOf<Row>>,
  definition: ImportDefinition<Row>,
  handleRows: (rows: ImportedRow<Row>[]) => unknown,
): Promise<ImportPreview<FieldOf<Row>>> {
  const bytes = Buffer.from(file.base64, 'base64');
  if (bytes.length > MAX_IMPORT_BYTES) throw createFileRefusal('file_too_large');
  const fieldsByName: Record<string, ImportField<unknown>> = definition.fields;
  const fields = Object.entries(fieldsByName) as FieldEntries<Row>;
  const counts = { validRowCount: 0, skippedRowCount: 0, errorCount: 0 };
  const listedErrors: RowError<FieldOf<Row>>[] = [];

  /** Counts the row, and returns it if it is to be imported. */
  function checkRow(
    tableRow: TableRow,
    readers: ColumnReader<Row>[],
  ): ImportedRow<Row> | undefined {
    const { row, errors } = parseRow<Row>(tableRow, readers);
    if (definition.isSkipped?.(row)) {
      counts.skippedRowCount += 1;
      return undefined;
    }
    const rowError = errors.length === 0 && definition.findRowError?.(row);
    if (rowError) errors.push({ ...rowError, rowNumber: row.rowNumber });
    if (errors.length === 0) {
      counts.validRowCount += 1;
      return row;
    }
    if (listedErrors.length < MAX_LISTED_ERRORS) listedErrors.push(...errors);
    counts.errorCount += errors.length;
    return undefined;
  }

  async function checkBatch(tableRows: TableRow[], layout: TableLayout): Promise<void> {
    const rows: ImportedRow<Row>[] = [];
    const readers = createColumnReaders<Row>(fields, layout);
    let sliceStartMs = performance.now();
    for (const tableRow of tableRows) {
      const row = checkRow(tableRow, readers);
      if (row) rows.push(row);
      if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    handleRows(rows);
  }

  const knownHeaders = mapValues(fieldsByName, ({ headers }) => headers);
  const { remembered } = definition;
  const layout = await runParser({ bytes, knownHeaders, requestedMapping, remembered }, checkBatch);
  counts.skippedRowCount += layout.skippedRowCount;
  return {
    columns: layout.columns,
    mapping: layout.mapping,
    missingFields: fields
      .filter(([field, { isRequired }]) => isRequired && !layout.mapping[field])
      .map(([field]) => field),
    ignoredSheets: layout.ignoredSheets,
    ...counts,
    errors: listedErrors,
  };
}

/** Like `streamImport`, with all the valid rows in one array. */
export async function readImport<Row>(
  request: ImportRequest<FieldOf<Row>>,
  definition: ImportDefinition<Row>,
): Promise<ImportResult<Row>> {
  const rows: ImportedRow<Row>[] = [];
  const preview = await streamImport(request, definition, (batch) => rows.push(...batch));
  return { preview, rows };
}

/** An import is all or nothing: call this before committing its rows. */
export function requireValidRows({ missingFields, errorCount }: ImportPreview): void {
  if (missingFields.length > 0 || errorCount > 0) {
    throw createFileRefusal('invalid_rows', { errorCount });
  }
}
