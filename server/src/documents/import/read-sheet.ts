import { isUtf8 } from 'node:buffer';
import { gunzipSync } from 'node:zlib';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@fuel-card/domain/import-limits';
import chardet from 'chardet';
import { maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { cleanCellText, type Cell } from './cells.ts';
import { createFileRefusal } from './file-refusal.ts';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT, type KnownHeaders } from './headers.ts';
import { readWorkbook, type WorkbookParts } from './xlsx/workbook.ts';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const MAX_UNPACKED_BYTES = 200 * 1024 * 1024;
const MAX_SHEET_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT;
const SAMPLE_LENGTH = 256 * 1024;
/** The empty string lets papaparse guess, which title rows can mislead. */
const DELIMITERS = ['', ';', ',', '\t'];

export interface Sheet {
  /** Empty rows are kept, so that an index gives the row's number. */
  rows: Cell[][];
  ignoredSheets: string[];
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
      const row = data.map(cleanCellText);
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
function unpackWorkbook(bytes: Buffer): WorkbookParts {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_UNPACKED_BYTES) throw createFileRefusal('content_too_large');
      return /\.(?:xml|rels)$/.test(name);
    },
  });
  if (Object.values(parts).some((xml) => countFilledRows(xml) > MAX_SHEET_ROWS)) {
    throw createFileRefusal('too_many_rows');
  }
  return parts;
}

function readXlsx(bytes: Buffer, knownHeaders: KnownHeaders): Sheet {
  const sheets = readWorkbook(unpackWorkbook(bytes)).filter(({ rows }) => rows.length > 0);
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
export function readSheet(upload: Buffer, knownHeaders: KnownHeaders): Sheet {
  const bytes = hasSignature(upload, GZIP_SIGNATURE)
    ? gunzipSync(upload, { maxOutputLength: MAX_IMPORT_BYTES })
    : upload;
  return hasSignature(bytes, ZIP_SIGNATURE)
    ? readXlsx(bytes, knownHeaders)
    : readCsv(bytes, knownHeaders);
}
