import { formatPhone } from '@fuel-card/domain/phone';
import { SMS_CODE_LENGTH } from '@fuel-card/domain/pin';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useServices } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { useNetwork } from '../../wallet/network-query.ts';
import { ResendCode } from './resend-code.tsx';
import { useStrings } from './strings.ts';

export interface SentCode {
  /** In E.164. */
  phone: string;
  resendAfterSeconds: number;
}

interface CodeSheetProps {
  sentCode: SentCode;
  onClose: () => void;
}

export function CodeSheet({ sentCode, onClose }: CodeSheetProps): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const { describeError } = useErrorMessages();
  const { publicApi, device, session } = useServices();
  const country = useNetwork().data?.country;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { phone } = sentCode;

  const verification = useMutation({
    mutationFn: (typedCode: string) =>
      publicApi.request('POST /auth/verify', {
        body: { phone, code: typedCode, deviceName: device.name },
      }),
    onSuccess: ({ token, next }) => session.setSignInStep(token, next),
    onError: (error) => setErrorMessage(describeError(error)),
  });

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SMS_CODE_LENGTH);
    if (digits === code || verification.isPending) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === SMS_CODE_LENGTH) verification.mutate(digits);
  }

  function submitCode(): void {
    if (code.length === SMS_CODE_LENGTH) verification.mutate(code);
    else setErrorMessage(t('codeIncomplete'));
  }

  const displayedPhone = country ? formatPhone(phone, country).replaceAll(' ', '\u00A0') : phone;
  return (
    <Sheet
      title={t('codeTitle')}
      onClose={onClose}
      onShow={() => inputRef.current?.focus()}
      footer={
        <Button label={tCommon('continue')} isBusy={verification.isPending} onPress={submitCode} />
      }
    >
      <Text color="textMuted">{t('codeSentTo', { phone: displayedPhone })}</Text>
      <TextField
        ref={inputRef}
        label={t('code')}
        variant="title"
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={errorMessage}
        onChangeText={changeCode}
      />
      <ResendCode {...sentCode} />
    </Sheet>
  );
}
