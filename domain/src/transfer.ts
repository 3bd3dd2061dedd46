export const MIN_TRANSFER_UV = 100;
export const MAX_NOTE_LENGTH = 140;

/** How many different numbers a holder may look up or send to in 24 hours. */
export const MAX_RECIPIENTS_PER_DAY = 30;

const MAX_MASKED_WORDS = 3;
const MASK = '•••';

/** `Awa Dossou` becomes `A••• D•••`. The mask has a fixed width, which hides each word's length. */
export function maskName(fullName: string): string {
  const initials = fullName
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => Array.from(word).slice(0, 1));
  return initials
    .slice(0, MAX_MASKED_WORDS)
    .map((initial) => initial.toUpperCase() + MASK)
    .join(' ');
}
