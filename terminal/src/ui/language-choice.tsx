import { LANGUAGE_NAMES } from '@fuel-card/client/translate';
import { LANGUAGES } from '@fuel-card/domain/language';
import type { ReactElement } from 'react';
import { changeLanguage, useLanguage } from '../platform/i18n.ts';
import { ChoiceGroup } from './choice-group.tsx';
import { useCommonStrings } from './strings.ts';

const CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice(): ReactElement {
  const t = useCommonStrings();
  const language = useLanguage();
  return (
    <ChoiceGroup
      label={t('language')}
      choices={CHOICES}
      value={language}
      onChange={changeLanguage}
    />
  );
}
