import { getDatabaseUrl } from '@fuel-card/dev/database-url';
import { afterAll, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { buildArrayPlaceholder, encodeArray } from './array-parameter.ts';
import { connectDatabase, queryRows } from './connection.ts';

const database = connectDatabase(getDatabaseUrl('postgres'), { poolSize: 1 });

afterAll(() => database.destroy());

const texts = fc.string({
  unit: fc.constantFrom(
    '"',
    '\\',
    ',',
    '{',
    '}',
    ' ',
    '\n',
    "'",
    '$&',
    'NULL',
    'é',
    '€',
    '⛽️',
    '🚗',
  ),
});

async function readBack(values, columnType) {
  const sql = `select unnest(${buildArrayPlaceholder(columnType)}) as value`;
  const rows = await queryRows(database, sql, [encodeArray(values, columnType)]);
  return rows.map(({ value }) => value);
}

test.each([
  ['text', texts],
  ['jsonb', fc.oneof(texts, fc.array(fc.record({ text: texts })))],
  ['json', fc.array(fc.record({ text: texts }))],
  ['uuid', fc.uuid()],
  ['integer', fc.integer()],
  ['numeric', fc.stringMatching(/^[1-9]\d{0,20}\.\d{1,6}$/)],
  ['bigint', fc.maxSafeInteger()],
  ['boolean', fc.boolean()],
  ['timestamptz', fc.integer({ min: 0, max: 4e12 }).map((epochMs) => new Date(epochMs))],
])('PostgreSQL reads any %s array back unchanged', async (columnType, arbitrary) => {
  const property = fc.asyncProperty(fc.array(fc.option(arbitrary)), async (values) => {
    expect(await readBack(values, columnType)).toEqual(values);
  });
  await fc.assert(property, { seed: 1 });
});

test.each([
  ['bigint', 1.5, 'not an integer'],
  ['integer', 1.5, 'invalid input syntax'],
  ['uuid', '0199-not-a-uuid', 'non-hexadecimal digit'],
  ['uuid', '01a2fc1a-1733-7463-b1ff', 'must have 16 bytes'],
  ['uuid', '01a2fc1a-1733-7463-b1ff-3999a4cb1d3400', 'must have 16 bytes'],
  ['timestamptz', new Date(NaN), 'not an integer'],
])('a %s array refuses %p', async (columnType, value, message) => {
  await expect(readBack([value], columnType)).rejects.toThrow(message);
});
