import type { PinReset } from '@fuel-card/server/features/support/contract';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../platform/services.tsx';
import { SheetPanel } from '../../../ui/sheet.tsx';
import { NewPinPad } from '../../../wallet/new-pin-pad.tsx';
import type { CloseProps } from '../action-panel.tsx';
import { useDescribeError } from '../refusal-messages.ts';
import { useRecoveryStrings } from './strings.ts';

interface NewPinStepProps extends CloseProps {
  resetPin: (newPin: string) => Promise<PinReset>;
}

export function NewPinStep({ resetPin, onClose }: NewPinStepProps): ReactElement {
  const t = useRecoveryStrings();
  const describeError = useDescribeError();
  const { session, device } = useServices();
  useEffect(() => Keyboard.dismiss(), []);

  async function savePin(newPin: string): Promise<void> {
    const { token } = await resetPin(newPin);
    await session.signOut();
    session.setSignInStep(token, 'pin');
    device.showToast(t('pinReset'));
  }

  return (
    <SheetPanel title={t('forgotPinTitle')} onClose={onClose}>
      <NewPinPad title={t('newPin')} savePin={savePin} describeError={describeError} />
    </SheetPanel>
  );
}
