import { escape, mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type Row = (string | number)[];

function buildRowXml(row: Row, rowIndex: number): string {
  const cells = row.map((value, columnIndex) => {
    const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    return typeof value === 'number'
      ? `<c r="${address}"><v>${value}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** A minimal XLSX file. Each sheet is rows of up to 26 strings or numbers. */
export function createWorkbook(rowsBySheetName: Record<string, Row[]>): Buffer {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    id: index + 1,
    name,
    rows,
  }));
  const sheetTags = sheets.map(
    ({ id, name }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationshipTags = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const files: Record<string, string> = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipTags.join('')}</Relationships>`,
  };
  for (const { id, rows } of sheets) {
    files[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet><sheetData>${rows.map(buildRowXml).join('')}</sheetData></worksheet>`;
  }
  return Buffer.from(zipSync(mapValues(files, (xml) => new Uint8Array(strToU8(xml)))));
}
