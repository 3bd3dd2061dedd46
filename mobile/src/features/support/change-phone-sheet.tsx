import { isRefusal } from '@fuel-card/domain/refusal';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useHolder } from '../../platform/holder.ts';
import { goBack } from '../../platform/navigation.ts';
import { useDevice } from '../../platform/services.tsx';
import { Overlay } from '../../ui/sheet.tsx';
import { PinPanel } from '../../wallet/pin-prompt.tsx';
import { CodePanel } from '../../wallet/sms-code/code-panel.tsx';
import type { SentCode } from '../../wallet/sms-code/request-code.ts';
import type { CloseProps } from './action-panel.tsx';
import { useDescribeError, useDescribeRefusal } from './refusal-messages.ts';
import { useStrings } from './strings.ts';

/** Takes the SMS code, then the PIN, and sends both together. */
export function ChangePhoneSheet({
  sentCode,
  onClose,
}: CloseProps & { sentCode: SentCode }): ReactElement {
  const t = useStrings();
  const describeError = useDescribeError();
  const describeRefusal = useDescribeRefusal();
  const { api, queryClient } = useHolder();
  const device = useDevice();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();

  function acceptCode(typedCode: string): void {
    Keyboard.dismiss();
    setCode(typedCode);
  }

  async function changePhone(pin: string): Promise<void> {
    try {
      await api.request('PUT /phone', { body: { phone: sentCode.phone, code, pin } });
    } catch (error) {
      if (!isRefusal(error, 'code_invalid')) throw error;
      setCodeError(describeError(error));
      setCode('');
      return;
    }
    void queryClient.invalidateQueries();
    device.showToast(t('phoneChanged'));
    goBack();
  }

  return (
    <Overlay title={t('changePhone')} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      {code === '' ? (
        <CodePanel
          delivery={sentCode}
          inputRef={inputRef}
          initialError={codeError}
          onSubmit={acceptCode}
          onClose={onClose}
        />
      ) : (
        <PinPanel
          message={t('phonePinMessage')}
          describeRefusal={describeRefusal}
          onSubmit={changePhone}
          onClose={onClose}
        />
      )}
    </Overlay>
  );
}
