import { LANGUAGE_NAMES } from '@fuel-card/client/translate';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { changeLanguage, useLanguage } from '../../platform/i18n.ts';
import { useDevice } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';

export function LanguageButton(): ReactElement {
  const { storage } = useDevice();
  const otherLanguage = useLanguage() === 'fr' ? 'en' : 'fr';
  return (
    <Button
      variant="text"
      icon={Languages}
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => void changeLanguage(otherLanguage, storage)}
    />
  );
}
