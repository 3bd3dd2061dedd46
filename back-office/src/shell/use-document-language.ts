import { useEffect } from 'react';
import { useLanguage } from '../platform/strings.ts';

export function useDocumentLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
