import { expect, test } from '@jest/globals';
import Papa from 'papaparse';
import { writeCsv } from './csv-writer.ts';

test.each([
  ['fr', '\uFEFFSèmè;-3000;-2,5;\r\n'],
  ['en', '\uFEFFSèmè,-3000,-2.5,\r\n'],
])('a file in %s has the separators that Excel expects in that language', (language, expected) => {
  expect(writeCsv([['Sèmè', -3_000, { decimal: '-2.5' }, null]], language).toString()).toBe(
    expected,
  );
});

function readBack(text) {
  return Papa.parse(writeCsv([[text]], 'fr').toString(), { delimiter: ';' }).data[0];
}

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nmore'])(
  'the text %j is not a formula',
  (text) => {
    expect(readBack(text)).toEqual([`'${text}`]);
  },
);

test('separators, quotes and line breaks stay inside their cell', () => {
  expect(readBack('a;b,"c"\nd')).toEqual(['a;b,"c"\nd']);
});

test.each([
  ['fr', 'a,=1+1', ','],
  ['en', 'a;=1+1', ';'],
  ['en', 'a;"=1+1', ';'],
])(
  "a file in %s with %j has no formula when split on the other language's separator",
  (language, text, delimiter) => {
    const cells = writeCsv([['date', text]], language)
      .toString()
      .split(delimiter);
    expect(cells.filter((cell) => /^"*=/.test(cell))).toEqual([]);
  },
);
