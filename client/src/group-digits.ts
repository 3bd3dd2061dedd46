import { formatNumber } from '@fuel-card/domain/format';

/**
 * Groups with spaces in both languages: after a deletion, `10,00` could not be told from a typed
 * decimal. Text with any other character stays as typed, for `parseAmount` to judge.
 */
export function groupDigits(text: string): string {
  const digits = text.replace(/\s/g, '');
  // A leading zero stays, so that replacing the first digit of `5 000` keeps the zeros.
  return /^[1-9]\d*$/.test(digits) ? formatNumber(digits, 'fr') : text.trim();
}
