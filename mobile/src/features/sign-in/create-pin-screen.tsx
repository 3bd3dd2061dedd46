import { findPinWeakness, type PinWeakness } from '@fuel-card/domain/pin';
import { isRefusal } from '@fuel-card/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services.tsx';
import type { SignIn } from '../../platform/session.ts';
import { PinHeading, PinPad } from '../../ui/pin-pad.tsx';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { PinLayout } from './pin-layout.tsx';
import { useStrings } from './strings.ts';

export function CreatePinScreen({ signIn }: { signIn: SignIn }): ReactElement {
  const t = useStrings();
  const { describeError } = useErrorMessages();
  const { session } = useServices();
  const [firstPin, setFirstPin] = useState<string>();
  const [problem, setProblem] = useState<PinWeakness | 'pinMismatch'>();

  const creation = useMutation({
    async mutationFn(pin: string) {
      await signIn.api.request('POST /pin', { body: { pin } });
      await session.completeSignIn(signIn.token, pin);
    },
    onError(error) {
      // An earlier attempt was saved, and its reply was lost.
      if (isRefusal(error, 'conflict')) session.setSignInStep(signIn.token, 'pin');
    },
  });

  function choosePin(pin: string): void {
    const weakness = findPinWeakness(pin);
    setProblem(weakness);
    if (!weakness) setFirstPin(pin);
  }

  function confirmPin(pin: string): void {
    if (pin === firstPin) {
      creation.mutate(pin);
      return;
    }
    creation.reset();
    setFirstPin(undefined);
    setProblem('pinMismatch');
  }

  const isConfirming = firstPin !== undefined;
  return (
    <PinLayout>
      <PinPad
        onComplete={isConfirming ? confirmPin : choosePin}
        isBusy={creation.isPending}
        error={creation.error ? describeError(creation.error) : problem && t(problem)}
      >
        <PinHeading
          title={t(isConfirming ? 'repeatPinTitle' : 'createPinTitle')}
          advice={t(isConfirming ? 'repeatPinAdvice' : 'createPinAdvice')}
        />
      </PinPad>
    </PinLayout>
  );
}
