// Not read-excel-file, which keeps several copies of a sheet's XML: over 300 MB for 100,000 rows.
import { posix } from 'node:path';
import type { Cell } from '../cells.ts';
import { SERIAL_EPOCH_MS } from '../date-cells.ts';
import { listDateStyles } from './date-styles.ts';
import { readSharedStrings, readWorksheet } from './worksheet.ts';
import { listChildren, type Attributes } from './xml.ts';

const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

/** The unpacked files of an XLSX archive, by path. */
export type WorkbookParts = Record<string, Uint8Array>;

/** `target` is relative to the workbook's directory, or absolute. */
function findPart(parts: WorkbookParts, target: string): Uint8Array | undefined {
  return parts[posix.resolve('/xl', target).slice(1)];
}

function getPart(parts: WorkbookParts, target = ''): Uint8Array {
  const part = findPart(parts, target);
  if (!part) throw new Error(`The workbook has no part at ${target}`);
  return part;
}

function getRelationshipId(sheet: Attributes): string | undefined {
  return Object.entries(sheet).find(([name]) => name.endsWith(':id'))?.[1];
}

export function readWorkbook(parts: WorkbookParts): { name: string; rows: Cell[][] }[] {
  const workbookXml = getPart(parts, 'workbook.xml');
  const relationships = listChildren(getPart(parts, '_rels/workbook.xml.rels'), 'Relationships');
  function findPartOfType(type: string): Uint8Array | undefined {
    const target = relationships.find(({ Type }) => Type?.endsWith(`/${type}`))?.Target;
    return findPart(parts, target ?? `${type}.xml`);
  }

  const sharedStringsXml = findPartOfType('sharedStrings');
  const stylesXml = findPartOfType('styles');
  const startsIn1904 = listChildren(workbookXml, 'workbook').some(
    ({ date1904 }) => date1904 === '1' || date1904 === 'true',
  );
  const context = {
    sharedStrings: sharedStringsXml ? readSharedStrings(sharedStringsXml) : [],
    dateStyles: stylesXml ? listDateStyles(stylesXml) : [],
    epochMs: startsIn1904 ? EPOCH_1904_MS : SERIAL_EPOCH_MS,
  };
  return listChildren(workbookXml, 'sheets').map((sheet) => {
    const target = relationships.find(({ Id }) => Id === getRelationshipId(sheet))?.Target;
    return { name: sheet.name ?? '', rows: readWorksheet(getPart(parts, target), context) };
  });
}
