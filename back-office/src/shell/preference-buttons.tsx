import { LANGUAGE_NAMES } from '@fuel-card/client/translate';
import { Button, IconButton, Tooltip } from '@mui/material';
import { Languages, Moon, Sun } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLocaleState, useTheme } from 'react-admin';
import { useStrings } from '../platform/strings.ts';
import { shellStrings } from './strings.ts';

export function PreferenceButtons(): ReactElement {
  const strings = useStrings(shellStrings);
  const [locale, setLocale] = useLocaleState();
  const [theme, setTheme] = useTheme();
  const otherLanguage = locale === 'fr' ? 'en' : 'fr';
  const otherTheme = theme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <Button
        color="inherit"
        lang={otherLanguage}
        startIcon={<Languages size={18} />}
        onClick={() => setLocale(otherLanguage)}
        sx={{ mr: 'auto' }}
      >
        {LANGUAGE_NAMES[otherLanguage]}
      </Button>
      <Tooltip title={strings.switchTheme[otherTheme]}>
        <IconButton color="inherit" onClick={() => setTheme(otherTheme)}>
          {otherTheme === 'dark' ? <Moon size={20} /> : <Sun size={20} />}
        </IconButton>
      </Tooltip>
    </>
  );
}
