import { SMS_CODE_LENGTH } from '@fuel-card/domain/pin';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { SheetPanel } from '../../ui/sheet.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { TextField, type TextFieldProps } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useErrorMessages } from '../error-messages.ts';
import { useFormatPhone } from '../use-format-phone.ts';
import type { CodeDelivery } from './request-code.ts';
import { ResendCode } from './resend-code.tsx';
import { useSmsCodeStrings } from './strings.ts';

interface CodePanelProps {
  /** Without `phone`, the code went to the card's number. */
  delivery: CodeDelivery & { phone?: string };
  inputRef?: TextFieldProps['ref'];
  initialError?: string;
  /** Called at the last digit. A rejection is shown beside the field. */
  onSubmit: (code: string) => Promise<void> | void;
  onClose: () => void;
}

/** The sheet content that takes an SMS code. */
export function CodePanel({
  delivery,
  inputRef,
  initialError,
  onSubmit,
  onClose,
}: CodePanelProps): ReactElement {
  const t = useSmsCodeStrings();
  const tCommon = useCommonStrings();
  const { describeError } = useErrorMessages();
  const formatPhone = useFormatPhone();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(initialError);

  const verification = useMutation({
    mutationFn: async (typedCode: string) => await onSubmit(typedCode),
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

  const phone = delivery.phone && formatPhone(delivery.phone);
  return (
    <SheetPanel
      title={t('codeTitle')}
      onClose={onClose}
      footer={
        <Button label={tCommon('continue')} isBusy={verification.isPending} onPress={submitCode} />
      }
    >
      <Text color="textMuted">{phone ? t('codeSentTo', { phone }) : t('codeSentToCard')}</Text>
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
      <ResendCode {...delivery} />
    </SheetPanel>
  );
}
