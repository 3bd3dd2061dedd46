import type { Language } from '@fuel-card/domain/language';

export interface PdfColumn {
  title: string;
  /** In points. With a gap of 8 between columns, a table is 515 wide. */
  width: number;
  alignment?: 'left' | 'right';
}

/** `detail` is a smaller second line. */
export type PdfCell = string | { text: string; detail: string };

export interface PdfTable {
  title?: string;
  columns: PdfColumn[];
  rows: PdfCell[][];
  /** Replaces a table that has no rows. */
  emptyText: string;
}

/** An A4 report. Every string is already formatted, and is drawn as plain text. */
export interface PdfReport {
  language: Language;
  networkName: string;
  title: string;
  /** The period that the report covers. */
  subtitle: string;
  /** Whom the report is for, one line each. The first is emphasized. */
  addressLines: string[];
  /** Up to four headline figures. */
  figures: { label: string; value: string }[];
  tables: PdfTable[];
  footer: string;
}
