import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_IMPORT_BYTES } from '@fuel-card/domain/import-limits';
import { mapValues, Mutex } from 'es-toolkit';
import type { CellParser } from './cells.ts';
import type { ColumnMapping, ImportPreview, ImportRequest, RowError } from './contract.ts';
import type { TableLayout, TableRow } from './extract-table.ts';
import { createFileRefusal } from './file-refusal.ts';
import { runParser } from './run-parser.ts';

const MAX_LISTED_ERRORS = 50_000;
const MAX_ERROR_VALUE_LENGTH = 80;
const MAX_CELL_LENGTH = 1_000;
const TIME_SLICE_MS = 4;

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
  rememberedMapping?: ColumnMapping<FieldOf<Row>>;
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

/** One file at a time bounds the memory of a server process. */
const importMutex = new Mutex();

function parseRow<Row>(
  { rowNumber, cells, hasExtraCells }: TableRow,
  fields: FieldEntries<Row>,
  { formats }: TableLayout,
): { row: ImportedRow<Row>; errors: RowError<FieldOf<Row>>[] } {
  const values: Record<string, unknown> = { rowNumber };
  const row = values as ImportedRow<Row>;
  if (hasExtraCells) return { row, errors: [{ rowNumber, problem: 'extra_cells' }] };

  const errors: RowError<FieldOf<Row>>[] = [];
  for (const [field, { isRequired, isRequiredIfMapped, parse }] of fields) {
    const cell = cells[field] ?? '';
    if (cell === '') {
      const needsValue = isRequired === true || (isRequiredIfMapped && field in cells);
      if (needsValue) errors.push({ rowNumber, field, problem: 'empty' });
      continue;
    }
    const text = String(cell);
    const result = text.length > MAX_CELL_LENGTH ? undefined : parse(cell, formats[field] ?? {});
    if (result?.isValid) {
      values[field] = result.value;
    } else {
      const value = text.slice(0, MAX_ERROR_VALUE_LENGTH);
      errors.push({ rowNumber, field, value, problem: result?.problem ?? 'too_long' });
    }
  }
  return { row, errors };
}

async function parseFile<Row>(
  bytes: Buffer,
  requestedMapping: ColumnMapping | undefined,
  definition: ImportDefinition<Row>,
): Promise<ImportResult<Row>> {
  const fieldsByName: Record<string, ImportField<unknown>> = definition.fields;
  const fields = Object.entries(fieldsByName) as FieldEntries<Row>;
  const { layout, rows: tableRows } = await runParser({
    bytes,
    knownHeaders: mapValues(fieldsByName, ({ headers }) => headers),
    preferredMapping: requestedMapping ?? definition.rememberedMapping,
  });
  const preview: ImportPreview<FieldOf<Row>> = {
    columns: layout.columns,
    mapping: layout.mapping as ColumnMapping<FieldOf<Row>>,
    missingFields: fields
      .filter(([field, { isRequired }]) => isRequired && !layout.mapping[field])
      .map(([field]) => field),
    ignoredSheets: layout.ignoredSheets,
    validRowCount: 0,
    skippedRowCount: layout.hasTotalsRow ? 1 : 0,
    errorCount: 0,
    errors: [],
  };
  const rows: ImportedRow<Row>[] = [];
  if (preview.missingFields.length > 0) return { preview, rows };

  let sliceStartMs = performance.now();
  for (const tableRow of tableRows) {
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    const { row, errors } = parseRow<Row>(tableRow, fields, layout);
    if (definition.isSkipped?.(row)) {
      preview.skippedRowCount += 1;
      continue;
    }
    const rowError = errors.length === 0 && definition.findRowError?.(row);
    if (rowError) errors.push({ ...rowError, rowNumber: row.rowNumber });
    if (errors.length === 0) rows.push(row);
    if (preview.errorCount < MAX_LISTED_ERRORS) preview.errors.push(...errors);
    preview.errorCount += errors.length;
  }
  return { preview: { ...preview, validRowCount: rows.length }, rows };
}

/** Reads a CSV or XLSX file into typed rows, without blocking the event loop. */
export async function readImport<Row>(
  { file, mapping }: ImportRequest<FieldOf<Row>>,
  definition: ImportDefinition<Row>,
): Promise<ImportResult<Row>> {
  const bytes = Buffer.from(file.base64, 'base64');
  if (bytes.length > MAX_IMPORT_BYTES) throw createFileRefusal('file_too_large');
  await importMutex.acquire();
  try {
    return await parseFile(bytes, mapping, definition);
  } finally {
    importMutex.release();
  }
}

/** An import is all or nothing: call this before committing its rows. */
export function requireValidRows({ missingFields, errorCount }: ImportPreview): void {
  if (missingFields.length > 0 || errorCount > 0) {
    throw createFileRefusal('invalid_rows', { errorCount });
  }
}
