import type { ParseResult } from '@fuel-card/domain/parse-result';
import { parseAmount } from '@fuel-card/domain/typed-numbers';

/** Trimmed text on one line, or a workbook's number. A workbook's date is ISO 8601 text. */
export type Cell = string | number;

/** What a column's unambiguous cells show about its other cells. */
export interface ColumnFormat {
  decimalSeparator?: string;
  dateOrder?: 'day_first' | 'month_first';
}

/** Never receives an empty cell. */
export type CellParser<Value> = (cell: Cell, format: ColumnFormat) => ParseResult<Value, string>;

const CURRENCY_UNIT = /^(?:f\s?cfa|cfa|xof|xaf|uv)\s?|\s?(?:f\s?cfa|cfa|xof|xaf|uv|francs?|f)$/gi;
const EXPONENT_NOTATION = /^[+-]?\d+(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
const ROUNDED_IDENTIFIER = /^\d(?:[.,]\d+)?e\+\d+$/i;
/** Most identifiers have no format to undo. */
const PLAIN_IDENTIFIER = /^[\w-]+$/;
const GROUPED_DIGITS = /^\d{1,3}([ ,.])\d{3}(?:\1\d{3})*$/;
const ZERO_FRACTION = /[.,](?:0{1,2}|0{4,})$|(?<=\d{4})[.,]000$/;
/** Spreadsheet programs keep 15 significant digits. */
const MAX_EXACT_CELL_NUMBER = 1e15;
/** Most cells need no cleaning, which is slow. */
const CLEAN_TEXT = /^[!-~À-ÿ]+(?: [!-~À-ÿ]+)?$/;

export function cleanCellText(text: string): string {
  if (CLEAN_TEXT.test(text)) return text;
  return text
    .replace(/[\s\p{Cc}\u200B\u200E\u200F]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize();
}

export function acceptCell<Value>(value: Value): ParseResult<Value, never> {
  return { isValid: true, value };
}

export function refuseCell(problem: string): ParseResult<never, string> {
  return { isValid: false, problem };
}

/** For comparing headers and keywords: no accents, letter case, spaces or punctuation. */
export function normalizeKeyword(cell: Cell): string {
  return String(cell)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function normalizeNumberText(cell: Cell): string {
  return String(cell).normalize('NFKC').replace('−', '-').replace(/^\+/, '');
}

export function createTextParser(maxLength: number): CellParser<string> {
  return (cell) =>
    String(cell).length > maxLength ? refuseCell('too_long') : acceptCell(String(cell));
}

/** Reads one of several spellings, each given as `normalizeKeyword` returns it. */
export function createKeywordParser<Value extends string>(
  keywords: Record<Value, string[]>,
  problem: string,
): CellParser<Value> {
  const values = new Map(
    Object.entries<string[]>(keywords).flatMap(([value, spellings]) =>
      spellings.map((spelling) => [spelling, value as Value]),
    ),
  );
  return (cell) => {
    const value = values.get(normalizeKeyword(cell));
    return value === undefined ? refuseCell(problem) : acceptCell(value);
  };
}

/** Reads an identifier, undoing the number formats that a spreadsheet program applies to digits. */
export function createIdentifierParser(maxLength: number): CellParser<string> {
  const parseText = createTextParser(maxLength);
  return (cell, format) => {
    const isRounded =
      typeof cell === 'number' ? cell >= MAX_EXACT_CELL_NUMBER : ROUNDED_IDENTIFIER.test(cell);
    if (isRounded) return refuseCell('rounded_identifier');
    if (PLAIN_IDENTIFIER.test(String(cell))) return parseText(cell, format);
    const text = String(cell)
      .normalize('NFKC')
      .replace(/^'|^="(.*)"$/, '$1')
      .replace(/^([\d ,.]+)[.,]00?$/, '$1');
    return parseText(GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : text, format);
  };
}

/** Reads a whole, non-negative amount: `5 000`, `5,000.00`, `5.000 FCFA` or `5E+3`. */
export const parseAmountCell: CellParser<number> = (cell, { decimalSeparator }) => {
  const text = normalizeNumberText(cell).replace(CURRENCY_UNIT, '');
  if (/^[-(]\s?\d/.test(text)) return refuseCell('negative');
  if (typeof cell === 'number' || EXPONENT_NOTATION.test(text)) {
    const value = Number(text.replace(',', '.'));
    return Number.isInteger(value) ? parseAmount(String(value)) : refuseCell('has_decimals');
  }
  const loneSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1];
  if (loneSeparator && loneSeparator === decimalSeparator) return refuseCell('ambiguous_number');
  return parseAmount(text.replace(ZERO_FRACTION, ''));
};

/** Reads a signed measurement such as a latitude, rounded to `decimalCount`. Not for money. */
export function createDecimalParser(limits: {
  min: number;
  max: number;
  decimalCount: number;
}): CellParser<string> {
  return (cell) => {
    const text = normalizeNumberText(cell).replace(/\s?°$/, '').replace(',', '.');
    if (!/^-?(?:\d+\.?\d*|\.\d+)$/.test(text) && !EXPONENT_NOTATION.test(text)) {
      return refuseCell('not_a_number');
    }
    const value = Number(text);
    if (value < limits.min || value > limits.max) return refuseCell('out_of_range');
    return acceptCell(value.toFixed(limits.decimalCount));
  };
}

/** The separator of the first cell in which it cannot be grouping thousands. */
export function detectDecimalSeparator(cells: Cell[]): string | undefined {
  for (const cell of cells) {
    if (typeof cell === 'number' || !(cell.includes('.') || cell.includes(','))) continue;
    const match = /\d([.,])(?:\d{1,2}|\d{4,})$|(?:^0|\d{4})([.,])\d{3}$/.exec(cell);
    if (match) return match[1] ?? match[2];
  }
  return undefined;
}
