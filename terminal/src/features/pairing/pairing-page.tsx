import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { defineStrings } from '../../platform/i18n.ts';
import { credentialStore } from '../../platform/stores.ts';
import { Button } from '../../ui/button.tsx';
import { useErrorText } from '../../ui/error-text.ts';
import { LanguageChoice } from '../../ui/language-choice.tsx';
import { Page } from '../../ui/page.tsx';
import { TextField } from '../../ui/text-field.tsx';

const useStrings = defineStrings('pairing', {
  fr: {
    title: 'Associer ce terminal',
    advice:
      'Saisissez le code que le réseau a remis à votre station. Il ne sert qu’une fois et reste valable 24\u00A0heures.',
    code: 'Code d’association',
    pair: 'Associer',
  },
  en: {
    title: 'Pair this terminal',
    advice:
      'Enter the code that the network gave your station. It works once, and is valid for 24 hours.',
    code: 'Pairing code',
    pair: 'Pair',
  },
});

export function PairingPage(): ReactElement {
  const t = useStrings();
  const getErrorText = useErrorText();
  const [code, setCode] = useState('');
  const pairing = useMutation({
    mutationFn: () => api.request('POST /terminal/pair', { body: { code } }),
    onSuccess: ({ credential }) => credentialStore.setValue(credential),
  });

  return (
    <Page
      title={t('title')}
      onSubmit={() => pairing.mutate()}
      footer={
        <Button type="submit" disabled={code.trim() === ''} isBusy={pairing.isPending}>
          {t('pair')}
        </Button>
      }
    >
      <p className="muted">{t('advice')}</p>
      <TextField
        label={t('code')}
        variant="figure"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        maxLength={30}
        value={code}
        onChangeText={setCode}
        error={pairing.error ? getErrorText(pairing.error) : undefined}
      />
      <LanguageChoice />
    </Page>
  );
}
