import { findPinWeakness, type PinWeakness } from '@fuel-card/domain/pin';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { PinHeading, PinPad } from '../ui/pin-pad.tsx';
import { useNewPinStrings } from './new-pin-strings.ts';

interface NewPinPadProps {
  title: string;
  /** Refused as the new PIN. */
  currentPin?: string;
  /** After a rejection, repeating the PIN calls it again. */
  savePin: (pin: string) => Promise<void>;
  describeError: (error: unknown) => string;
}

/** Takes a new PIN twice, and refuses one that is easy to guess. */
export function NewPinPad({
  title,
  currentPin,
  savePin,
  describeError,
}: NewPinPadProps): ReactElement {
  const t = useNewPinStrings();
  const [firstPin, setFirstPin] = useState<string>();
  const [problem, setProblem] = useState<PinWeakness | 'unchanged' | 'mismatch'>();
  const submission = useMutation({ mutationFn: savePin });

  function choosePin(pin: string): void {
    const newProblem = pin === currentPin ? 'unchanged' : findPinWeakness(pin);
    setProblem(newProblem);
    if (!newProblem) setFirstPin(pin);
  }

  function confirmPin(pin: string): void {
    if (pin === firstPin) {
      submission.mutate(pin);
      return;
    }
    submission.reset();
    setFirstPin(undefined);
    setProblem('mismatch');
  }

  const isConfirming = firstPin !== undefined;
  return (
    <PinPad
      onComplete={isConfirming ? confirmPin : choosePin}
      isBusy={submission.isPending}
      error={submission.error ? describeError(submission.error) : problem && t(problem)}
    >
      <PinHeading
        title={isConfirming ? t('repeatTitle') : title}
        advice={t(isConfirming ? 'repeatAdvice' : 'advice')}
      />
    </PinPad>
  );
}
