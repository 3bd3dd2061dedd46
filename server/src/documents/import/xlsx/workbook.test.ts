import { expect, test } from '@jest/globals';
import { mapValues } from 'es-toolkit';
import { readWorkbook } from './workbook.ts';

/** Style 1 has the built-in date format, and style 2 has `formatCode`. */
function readRows(rowsXml, { stringsXml = '', formatCode = 'General', date1904 = '0' } = {}) {
  const files = {
    'xl/workbook.xml': `<workbook><workbookPr date1904="${date1904}"/>
      <sheets><sheet name="Lines" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="rId1" Target="/xl/worksheets/sheet1.xml"/></Relationships>`,
    'xl/sharedStrings.xml': `<sst>${stringsXml}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode='${formatCode}'/></numFmts>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  return readWorkbook(mapValues(files, (xml) => Buffer.from(xml)))[0].rows;
}

function readCell(cellXml, options?) {
  return readRows(`<row>${cellXml}</row>`, options)[0][0];
}

test('a shared string is its runs without the phonetic hint', () => {
  const stringsXml =
    '<si><t/></si><si><r><t>Porto</t></r><r><t>-Novo</t></r><rPh><t>x</t></rPh></si>';

  expect(readCell('<c t="s"><v>1</v></c>', { stringsXml })).toBe('Porto-Novo');
});

test('entities and escaped characters are decoded', () => {
  expect(readCell('<c t="inlineStr"><is><t>A &amp;_x000D_B</t></is></c>')).toBe('A & B');
});

test('a character that spans two chunks is decoded', () => {
  const text = '€'.repeat(40_000);

  expect(readCell(`<c t="inlineStr"><is><t>${text}</t></is></c>`)).toBe(text);
});

test('a formula gives its stored result', () => {
  expect(readCell('<c><f>2*2500</f><v>5000</v></c>')).toBe(5000);
});

test('elements may have a namespace prefix', () => {
  expect(readRows('<x:row><x:c><x:v>7</x:v></x:c></x:row>')).toEqual([[7]]);
});

test('omitted rows and cells keep their positions', () => {
  const rowsXml = '<row r="1"><c r="A1"><v>1</v></c></row><row r="3"><c r="C3"><v>2</v></c></row>';

  expect(readRows(rowsXml)).toEqual([[1, '', ''], [], ['', '', 2]]);
});

test.each([
  ['dd/mm/yyyy\\ hh:mm:ss.000', '2027-01-31T12:00:00.000Z'],
  ['#,##0\\ "francs";[Red]\\-#,##0', 46418.5],
  ['General', 46418.5],
])('a number with the format %s is read as %s', (formatCode, expected) => {
  expect(readCell('<c s="2"><v>46418.5</v></c>', { formatCode })).toBe(expected);
});

test('a date follows the 1904 system if the workbook uses it', () => {
  expect(readCell('<c s="1"><v>44956</v></c>', { date1904: '1' })).toBe('2027-01-31T00:00:00.000Z');
});

test('a cell that names a missing shared string is an error', () => {
  expect(() => readCell('<c t="s"><v>3</v></c>')).toThrow('No shared string has the index 3');
});
