import { createTranslate, isLanguage, type Translate } from '@fuel-card/client/translate';
import { LANGUAGES, type Language } from '@fuel-card/domain/language';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { languageStore } from './stores.ts';

function getPreferredLanguage(): Language {
  const browserCodes = navigator.languages.map((tag) => tag.split('-')[0]);
  return [languageStore.getValue(), ...browserCodes].find(isLanguage) ?? 'fr';
}

const i18n = createInstance().use(initReactI18next);
i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
// React escapes what it renders.
void i18n.init({
  lng: getPreferredLanguage(),
  resources: {},
  interpolation: { escapeValue: false },
});

export function changeLanguage(language: Language): void {
  languageStore.setValue(language);
  void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Adds the strings of a unique `namespace`, and returns their hook. */
export function defineStrings<const Strings extends Record<string, string>>(
  namespace: string,
  bundles: { fr: Strings; en: NoInfer<Record<keyof Strings, string>> },
): () => Translate<Strings> {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, namespace, bundles[language]);
  return function useStrings() {
    return createTranslate(useTranslation(namespace).t);
  };
}
