import { createTranslate, isLanguage, type Translate } from '@fuel-card/client/translate';
import type { Language } from '@fuel-card/domain/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useMemo, useSyncExternalStore } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import type { KeyValueStore, Unsubscribe } from './device.ts';

const STORAGE_KEY = 'language';

function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'fr';
}

const i18n = createInstance().use(initReactI18next);
void i18n.init({
  lng: getDeviceLanguage(),
  fallbackLng: false,
  resources: {},
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export async function restoreLanguage(storage: KeyValueStore): Promise<void> {
  const storedCode = await storage.getItem(STORAGE_KEY);
  await i18n.changeLanguage(isLanguage(storedCode) ? storedCode : getDeviceLanguage());
}

/** Pass `Device.storage`: the language is needed before any holder is known. */
export async function changeLanguage(language: Language, storage: KeyValueStore): Promise<void> {
  if (language !== i18n.language) await i18n.changeLanguage(language);
  await storage.setItem(STORAGE_KEY, language);
}

function subscribeToLanguage(listener: () => void): Unsubscribe {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return i18n.language as Language;
}

/** Every list row calls it, so it avoids the namespace checks that `useTranslation` repeats. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

/**
 * Zero takes the singular in French. Hermes has no `Intl.PluralRules` to say so, but i18next reads a
 * `_zero` key on any engine.
 */
function addFrenchZeroForms(strings: Record<string, string>): Record<string, string> {
  const zeroEntries = Object.entries(strings)
    .filter(([key]) => key.endsWith('_one'))
    .map(([key, text]) => [key.replace(/_one$/, '_zero'), text] as const);
  return { ...Object.fromEntries(zeroEntries), ...strings };
}

/**
 * Registers strings under a unique `namespace`, and returns the hook that reads them. A key that
 * one language lacks, or a placeholder that a caller omits, is a type error.
 */
export function defineStrings<const Strings extends Record<string, string>>(
  namespace: string,
  strings: { fr: Strings; en: NoInfer<Record<keyof Strings, string>> },
): () => Translate<Strings> {
  i18n.addResourceBundle('fr', namespace, addFrenchZeroForms(strings.fr));
  i18n.addResourceBundle('en', namespace, strings.en);

  return function useStrings() {
    const { t } = useTranslation(namespace);
    return useMemo(() => createTranslate<Strings>(t), [t]);
  };
}
