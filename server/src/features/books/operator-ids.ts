/** For comparing operators' transaction ids: a spreadsheet program drops their leading zeros. */
export function buildIdKeySql(expression: string): string {
  return `upper(ltrim(${expression}, '0') collate "C")`;
}
