import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@fuel-card/domain/import-limits';
import { describe, expect, test } from '@jest/globals';
import { zipSync } from 'fflate';
import { createWorkbook } from '../../../testing/workbook.ts';
import { extractTable } from './extract-table.ts';
import { readImport } from './read-import.ts';

const knownHeaders = { name: ['nom', 'name'], amount: ['montant', 'amount'] };

function readTable(content) {
  const request = { bytes: Buffer.from(content), knownHeaders };
  const { layout, rowBatches } = extractTable(request);
  return { layout, rows: [...rowBatches].flat() };
}

function readCells(content) {
  return readTable(content).rows.map(({ cells }) => cells);
}

function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ refusal: { reason } });
}

function expectTableRefusal(content, reason) {
  const refusal = expect.objectContaining({ reason });
  expect(() => readTable(content)).toThrow(expect.objectContaining({ refusal }));
}

describe('CSV', () => {
  const TEXT = 'Nom;Montant\nSèmè Marché;1,5\n';

  test.each([
    ['semicolons', TEXT],
    ['commas and quotes', 'Name,Amount\n"Sèmè Marché","1,5"'],
    ['tabs', TEXT.replaceAll(';', '\t')],
    ['a byte order mark', `\uFEFF${TEXT}`],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['decomposed accents', TEXT.normalize('NFD')],
    ['mixed line ends', TEXT.replace('\n', '\r\n')],
    ['title rows', `Export, janvier, 2027\nMontant: 12\n\n${TEXT}`],
    ['a row of units', TEXT.replace('\n', '\n-;FCFA\n')],
    ['a row of dashes', `${TEXT}-----;-----\n`],
    ['gzip compression', gzipSync(TEXT)],
    ['a separator line', `sep=;\n${TEXT}`],
    ['empty rows and a total', `${TEXT};\n\nTotal;1,5\n;\n`],
    ['other header spellings', ' MONTANT (XOF) ;Note; nom\n1,5;x; Sèmè  Marché '],
  ])('a file with %s gives the same cells', (_, content) => {
    expect(readCells(content)).toEqual([{ name: 'Sèmè Marché', amount: '1,5' }]);
  });

  test('rows are numbered as a spreadsheet shows them', () => {
    const { rows } = readTable('Title\n\nName,Amount\n"A\nB",1\n\nC,2');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  test('a last row named Total is kept if it has other text', () => {
    expect(readCells('Name,City,Amount\nTotal,Cotonou,750')).toHaveLength(1);
  });

  test('a row that an unquoted separator widened is flagged', () => {
    const { rows } = readTable('Name,Amount\nA,5,000');
    expect(rows).toMatchObject([{ hasExtraCells: true }]);
  });

  test('empty and repeated headers get distinct names', () => {
    const { layout } = readTable('Name,,Amount,Amount\nA,B,1,2');
    expect(layout.columns.map(({ name }) => name)).toEqual(['Name', '#2', 'Amount', 'Amount #4']);
  });

  test.each([
    ['no_rows', ''],
    ['no_rows', 'Name,Amount\n'],
    ['unclosed_quote', 'Name,Amount\n"A,1\nB,2\n'],
    ['unreadable_file', '%PDF-1.7\n1 0 obj'],
  ])('%s is the refusal for %j', (reason, content) => expectTableRefusal(content, reason));

  test('a file past the row limit is refused', () =>
    expectTableRefusal(`Name,Amount\n${'A\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 'too_many_rows'));
});

describe('XLSX', () => {
  test('the sheet with the known headers is read, and the others are named', () => {
    const workbook = createWorkbook({
      Cover: [['January']],
      Lines: [['Title'], [], ['Nom', 'Montant'], ['Sèmè', 1.125]],
    });
    const { rows, layout } = readTable(workbook);
    expect(rows).toMatchObject([{ rowNumber: 4, cells: { name: 'Sèmè', amount: 1.125 } }]);
    expect(layout.ignoredSheets).toEqual(['Cover']);
  });

  test('a small file that declares a huge content is refused', () => {
    const archive = Buffer.from(
      zipSync({ 'xl/sharedStrings.xml': new Uint8Array(randomBytes(300_000)) }),
    );
    // The unpacked size is 24 bytes into an entry of the ZIP central directory.
    archive.writeUInt32LE(300_000_000, archive.lastIndexOf('PK\x01\x02') + 24);
    expectTableRefusal(archive, 'content_too_large');
  });
});

describe('through the parser process', () => {
  function importBytes(bytes) {
    return readImport({ file: { name: 'file', base64: bytes.toString('base64') } }, { fields: {} });
  }

  test('a truncated workbook is unreadable', () =>
    expectRefusal(
      importBytes(createWorkbook({ Lines: [['Nom']] }).subarray(0, 200)),
      'unreadable_file',
    ));

  test('compression does not lift the size limit', () =>
    expectRefusal(importBytes(gzipSync(Buffer.alloc(MAX_IMPORT_BYTES + 1))), 'file_too_large'));

  test('a file past the size limit is refused', () =>
    expectRefusal(importBytes(Buffer.alloc(MAX_IMPORT_BYTES + 1)), 'file_too_large'));
});
