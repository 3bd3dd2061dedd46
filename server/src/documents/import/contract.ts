/** The column that feeds each field, by its name in `ImportPreview.columns`. */
export type ColumnMapping<Field extends string = string> = Partial<Record<Field, string>>;

/** The server keeps no upload: the preview and the commit each carry the file. */
export interface ImportRequest<Field extends string = string> {
  /** The bytes may be compressed with gzip. */
  file: { name: string; base64: string };
  /** If absent, the server suggests one. */
  mapping?: ColumnMapping<Field>;
}

/** The `reason` of a refusal that concerns the whole file. */
export type FileProblem =
  | 'file_too_large'
  | 'too_many_rows'
  | 'content_too_large'
  | 'unreadable_file'
  | 'unclosed_quote'
  | 'no_rows'
  | 'invalid_rows';

export interface RowError<Field extends string = string> {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  problem: string;
  field?: Field;
  value?: string;
}

export interface ImportColumn {
  name: string;
  examples: string[];
}

export interface ImportPreview<Field extends string = string> {
  columns: ImportColumn[];
  mapping: ColumnMapping<Field>;
  /** The required fields that have no column. Rows are checked only once this is empty. */
  missingFields: Field[];
  /** The workbook's other sheets that hold data. */
  ignoredSheets: string[];
  validRowCount: number;
  /** Rows of units or totals, and the rows that the import's own rule leaves out. */
  skippedRowCount: number;
  errorCount: number;
  /** The first errors, in row order. */
  errors: RowError<Field>[];
}
