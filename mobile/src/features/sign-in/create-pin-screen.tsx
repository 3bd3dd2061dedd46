import { isRefusal } from '@fuel-card/domain/refusal';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/services.tsx';
import type { SignIn } from '../../platform/session.ts';
import { useErrorMessages } from '../../wallet/error-messages.ts';
import { NewPinPad } from '../../wallet/new-pin-pad.tsx';
import { PinLayout } from './pin-layout.tsx';
import { useStrings } from './strings.ts';

export function CreatePinScreen({ signIn }: { signIn: SignIn }): ReactElement {
  const t = useStrings();
  const { describeError } = useErrorMessages();
  const { session } = useServices();

  async function createPin(pin: string): Promise<void> {
    try {
      await signIn.api.request('POST /pin', { body: { pin } });
    } catch (error) {
      // An earlier attempt was saved, and its reply was lost.
      if (isRefusal(error, 'conflict')) session.setSignInStep(signIn.token, 'pin');
      throw error;
    }
    await session.completeSignIn(signIn.token, pin);
  }

  return (
    <PinLayout>
      <NewPinPad title={t('createPinTitle')} savePin={createPin} describeError={describeError} />
    </PinLayout>
  );
}
