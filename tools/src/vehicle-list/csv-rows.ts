import { isUtf8 } from 'node:buffer';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

/** Keyed by header, reduced to lower-case letters and digits: editions spell headers differently. */
export type CsvRow = Partial<Record<string, string>>;

export function parseCsvRows(bytes: Uint8Array): CsvRow[] {
  const text = new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
  const [headers = [], ...rows] = Papa.parse<string[]>(text, { skipEmptyLines: 'greedy' }).data;
  const keys = headers.map((header) => header.toLowerCase().replace(/[^a-z0-9]/g, ''));
  return rows.map((cells) =>
    Object.fromEntries(keys.map((key, index) => [key, cells[index]?.trim() ?? ''])),
  );
}

/** The rows of every CSV file in `directory`, gzipped or not. */
export function readCsvRows(directory: string): { fileName: string; row: CsvRow }[] {
  const fileNames = globSync('*.{csv,csv.gz}', { cwd: directory }).sort();
  if (fileNames.length === 0) throw new Error(`No .csv or .csv.gz file in ${directory}`);
  return fileNames.flatMap((fileName) => {
    const bytes = readFileSync(join(directory, fileName));
    const rows = parseCsvRows(fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes);
    return rows.map((row) => ({ fileName, row }));
  });
}
