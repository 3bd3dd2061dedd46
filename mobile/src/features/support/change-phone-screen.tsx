import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { PhoneField } from '../../ui/number-fields.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useHome } from '../../wallet/home-query.ts';
import type { SentCode } from '../../wallet/sms-code/request-code.ts';
import { usePhoneForm } from '../../wallet/sms-code/use-phone-form.ts';
import { ChangePhoneSheet } from './change-phone-sheet.tsx';
import { useStrings } from './strings.ts';

export function ChangePhoneScreen(): ReactElement {
  const t = useStrings();
  const currentPhone = useHome().data?.profile.phone;
  const [sentCode, setSentCode] = useState<SentCode>();
  const form = usePhoneForm(setSentCode, (phone) =>
    phone === currentPhone ? t('samePhone') : undefined,
  );
  const footer = (
    <ConnectionGate>
      <Button label={t('sendCode')} isBusy={form.isSubmitting} onPress={form.submit} />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('changePhone')} footer={footer}>
        <PhoneField label={t('newPhone')} hint={t('newPhoneHint')} {...form.fieldProps} />
        <Text color="textMuted">{t('changePhoneIntro')}</Text>
      </Screen>
      {sentCode && <ChangePhoneSheet sentCode={sentCode} onClose={() => setSentCode(undefined)} />}
    </>
  );
}
