import { SPACING } from '@fuel-card/client/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { PhoneField } from '../../ui/number-fields.tsx';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import type { SentCode } from '../../wallet/sms-code/request-code.ts';
import { usePhoneForm } from '../../wallet/sms-code/use-phone-form.ts';
import { LanguageButton } from './language-button.tsx';
import { useStrings } from './strings.ts';

interface PhoneFormProps {
  onCodeSent: (sentCode: SentCode) => void;
  onLostPhone: () => void;
}

export function PhoneForm({ onCodeSent, onLostPhone }: PhoneFormProps): ReactElement {
  const t = useStrings();
  const { fieldProps, isSubmitting, submit } = usePhoneForm(onCodeSent);
  return (
    <>
      <PhoneField label={t('phone')} hint={t('phoneHint')} {...fieldProps} />
      <Column>
        <ConnectionGate>
          <Button label={t('sendCode')} isBusy={isSubmitting} onPress={submit} />
        </ConnectionGate>
        <Row justify="space-between" style={styles.links}>
          <LanguageButton />
          <Button variant="text" label={t('lostPhone')} onPress={onLostPhone} />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ links: { flexWrap: 'wrap', columnGap: SPACING.xl } });
