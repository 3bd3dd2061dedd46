export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Lower-case words with no accents or punctuation: `Sèmè-Kpodji` becomes `seme kpodji`. */
export function normalizeSearchText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~’–—]+/g, ' ')
    .trim();
}
