import { listChildren } from './xml.ts';

/** The ids of the built-in date and time formats in ECMA-376, East Asian and Thai ones included. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
/** Quoted text, a color or locale in brackets, and an escaped, spacing or fill character. */
const FORMAT_LITERAL = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;

function isDateFormat(formatCode: string): boolean {
  const symbols = formatCode.replace(FORMAT_LITERAL, '').replace(/s\.0+/i, 's');
  return /[dmyhs]/i.test(symbols) && !/[#0]/.test(symbols);
}

/** By a cell's style index, whether its number is a date. */
export function listDateStyles(stylesXml: Uint8Array): boolean[] {
  const formatCodes = new Map(
    listChildren(stylesXml, 'numFmts').map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return listChildren(stylesXml, 'cellXfs').map(({ numFmtId }) => {
    const formatCode = formatCodes.get(numFmtId);
    if (formatCode !== undefined) return isDateFormat(formatCode);
    const id = Number(numFmtId);
    return DATE_FORMAT_ID_RANGES.some(([firstId, lastId]) => id >= firstId && id <= lastId);
  });
}
