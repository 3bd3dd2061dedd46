import { isUtf8 } from 'node:buffer';
import { gunzipSync } from 'node:zlib';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@fuel-card/domain/import-limits';
import chardet from 'chardet';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import type { Cell } from './cells.ts';
import { createFileRefusal } from './file-refusal.ts';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT, type KnownHeaders } from './headers.ts';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT;
const SAMPLE_LENGTH = 256 * 1024;
/** The empty string lets papaparse guess, which title rows can mislead. */
const DELIMITERS = ['', ';', ',', '\t'];
/** Most cells need no cleaning, which is slow. */
const CLEAN_TEXT = /^[!-~]+(?: [!-~]+)?$/;

export interface Sheet {
  /** Empty rows are kept, so that an index gives the row's number. */
  rows: Cell[][];
  ignoredSheets: string[];
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return String(value);
  if (value instanceof Date) return value.toISOString();
  if (typeof value !== 'string') return '';
  if (CLEAN_TEXT.test(value)) return value;
  return value
    .replace(/[\s\p{Cc}\u200B\u200E\u200F]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize();
}

function toCells(rows: unknown[][]): Cell[][] {
  return rows.map((row) => row.map(toCell));
}

function readCsv(bytes: Buffer, knownHeaders: KnownHeaders): Sheet {
  // chardet is too slow for a whole file, and its sample can miss a UTF-8 file's only accent.
  const encoding = isUtf8(bytes) ? 'utf-8' : chardet.detect(bytes.subarray(0, SAMPLE_LENGTH));
  const text = new TextDecoder(encoding ?? undefined).decode(bytes).replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (sample.startsWith('%PDF') || sample.slice(0, 32).includes('\0\0')) {
    throw createFileRefusal('unreadable_file');
  }

  const delimiter = maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return findHeaderRow(data, knownHeaders).matchCount;
  });
  const rows: Cell[][] = [];
  let filledRowCount = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      // An unclosed quote swallows the rows that follow it.
      if (errors.some(({ type }) => type === 'Quotes') && data.join().includes('\n')) {
        throw createFileRefusal('unclosed_quote', { rowNumber: rows.length + 1 });
      }
      const row = data.map(toCell);
      if (row.some((cell) => cell !== '')) filledRowCount += 1;
      if (filledRowCount > MAX_SHEET_ROWS) throw createFileRefusal('too_many_rows');
      rows.push(row);
    },
  });
  return { rows, ignoredSheets: [] };
}

/** A formatted but empty cell is written `<c/>`, so only a cell with a value has an end tag. */
function countFilledRows({ buffer, byteOffset, byteLength }: Uint8Array): number {
  const xml = Buffer.from(buffer, byteOffset, byteLength);
  let rowCount = 0;
  for (let offset = xml.indexOf('</c>'); offset >= 0; rowCount += 1) {
    const rowEnd = xml.indexOf('</row>', offset);
    offset = rowEnd < 0 ? rowEnd : xml.indexOf('</c>', rowEnd);
  }
  return rowCount;
}

/** Refuses before any XML is parsed. fflate never unpacks an entry beyond its declared size. */
function enforceWorkbookLimits(bytes: Buffer): void {
  let unpackedBytes = 0;
  const worksheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw createFileRefusal('content_too_large');
      return name.startsWith('xl/worksheets/');
    },
  });
  if (Object.values(worksheets).some((xml) => countFilledRows(xml) > MAX_SHEET_ROWS)) {
    throw createFileRefusal('too_many_rows');
  }
}

async function readXlsx(bytes: Buffer, knownHeaders: KnownHeaders): Promise<Sheet> {
  enforceWorkbookLimits(bytes);
  const sheets = (await readWorkbook(new Uint8Array(bytes).buffer))
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({ name: sheet, rows: toCells(data) }));
  const bestSheet = maxBy(sheets, ({ rows }) => findHeaderRow(rows, knownHeaders).matchCount);
  return {
    rows: bestSheet?.rows ?? [],
    ignoredSheets: sheets.filter((sheet) => sheet !== bestSheet).map(({ name }) => name),
  };
}

function hasSignature(bytes: Buffer, signature: Buffer): boolean {
  return bytes.subarray(0, signature.length).equals(signature);
}

/** The content decides the format, whatever the file's name. */
export async function readSheet(upload: Buffer, knownHeaders: KnownHeaders): Promise<Sheet> {
  const bytes = hasSignature(upload, GZIP_SIGNATURE)
    ? gunzipSync(upload, { maxOutputLength: MAX_IMPORT_BYTES })
    : upload;
  return hasSignature(bytes, ZIP_SIGNATURE)
    ? readXlsx(bytes, knownHeaders)
    : readCsv(bytes, knownHeaders);
}
