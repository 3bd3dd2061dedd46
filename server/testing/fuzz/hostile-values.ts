import * as fc from 'fast-check';

export const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 20270110);
/** Multiplies the number of samples. */
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);

const HOSTILE_FRAGMENTS = [
  ...['', ' ', '\0', '\ud800', '\u202e', '\u0301', '\r\n', '😀', 'İ', 'ﷺ', '٣', '０'],
  ...["'", '"', '\\', '%', '_', '?', '$1', ',', ';', '.', '-', '+', '(', '[', '{}', '<b>', '=1+1'],
  ...['__proto__', 'constructor', 'null', 'NaN', 'Infinity', '1e999', '0x10', '0', '00', '229'],
  ...['9'.repeat(20), '2027-02-30', '2027-13-01', '2000-00-00', '2999-12-31', '24:00', 'Mo-Su'],
];

export const hostileText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...HOSTILE_FRAGMENTS) },
  { weight: 3, arbitrary: fc.string({ unit: fc.constantFrom('a', '1', ...HOSTILE_FRAGMENTS) }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(...HOSTILE_FRAGMENTS).map((text) => ''.padEnd(500, text)),
  },
);

export const hostileValue = fc.oneof(
  { weight: 4, arbitrary: hostileText },
  {
    weight: 2,
    arbitrary: fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, [], {}),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

export const hostileBody = fc.oneof(
  hostileText,
  fc.constantFrom(
    '{"pin":',
    '{"__proto__":{"role":"admin"}}',
    '['.repeat(8_000) + ']'.repeat(8_000),
    `"${'a'.repeat(20_000)}"`,
  ),
);

/** `text` with a few of its ranges replaced by hostile text. */
export function createMutatedText(text) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(8), hostileText);
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (result, [start, length, insertion]) =>
          result.slice(0, start) + insertion + result.slice(start + length),
        text,
      ),
    );
}
