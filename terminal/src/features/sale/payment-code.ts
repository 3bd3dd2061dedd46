import { SHORT_CODE_LENGTH } from '@fuel-card/domain/payment-request';

const TOKEN_PATTERN = /^[0-9a-f]{32}$/;
const SHORT_CODE_PATTERN = new RegExp(`^\\d{${SHORT_CODE_LENGTH}}$`);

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
  const scannedText = text.trim().toLowerCase();
  const corrections = MISMATCHED_DIGIT_ROWS.map((row) => undoLayoutMismatch(scannedText, row));
  return [scannedText, ...corrections].find((candidate) => TOKEN_PATTERN.test(candidate));
}

/** Reads a token or a short code. */
export function parsePaymentCode(text: string): string | undefined {
  const digits = text.replace(/[\s.-]/g, '');
  return SHORT_CODE_PATTERN.test(digits) ? digits : parseToken(text);
}
