export const MIN_TRANSFER_UV = 100;
export const MAX_NOTE_LENGTH = 140;

/** How many different numbers a holder may look up or send to in 24 hours. */
export const MAX_RECIPIENTS_PER_DAY = 30;

const MAX_MASKED_WORDS = 3;
const MAX_VISIBLE_LETTERS = 2;
// A fixed width hides each word's length.
const MASK = '•••';

function maskWord(word: string): string {
  const letters = Array.from(word);
  return letters.slice(0, Math.min(MAX_VISIBLE_LETTERS, letters.length - 1)).join('') + MASK;
}

/** `Awa Dossou` becomes `Aw••• Do•••`. No word is ever shown whole. */
export function maskName(fullName: string): string {
  return fullName.normalize('NFC').trim().split(/\s+/, MAX_MASKED_WORDS).map(maskWord).join(' ');
}
