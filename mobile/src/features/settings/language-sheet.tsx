import { LANGUAGE_NAMES } from '@fuel-card/client/translate';
import { LANGUAGES, type Language } from '@fuel-card/domain/language';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useLanguage } from '../../platform/i18n.ts';
import { List, RadioRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { RequestErrorBanner } from '../../wallet/request-error-banner.tsx';
import { updateHome } from '../../wallet/update-home.ts';
import { useStrings } from './strings.ts';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings();
  const currentLanguage = useLanguage();
  const { api, queryClient } = useHolder();

  const change = useMutation({
    mutationFn: (language: Language) => api.request('PUT /preferences', { body: { language } }),
    // The app's language follows the cached profile's.
    onSuccess: ({ language }) =>
      updateHome(queryClient, (home) => ({ ...home, profile: { ...home.profile, language } })),
  });

  function selectLanguage(language: Language): void {
    if (!change.isPending) change.mutate(language, { onSuccess: onClose });
  }

  const selectedLanguage = change.isPending ? change.variables : currentLanguage;
  return (
    <Sheet title={t('language')} onClose={onClose}>
      <Text color="textMuted">{t('languageAdvice')}</Text>
      <ConnectionGate>
        <List role="radiogroup" aria-label={t('language')}>
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={language === selectedLanguage}
              onSelect={() => selectLanguage(language)}
            />
          ))}
        </List>
        <RequestErrorBanner error={change.error} />
      </ConnectionGate>
    </Sheet>
  );
}
