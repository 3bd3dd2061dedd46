import Big from 'big.js';
import type { Language, Localized } from './language.ts';

const NO_BREAK_SPACE = '\u00A0';

// Not Intl.NumberFormat: its French separator differs between engines, and many fonts lack U+202F.
const SEPARATORS: Localized<{ group: string; decimal: string }> = {
  fr: { group: NO_BREAK_SPACE, decimal: ',' },
  en: { group: ',', decimal: '.' },
};

/** Formats an integer or an exact decimal string, without trailing zeros. */
export function formatNumber(value: number | string, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const [integerPart = '', fractionPart] = new Big(value).toFixed().split('.');
  const groupedPart = integerPart.replace(/\B(?=(?:\d{3})+$)/g, group);
  return fractionPart ? groupedPart + decimal + fractionPart : groupedPart;
}

export function formatUv(amountUv: number, language: Language): string {
  return `${formatNumber(amountUv, language)}${NO_BREAK_SPACE}UV`;
}

export function formatLitres(litres: string, language: Language): string {
  return `${formatNumber(litres, language)}${NO_BREAK_SPACE}L`;
}

/** Keeps the digits of a code, in groups of four for reading aloud. */
export function formatDigitGroups(text: string): string {
  return text.replace(/\D/g, '').replace(/(\d{4})(?=\d)/g, '$1 ');
}
