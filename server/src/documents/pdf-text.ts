/** Anything but Western European text, such as the ɔ and ɖ of West African names. */
const BEYOND_BARLOW_PATTERN = /[^\n -~\u00A0-ÿŒœŸ–—‘’“”•…€−]/u;

export interface PdfText {
  text: string;
  font: 'Barlow' | 'NotoSans';
}

/** Picks a font that has the text's letters, and drops emoji, which neither has. */
export function toPdfText(source: string): PdfText {
  const text = source
    .normalize('NFC')
    .replaceAll('\u202F', '\u00A0')
    .replace(/\p{RGI_Emoji}/gv, '');
  return { text, font: BEYOND_BARLOW_PATTERN.test(text) ? 'NotoSans' : 'Barlow' };
}
