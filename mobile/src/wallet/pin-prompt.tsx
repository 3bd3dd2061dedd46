import { RefusalError } from '@fuel-card/domain/refusal';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { HolderContext } from '../platform/holder.ts';
import { isCardBlocked } from '../platform/pin-verifier.ts';
import { PinPad } from '../ui/pin-pad.tsx';
import { Overlay, SheetPanel } from '../ui/sheet.tsx';
import { Text } from '../ui/text.tsx';
import { useErrorMessages, type DescribeRefusal } from './error-messages.ts';
import { useWalletStrings } from './strings.ts';

interface PinPromptProps {
  /** Sends the PIN. A rejection is shown under the dots, and the holder can try again. */
  onSubmit: (pin: string) => Promise<void>;
  describeRefusal?: DescribeRefusal;
  initialError?: unknown;
  /** For a request that started before the prompt was mounted. */
  isBusy?: boolean;
  children: ReactNode;
}

export function PinPrompt({
  onSubmit,
  describeRefusal,
  initialError,
  isBusy = false,
  children,
}: PinPromptProps): ReactElement {
  const { describeError } = useErrorMessages(describeRefusal);
  const holder = use(HolderContext);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [lastError, setLastError] = useState(initialError);

  async function submitPin(pin: string): Promise<void> {
    setIsSubmitting(true);
    setLastError(undefined);
    try {
      await onSubmit(pin);
    } catch (error) {
      setLastError(error);
      // Otherwise the lock screen would offer further guesses during the lockout.
      if (error instanceof RefusalError && isCardBlocked(error.refusal)) {
        await holder?.pinVerifier.deletePin();
      }
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <PinPad
      isBusy={isBusy || isSubmitting}
      error={lastError === undefined ? undefined : describeError(lastError)}
      onComplete={(pin) => void submitPin(pin)}
    >
      {children}
    </PinPad>
  );
}

interface PinSheetProps extends Pick<PinPromptProps, 'onSubmit' | 'describeRefusal'> {
  /** What the PIN approves. */
  message: string;
  onClose: () => void;
}

/** The content of `PinSheet`, for a sequence that shows several steps in one `Overlay`. */
export function PinPanel({ message, onClose, ...prompt }: PinSheetProps): ReactElement {
  const t = useWalletStrings();
  return (
    <SheetPanel title={t('enterPin')} onClose={onClose}>
      <PinPrompt {...prompt}>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </PinPrompt>
    </SheetPanel>
  );
}

/** Asks for the PIN before an action that is not a debit. `onSubmit` closes it on success. */
export function PinSheet(props: PinSheetProps): ReactElement {
  const t = useWalletStrings();
  return (
    <Overlay title={t('enterPin')} onClose={props.onClose}>
      <PinPanel {...props} />
    </Overlay>
  );
}
