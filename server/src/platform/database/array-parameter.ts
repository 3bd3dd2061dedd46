import { INT64_BYTES, UUID_BYTES, writeInt64, writeUuid } from './binary-values.ts';

/** A field of a row, or a JSON column's value. */
export type ColumnValue = string | number | boolean | object | null | undefined;

const TYPE_OIDS = { bigint: 20, text: 25, json: 114, timestamptz: 1184, uuid: 2950 };
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const INT32_BYTES = 4;
const NULL_LENGTH = -1;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

type WireType = keyof typeof TYPE_OIDS;
type Element = string | number | null;

/** Any other type travels as text, which PostgreSQL then casts. */
function getWireType(columnType: string): WireType {
  return columnType in TYPE_OIDS ? (columnType as WireType) : 'text';
}

function toElement(value: ColumnValue, columnType: string): Element {
  if (value === null || value === undefined) return null;
  switch (columnType) {
    case 'bigint':
      return Number(value);
    case 'timestamptz':
      return ((value as Date).getTime() - POSTGRES_EPOCH_MS) * 1000;
    case 'json':
    case 'jsonb':
      return JSON.stringify(value);
    default:
      return (value as string | number | boolean).toString();
  }
}

function getMaxElementBytes(element: Element, wireType: WireType): number {
  if (typeof element !== 'string') return INT64_BYTES;
  return wireType === 'uuid' ? UUID_BYTES : element.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
}

/** Writes the element's length in bytes, then its value. Returns the offset after them. */
function writeElement(
  buffer: Buffer,
  element: Element,
  wireType: WireType,
  offset: number,
): number {
  if (element === null) return buffer.writeInt32BE(NULL_LENGTH, offset);
  const valueOffset = offset + INT32_BYTES;
  let byteCount: number;
  if (typeof element === 'number') byteCount = writeInt64(buffer, element, valueOffset);
  else if (wireType === 'uuid') byteCount = writeUuid(buffer, element, valueOffset);
  else byteCount = buffer.write(element, valueOffset);
  return buffer.writeInt32BE(byteCount, offset) + byteCount;
}

/** The SQL that receives the result of `encodeArray`. */
export function buildArrayPlaceholder(columnType: string): string {
  return `?::${getWireType(columnType)}[]::${columnType}[]`;
}

/**
 * Encodes one column of a batch as PostgreSQL's `array_recv` reads it. pg's own encoder writes
 * text, and escaping and parsing text takes about a tenth of a payment's time.
 */
export function encodeArray(values: readonly ColumnValue[], columnType: string): Buffer {
  const wireType = getWireType(columnType);
  const elements = values.map((value) => toElement(value, columnType));
  // One dimension, nulls allowed, the element type, the length and the first index.
  const header = [1, 1, TYPE_OIDS[wireType], elements.length, 1];
  const maxBytes = elements.reduce<number>(
    (byteCount, element) => byteCount + INT32_BYTES + getMaxElementBytes(element, wireType),
    header.length * INT32_BYTES,
  );

  const buffer = Buffer.allocUnsafe(maxBytes);
  const headerEnd = header.reduce((offset, field) => buffer.writeInt32BE(field, offset), 0);
  const arrayEnd = elements.reduce<number>(
    (offset, element) => writeElement(buffer, element, wireType, offset),
    headerEnd,
  );
  return buffer.subarray(0, arrayEnd);
}
