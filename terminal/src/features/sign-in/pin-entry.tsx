import { isRefusal } from '@fuel-card/domain/refusal';
import type { Attendant } from '@fuel-card/server/features/forecourt/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api } from '../../platform/api.ts';
import { setTerminalState } from '../../platform/terminal-state.ts';
import { Button } from '../../ui/button.tsx';
import { useErrorText } from '../../ui/error-text.ts';
import { FieldError } from '../../ui/field-error.tsx';
import { Page } from '../../ui/page.tsx';
import { PinPad } from '../../ui/pin-pad.tsx';
import { useStrings } from './strings.ts';

/** `name` is also the key of the step's prompt. */
type Step = { error?: string } & (
  | { name: 'enterPin' | 'enterCurrentPin' }
  | { name: 'chooseNewPin'; pin: string }
  | { name: 'repeatNewPin'; pin: string; newPin: string }
);

export function PinEntry({
  attendant,
  onBack,
}: {
  attendant: Attendant;
  onBack: () => void;
}): ReactElement {
  const t = useStrings();
  const getErrorText = useErrorText();
  const [step, setStep] = useState<Step>({ name: 'enterPin' });

  const signIn = useMutation({
    mutationFn: (pins: { pin: string; newPin?: string }) =>
      api.request('POST /terminal/sign-in', { body: { attendantId: attendant.id, ...pins } }),
    onSuccess: setTerminalState,
    onError(failure, { pin, newPin }) {
      const error = getErrorText(failure);
      if (isRefusal(failure, 'pin_required')) setStep({ name: 'chooseNewPin', pin });
      else if (isRefusal(failure, 'invalid_request')) setStep({ name: 'chooseNewPin', pin, error });
      else setStep({ name: newPin ? 'enterCurrentPin' : 'enterPin', error });
    },
  });

  function submitPin(typedPin: string): void {
    switch (step.name) {
      case 'enterPin':
        signIn.mutate({ pin: typedPin });
        break;
      case 'enterCurrentPin':
        setStep({ name: 'chooseNewPin', pin: typedPin });
        break;
      case 'chooseNewPin':
        setStep({ name: 'repeatNewPin', pin: step.pin, newPin: typedPin });
        break;
      case 'repeatNewPin':
        if (typedPin === step.newPin) signIn.mutate({ pin: step.pin, newPin: typedPin });
        else setStep({ name: 'chooseNewPin', pin: step.pin, error: t('pinsDiffer') });
    }
  }

  return (
    <Page
      title={attendant.name}
      onBack={onBack}
      footer={
        <>
          <PinPad key={step.name} isBusy={signIn.isPending} onComplete={submitPin} />
          <Button
            variant="quiet"
            disabled={step.name !== 'enterPin'}
            onClick={() => setStep({ name: 'enterCurrentPin' })}
          >
            {t('changePin')}
          </Button>
        </>
      }
    >
      <p aria-live="polite">{t(step.name)}</p>
      {step.error && <FieldError text={step.error} />}
    </Page>
  );
}
