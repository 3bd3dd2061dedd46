/** A field of a row, or a JSON column's value. */
export type ColumnValue = string | number | boolean | object | null | undefined;

const TYPE_OIDS = { bigint: 20, text: 25, json: 114, timestamptz: 1184, uuid: 2950 };
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const INT32_BYTES = 4;
const INT64_BYTES = 8;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

type WireType = keyof typeof TYPE_OIDS;
type Element = string | bigint | null;

/** Any other type travels as text, which PostgreSQL then casts. */
function getWireType(columnType: string): WireType {
  return columnType in TYPE_OIDS ? (columnType as WireType) : 'text';
}

function toElement(value: ColumnValue, columnType: string): Element {
  if (value === null || value === undefined) return null;
  switch (columnType) {
    case 'uuid':
      return (value as string).replaceAll('-', '');
    case 'bigint':
      return BigInt(value as number);
    case 'timestamptz':
      return BigInt((value as Date).getTime() - POSTGRES_EPOCH_MS) * 1000n;
    case 'json':
    case 'jsonb':
      return JSON.stringify(value);
    default:
      return (value as string | number | boolean).toString();
  }
}

function getMaxElementBytes(element: Element): number {
  return typeof element === 'string' ? element.length * MAX_UTF8_BYTES_PER_CODE_UNIT : INT64_BYTES;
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
  const elements = values.map((value) => toElement(value, columnType));
  // One dimension, nulls allowed, the element type, the length and the first index.
  const header = [1, 1, TYPE_OIDS[getWireType(columnType)], elements.length, 1];
  let maxBytes = header.length * INT32_BYTES;
  for (const element of elements) maxBytes += INT32_BYTES + getMaxElementBytes(element);

  const buffer = Buffer.allocUnsafe(maxBytes);
  const encoding = columnType === 'uuid' ? 'hex' : 'utf8';
  let offset = 0;
  for (const field of header) offset = buffer.writeInt32BE(field, offset);
  // Each element follows its length in bytes, which is -1 for a null.
  for (const element of elements) {
    if (element === null) {
      offset = buffer.writeInt32BE(-1, offset);
    } else if (typeof element === 'bigint') {
      offset = buffer.writeInt32BE(INT64_BYTES, offset);
      offset = buffer.writeBigInt64BE(element, offset);
    } else {
      const byteCount = buffer.write(element, offset + INT32_BYTES, encoding);
      offset = buffer.writeInt32BE(byteCount, offset) + byteCount;
    }
  }
  return buffer.subarray(0, offset);
}
