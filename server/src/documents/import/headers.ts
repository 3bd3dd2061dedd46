import { differenceBy, maxBy } from 'es-toolkit';
import { normalizeKeyword, type Cell } from './cells.ts';
import type { ColumnMapping } from './contract.ts';

/** The header is looked for in this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_COLUMN_NAME_LENGTH = 100;
/** A title such as "Date: 1 February" matches one header by chance. */
const MIN_HEADER_MATCH_COUNT = 2;

/** For each field, the headers that suggest it, best first. */
export type KnownHeaders = Record<string, readonly string[]>;

export interface MappingSources {
  knownHeaders: KnownHeaders;
  requestedMapping?: ColumnMapping;
  /** An earlier file's mapping, with all the columns that it had. */
  remembered?: { mapping: ColumnMapping; columnNames: string[] };
}

/** Also drops a unit in brackets, as in `Amount (XOF)`. */
function normalizeHeader(header: Cell): string {
  const name = String(header).slice(0, MAX_COLUMN_NAME_LENGTH);
  return normalizeKeyword(name.replace(/[([].*[)\]]/, ''));
}

export function countFilledCells(row: Cell[]): number {
  return row.filter((cell) => cell !== '').length;
}

/** The row with the most known headers, or else the first that is about as wide as the table. */
export function findHeaderRow(
  rows: Cell[][],
  knownHeaders: KnownHeaders,
): { index: number; matchCount: number } {
  const keywords = new Set(Object.values(knownHeaders).flat().map(normalizeHeader));
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({
    index,
    width: countFilledCells(row),
    matchCount: keywords.intersection(new Set(row.map(normalizeHeader))).size,
  }));
  const bestMatch = maxBy(candidates, ({ matchCount }) => matchCount);
  if (bestMatch && bestMatch.matchCount >= MIN_HEADER_MATCH_COUNT) return bestMatch;
  const tableWidth = Math.max(...candidates.map(({ width }) => width));
  const firstWideRow = candidates.find(({ width }) => width > (tableWidth * 2) / 3);
  return { index: firstWideRow?.index ?? 0, matchCount: 0 };
}

/** Gives every column a distinct name: an empty or repeated header gets its position. */
export function nameColumns(headerRow: Cell[]): string[] {
  const headers = headerRow.map((cell) =>
    String(cell).slice(0, MAX_COLUMN_NAME_LENGTH).toWellFormed(),
  );
  return headers.map((header, index) =>
    header !== '' && headers.indexOf(header) === index ? header : `${header} #${index + 1}`.trim(),
  );
}

/** Returns `mapping` with this file's spelling of each column, if the file has all of them. */
function adaptMapping(mapping: ColumnMapping, columnNames: string[]): ColumnMapping | undefined {
  const entries = Object.entries(mapping).map(([field, mappedName = '']) => {
    const columnName =
      columnNames.find((name) => name === mappedName) ??
      columnNames.find((name) => normalizeKeyword(name) === normalizeKeyword(mappedName));
    return [field, columnName] as const;
  });
  return entries.every(([, columnName]) => columnName) ? Object.fromEntries(entries) : undefined;
}

/** Adds to `mapping` a column for each field that has none, if a header suggests one. */
function completeMapping(
  mapping: ColumnMapping,
  columnNames: string[],
  knownHeaders: KnownHeaders,
): ColumnMapping {
  const freeColumns = new Map(
    columnNames.toReversed().map((name) => [normalizeHeader(name), name]),
  );
  const completedMapping = { ...mapping };
  for (const [field, headers] of Object.entries(knownHeaders)) {
    const keyword = headers.map(normalizeHeader).find((header) => freeColumns.has(header));
    if (keyword === undefined || mapping[field]) continue;
    completedMapping[field] = freeColumns.get(keyword);
    freeColumns.delete(keyword);
  }
  return completedMapping;
}

/** The requested mapping, or else the remembered one, if the file has its columns. */
export function chooseMapping(
  columnNames: string[],
  { knownHeaders, requestedMapping, remembered }: MappingSources,
): ColumnMapping {
  const mapping = requestedMapping && adaptMapping(requestedMapping, columnNames);
  if (mapping) return mapping;
  const rememberedMapping = remembered && adaptMapping(remembered.mapping, columnNames);
  if (!rememberedMapping) return completeMapping({}, columnNames, knownHeaders);
  // A column that staff left out stays out. A new one, such as a status, must not be ignored.
  const newColumnNames = differenceBy(columnNames, remembered.columnNames, normalizeKeyword);
  return completeMapping(rememberedMapping, newColumnNames, knownHeaders);
}
