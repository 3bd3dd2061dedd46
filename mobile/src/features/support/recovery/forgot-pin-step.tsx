import { isRefusal } from '@fuel-card/domain/refusal';
import type { PinReset } from '@fuel-card/server/features/support/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { SheetPanel } from '../../../ui/sheet.tsx';
import { useCommonStrings } from '../../../ui/strings.ts';
import { TextField } from '../../../ui/text-field.tsx';
import { useDescribeError } from '../refusal-messages.ts';
import { useRecoveryCodeField } from '../use-recovery-code-field.ts';
import { NewPinStep } from './new-pin-step.tsx';
import { RequestStep } from './request-step.tsx';
import { SmsStep } from './sms-step.tsx';
import { useRecoveryStrings } from './strings.ts';
import type { StepProps } from './use-recovery.ts';

export function ForgotPinStep(props: StepProps): ReactElement {
  const { api, recovery, onClose } = props;
  const t = useRecoveryStrings();
  const tCommon = useCommonStrings();
  const describeError = useDescribeError();
  const codeField = useRecoveryCodeField();
  const [step, setStep] = useState<'recovery_code' | 'new_pin' | 'request'>('recovery_code');

  function submitCode(): void {
    if (codeField.validate()) setStep('new_pin');
  }

  async function resetPin(newPin: string): Promise<PinReset> {
    const body = { recoveryCode: codeField.props.value, newPin };
    try {
      return await api.request('POST /recovery/pin', { body });
    } catch (error) {
      if (isRefusal(error, 'code_invalid')) {
        codeField.setError(describeError(error));
        setStep('recovery_code');
      }
      throw error;
    }
  }

  if (step === 'request') return <RequestStep {...props} />;
  if (recovery.needsSmsCode) return <SmsStep {...props} />;
  if (step === 'new_pin') return <NewPinStep resetPin={resetPin} onClose={onClose} />;
  return (
    <SheetPanel
      title={t('forgotPinTitle')}
      onClose={onClose}
      footer={<Button label={tCommon('continue')} onPress={submitCode} />}
    >
      <TextField {...codeField.props} hint={t('codeHint')} onSubmitEditing={submitCode} />
      <Button variant="text" label={t('noCode')} onPress={() => setStep('request')} />
    </SheetPanel>
  );
}
