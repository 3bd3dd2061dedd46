import type { Language, Localized } from '@fuel-card/domain/language';
import { toMerged } from 'es-toolkit';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import frenchMessages from 'ra-language-french';
import type { I18nProvider, TranslationMessages } from 'react-admin';
import { errorStrings } from './error-strings.ts';

/** Texts for the identifiers that the server sends. All features share one namespace. */
export interface IdentifierStrings {
  /** By a refusal's `reason`, or else its `code`. */
  refusals?: Record<string, string>;
  /** By the problem of one of a refusal's `fields`. */
  problems?: Record<string, string>;
  /** By a staff log entry's `action`. */
  logActions?: Record<string, string>;
  /** By a key of a staff log entry's `details`. */
  logFields?: Record<string, string>;
  /** By a key of a staff log entry's `details`, then by its value. */
  logValues?: Record<string, Record<string, string>>;
}

const LIBRARY_MESSAGES: Localized<TranslationMessages> = {
  fr: frenchMessages,
  en: englishMessages,
};

export function createI18nProvider(featureStrings: Localized<IdentifierStrings>[]): I18nProvider {
  function getMessages(locale: string): TranslationMessages {
    const language = locale as Language;
    return [errorStrings, ...featureStrings].reduce<TranslationMessages>(
      (messages, strings) => toMerged(messages, strings[language]),
      LIBRARY_MESSAGES[language],
    );
  }

  /** react-admin also passes labels here, and ours are translated already. */
  function onMissingKey(key: string, _: unknown, language: Language): string {
    if (key.startsWith('problems.')) return errorStrings[language].problems.invalid;
    if (key.startsWith('refusals.')) return errorStrings[language].refusals.invalid_request;
    return key;
  }

  const initialLanguage = navigator.language.startsWith('en') ? 'en' : 'fr';
  return polyglotI18nProvider(getMessages, initialLanguage, [], { onMissingKey });
}
