import { ConnectionError } from '@fuel-card/client/api-client';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { goBack } from '../../platform/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { PinHeading } from '../../ui/pin-pad.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState } from '../../ui/states.tsx';
import { useCommonStrings } from '../../ui/strings.ts';
import { ConnectionGate } from '../../wallet/connection-gate.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { NewPinPad } from '../../wallet/new-pin-pad.tsx';
import { PinPrompt } from '../../wallet/pin-prompt.tsx';
import { changePin } from './change-pin.ts';
import { useStrings } from './strings.ts';

type Step = { name: 'current_pin' } | { name: 'new_pin'; pin: string } | { name: 'done' };

export function ChangePinScreen(): ReactElement {
  const t = useStrings();
  const tCommon = useCommonStrings();
  const { describeError } = useErrorMessages();
  const holder = useHolder();
  const [step, setStep] = useState<Step>({ name: 'current_pin' });

  async function verifyCurrentPin(pin: string): Promise<void> {
    await holder.api.request('POST /pin/verify', { body: { pin } });
    setStep({ name: 'new_pin', pin });
  }

  async function saveNewPin(pin: string, newPin: string): Promise<void> {
    await changePin({ pin, newPin }, holder);
    setStep({ name: 'done' });
    // The other devices are now signed out, and there is a new notice.
    void holder.queryClient.invalidateQueries();
  }

  function describeSaveError(error: unknown): string {
    return error instanceof ConnectionError ? t('pinChangeUnknown') : describeError(error);
  }

  return (
    <Screen
      title={t('changePin')}
      footer={step.name === 'done' && <Button label={tCommon('done')} onPress={goBack} />}
    >
      {step.name === 'current_pin' && (
        <ConnectionGate isFullScreen>
          <PinPrompt onSubmit={verifyCurrentPin}>
            <PinHeading title={t('currentPin')} />
          </PinPrompt>
        </ConnectionGate>
      )}
      {step.name === 'new_pin' && (
        <NewPinPad
          title={t('newPin')}
          currentPin={step.pin}
          savePin={(newPin) => saveNewPin(step.pin, newPin)}
          describeError={describeSaveError}
        />
      )}
      {step.name === 'done' && (
        <MessageState tone="success" title={t('pinChanged')} message={t('pinChangedAdvice')} />
      )}
    </Screen>
  );
}
