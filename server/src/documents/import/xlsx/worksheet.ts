import { DAY_SECONDS } from '@fuel-card/domain/time';
import { cleanCellText, type Cell } from '../cells.ts';
import { visitXml, type Attributes } from './xml.ts';

const ESCAPED_CHARACTER = /_x([0-9A-Fa-f]{4})_/g;
/** V8 copies a shorter substring, and makes a longer one a view of the whole string. */
const MIN_SLICED_STRING_LENGTH = 13;

export interface WorkbookContext {
  sharedStrings: string[];
  dateStyles: boolean[];
  /** The instant of the serial number 0. */
  epochMs: number;
}

function unescapeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

function decodeText(text: string): string {
  const unescapedText = text.includes('_x') ? unescapeText(text) : text;
  if (unescapedText.length < MIN_SLICED_STRING_LENGTH) return cleanCellText(unescapedText);
  // A copy, because V8 keeps a whole chunk of XML in memory for as long as a substring of it lives.
  return cleanCellText(Buffer.from(unescapedText).toString());
}

export function readSharedStrings(xml: Uint8Array): string[] {
  const strings: string[] = [];
  const textRuns: string[] = [];
  visitXml(xml, {
    onClose(name, text) {
      if (name === 't') textRuns.push(text);
      // A phonetic hint is not part of the value.
      if (name === 'rPh') textRuns.pop();
      if (name === 'si') strings.push(decodeText(textRuns.splice(0).join('')));
    },
  });
  return strings;
}

/** 0 for `A7`, and 26 for `AA7`. */
function getColumnIndex(address: string): number {
  let columnNumber = 0;
  for (const character of address) {
    if (character < 'A') break;
    columnNumber = columnNumber * 26 + character.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  return columnNumber - 1;
}

function parseCell(
  value: string,
  { t: type = 'n', s: styleIndex = '0' }: Attributes,
  { sharedStrings, dateStyles, epochMs }: WorkbookContext,
): Cell {
  const isError = type === 'e';
  if (value.trim() === '' || isError) return '';
  if (type === 'b') return String(value === '1');
  if (type === 's') {
    const text = sharedStrings[Number(value)];
    if (text === undefined) throw new RangeError(`No shared string has the index ${value}`);
    return text;
  }
  const number = type === 'n' ? Number(value) : NaN;
  if (!Number.isFinite(number)) return decodeText(value);
  if (!dateStyles[Number(styleIndex)]) return number;
  return new Date(epochMs + Math.round(number * DAY_SECONDS * 1000)).toISOString();
}

/** Empty rows are kept. The others all have the width of the widest. */
export function readWorksheet(xml: Uint8Array, context: WorkbookContext): Cell[][] {
  const rows: Cell[][] = [];
  const cells: Cell[] = [];
  let cellText = '';
  let isPhoneticHint = false;
  let cellAttributes: Attributes = {};
  let [rowIndex, columnIndex, columnCount] = [-1, -1, 0];

  function addCell(): void {
    const cell = parseCell(cellText, cellAttributes, context);
    if (cell === '') return;
    if (columnIndex < cells.length) throw new RangeError(`Column ${columnIndex} is out of order`);
    while (cells.length < columnIndex) cells.push('');
    cells.push(cell);
  }

  function addRow(): void {
    if (cells.length === 0) return;
    columnCount = Math.max(columnCount, cells.length);
    while (rows.length < rowIndex) rows.push([]);
    rows.push(cells.splice(0));
  }

  // A row or a cell without the address `r` follows the previous one.
  visitXml(xml, {
    onOpen(name, attributes) {
      if (name === 'row') {
        rowIndex = attributes.r ? Number(attributes.r) - 1 : rowIndex + 1;
        columnIndex = -1;
      } else if (name === 'c') {
        columnIndex = attributes.r ? getColumnIndex(attributes.r) : columnIndex + 1;
        cellAttributes = attributes;
        cellText = '';
      } else if (name === 'rPh') {
        isPhoneticHint = true;
      }
    },
    onClose(name, text) {
      if (name === 'v' || (name === 't' && !isPhoneticHint)) cellText += text;
      else if (name === 'rPh') isPhoneticHint = false;
      else if (name === 'c') addCell();
      else if (name === 'row') addRow();
    },
  });
  for (const row of rows) while (row.length > 0 && row.length < columnCount) row.push('');
  return rows;
}
