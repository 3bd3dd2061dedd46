export const INT64_BYTES = 8;
export const UUID_BYTES = 16;

const HYPHEN_CHAR_CODE = '-'.charCodeAt(0);
const INVALID_DIGIT = -1;
const HEX_DIGITS_BY_CHAR_CODE = Int8Array.from({ length: 128 }, (_, charCode) =>
  '0123456789abcdef'.indexOf(String.fromCharCode(charCode).toLowerCase()),
);

function readHexDigit(uuid: string, index: number): number {
  const digit = HEX_DIGITS_BY_CHAR_CODE[uuid.charCodeAt(index)] ?? INVALID_DIGIT;
  if (digit === INVALID_DIGIT) throw new TypeError('uuid has a non-hexadecimal digit');
  return digit;
}

/** Returns the byte count. Removing the hyphens for Buffer's decoder takes three times as long. */
export function writeUuid(buffer: Buffer, uuid: string, offset: number): number {
  let byteCount = 0;
  for (let index = 0; index < uuid.length; index += 2) {
    if (uuid.charCodeAt(index) === HYPHEN_CHAR_CODE) index += 1;
    buffer[offset + byteCount] = readHexDigit(uuid, index) * 16 + readHexDigit(uuid, index + 1);
    byteCount += 1;
  }
  if (byteCount !== UUID_BYTES) throw new TypeError(`uuid must have ${UUID_BYTES} bytes`);
  return byteCount;
}

/** Returns the byte count. `writeBigInt64BE` would allocate several BigInts for each value. */
export function writeInt64(buffer: Buffer, value: number, offset: number): number {
  if (!Number.isInteger(value)) throw new RangeError(`value ${value} is not an integer`);
  const lowHalfOffset = buffer.writeInt32BE(Math.floor(value / 2 ** 32), offset);
  // A bitwise operator keeps the low 32 bits.
  buffer.writeInt32BE(value | 0, lowHalfOffset);
  return INT64_BYTES;
}
