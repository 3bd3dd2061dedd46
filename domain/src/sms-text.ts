// The Latin part of the GSM 03.38 basic alphabet. One character outside it triples a message's cost.
const NON_GSM_CHARACTER = /[^A-Za-z0-9 \n@£$¥èéùìòÇØøÅå_ÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]/gu;

/** Replaces each character outside GSM-7 with its unaccented form, or drops it. */
export function toGsmText(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(NON_GSM_CHARACTER, (character) => character.normalize('NFKD'))
    .replace(NON_GSM_CHARACTER, '');
}
