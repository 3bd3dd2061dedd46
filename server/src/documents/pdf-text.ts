// Letters of West African alphabets that Barlow lacks, each above its nearest Latin letter.
const MISSING_LETTERS = 'ɓƁɖƉɗƊɛƐɣƔɩƖƙƘɲƝɔƆʋƲƴƳṣṢ';
const NEAREST_LETTERS = 'bBdDdDeEgGiIkKnNoOvVyYsS';

const MISSING_LETTER_PATTERN = new RegExp(`[${MISSING_LETTERS}]`, 'gu');

/** Replaces what the font would draw as a box, and drops emoji. */
export function toPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll('\u202F', '\u00A0')
    .replace(/\p{RGI_Emoji}/gv, '')
    .replace(MISSING_LETTER_PATTERN, (letter) =>
      NEAREST_LETTERS.charAt(MISSING_LETTERS.indexOf(letter)),
    );
}
