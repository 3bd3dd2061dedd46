import { parsePhone } from '@fuel-card/domain/phone';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';
import { PhoneField } from '../../ui/number-fields.tsx';
import { Overlay, SheetPanel } from '../../ui/sheet.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useCommonStrings, useInputProblemStrings } from '../../ui/strings.ts';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useNetwork } from '../../wallet/network-query.ts';
import { ActionPanel, type CloseProps } from './action-panel.tsx';
import { useStrings } from './strings.ts';
import { useRecoveryCodeField } from './use-recovery-code-field.ts';

/** Freezes any card, whoever is signed in on this phone. */
export function LostPhonePanel({ onClose }: CloseProps): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const tProblem = useInputProblemStrings();
  const { publicApi } = useServices();
  const network = useNetwork().data;
  const codeField = useRecoveryCodeField();
  const [phoneField, setPhoneField] = useState<{ value: string; error?: string }>({ value: '' });
  const [isFrozen, setIsFrozen] = useState(false);

  async function freezeCard(): Promise<void> {
    const { value } = phoneField;
    const phone = parsePhone(value, network ?? (await publicApi.request('GET /network')));
    if (!phone.isValid) setPhoneField({ value, error: tProblem(phone.problem) });
    if (!codeField.validate() || !phone.isValid) return;
    const body = { phone: phone.value, recoveryCode: codeField.props.value };
    await publicApi.request('POST /card/freeze-by-code', { body });
    setIsFrozen(true);
  }

  if (isFrozen) {
    return (
      <SheetPanel
        title={t('lostPhone')}
        footer={<Button label={tCommon('done')} onPress={onClose} />}
      >
        <MessageState
          icon={Snowflake}
          tone="success"
          title={t('frozenTitle')}
          message={t('frozenAdvice')}
        />
      </SheetPanel>
    );
  }
  return (
    <ActionPanel
      title={t('lostPhone')}
      actionLabel={t('confirmFreeze')}
      variant="danger"
      onSubmit={freezeCard}
      onClose={onClose}
    >
      <Text color="textMuted">{t('lostPhoneIntro')}</Text>
      <PhoneField
        label={t('lostPhoneNumber')}
        country={network?.country}
        {...phoneField}
        onChangeText={(value) => setPhoneField({ value })}
      />
      <TextField {...codeField.props} hint={t('lostPhoneAdvice')} />
    </ActionPanel>
  );
}

export function LostPhoneSheet({ onClose }: CloseProps): ReactElement {
  const t = useStrings();
  return (
    <Overlay title={t('lostPhone')} onClose={onClose}>
      <LostPhonePanel onClose={onClose} />
    </Overlay>
  );
}
