import type { Language, Localized } from '@fuel-card/domain/language';
import { useLocaleState } from 'react-admin';

/** The compiler checks that the English strings have the shape of the French ones. */
export function defineStrings<Strings>(strings: {
  fr: Strings;
  en: NoInfer<Strings>;
}): Localized<Strings> {
  return strings;
}

export function useLanguage(): Language {
  const [locale] = useLocaleState();
  return locale as Language;
}

export function useStrings<Strings>(strings: Localized<Strings>): Strings {
  return strings[useLanguage()];
}

/** Converts labels keyed by value into the `choices` of a select or radio input. */
export function toChoices(labels: Record<string, string>): { id: string; name: string }[] {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}
