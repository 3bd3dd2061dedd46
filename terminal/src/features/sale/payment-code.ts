import { PASS_CODE_LENGTH, PASS_TOKEN_LENGTH } from '@fuel-card/domain/pass';
import { formatDigitGroups } from '@fuel-card/domain/format';
import { SHORT_CODE_LENGTH } from '@fuel-card/domain/payment-request';

const TOKEN_PATTERN = new RegExp(`^(?:[0-9a-f]{32}|[0-9a-f]{${PASS_TOKEN_LENGTH}})$`);

/** What the digits 0 to 9 become when a scanner types QWERTY into AZERTY, and the reverse. */
const MISMATCHED_DIGIT_ROWS = ['à&é"\'(-è_ç', ')!@#$%^&*('];

function undoLayoutMismatch(text: string, digitRow: string): string {
  const characters = Array.from(text, (character) =>
    digitRow.includes(character) ? String(digitRow.indexOf(character)) : character,
  );
  // The two layouts also swap A and Q.
  return characters.join('').replaceAll('q', 'a');
}

/** Reads the token of a QR code, as a camera, a keyboard-style scanner or a paste gives it. */
export function parseToken(text: string): string | undefined {
  const scannedText = text.replace(/\s/g, '').toLowerCase();
  const corrections = MISMATCHED_DIGIT_ROWS.map((row) => undoLayoutMismatch(scannedText, row));
  return [scannedText, ...corrections].find((candidate) => TOKEN_PATTERN.test(candidate));
}

function parseDigits(text: string, digitCount: number): string | undefined {
  const digits = text.replace(/[\s.-]/g, '');
  return /^\d+$/.test(digits) && digits.length === digitCount ? digits : undefined;
}

/** Groups a code's digits in fours as they are typed. Any other text stays as it is. */
export function groupCodeDigits(text: string): string {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) ? formatDigitGroups(digits) : text;
}

export function parsePassCode(text: string): string | undefined {
  return parseDigits(text, PASS_CODE_LENGTH);
}

/** Reads the token or the digits of a payment or of a fuel pass. */
export function parsePaymentCode(text: string): string | undefined {
  return parseDigits(text, SHORT_CODE_LENGTH) ?? parsePassCode(text) ?? parseToken(text);
}

/** `code` comes from `parsePaymentCode`. */
export function isPassCode(code: string): boolean {
  return code.length === PASS_TOKEN_LENGTH || code.length === PASS_CODE_LENGTH;
}
