import type { ReactElement } from 'react';
import { useServices } from '../../platform/services.tsx';
import type { SignIn } from '../../platform/session.ts';
import { PinHeading } from '../../ui/pin-pad.tsx';
import { PinPrompt } from '../../wallet/pin-prompt.tsx';
import { useWalletStrings } from '../../wallet/strings.ts';
import { PinLayout, type SheetComponent } from './pin-layout.tsx';

interface EnterPinScreenProps {
  signIn: SignIn;
  HelpSheet: SheetComponent;
}

/** A known holder's first PIN on this phone. Only the server can check it. */
export function EnterPinScreen({ signIn, HelpSheet }: EnterPinScreenProps): ReactElement {
  const t = useWalletStrings();
  const { session } = useServices();

  async function verifyPin(pin: string): Promise<void> {
    await signIn.api.request('POST /pin/verify', { body: { pin } });
    await session.completeSignIn(signIn.token, pin);
  }

  return (
    <PinLayout HelpSheet={HelpSheet}>
      <PinPrompt onSubmit={verifyPin}>
        <PinHeading title={t('enterPin')} />
      </PinPrompt>
    </PinLayout>
  );
}
