import { getDatabaseUrl } from '@fuel-card/dev/database-url';
import { afterAll, expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { toArrayLiteral } from './array-literal.ts';
import { connectDatabase, queryRows } from './connection.ts';

const database = connectDatabase(getDatabaseUrl('postgres'), { poolSize: 1 });

afterAll(() => database.destroy());

const texts = fc.string({
  unit: fc.constantFrom('"', '\\', ',', '{', '}', ' ', '\n', "'", '$&', 'NULL', 'é'),
});

test.each([
  ['text', texts],
  ['jsonb', fc.oneof(texts, fc.array(fc.record({ text: texts })))],
  ['bigint', fc.maxSafeInteger()],
  ['boolean', fc.boolean()],
  ['timestamptz', fc.integer({ min: 0, max: 4e12 }).map((epochMs) => new Date(epochMs))],
])('PostgreSQL reads any %s array back unchanged', async (columnType, arbitrary) => {
  const property = fc.asyncProperty(fc.array(fc.option(arbitrary)), async (values) => {
    const sql = `select unnest(?::${columnType}[]) as value`;
    const rows = await queryRows(database, sql, [toArrayLiteral(values, columnType)]);
    expect(rows.map(({ value }) => value)).toEqual(values);
  });
  await fc.assert(property, { seed: 1 });
});
