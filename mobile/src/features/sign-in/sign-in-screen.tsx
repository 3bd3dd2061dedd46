import { useState, type ReactElement } from 'react';
import { useSessionState } from '../../platform/services.tsx';
import type { SentCode } from '../../wallet/sms-code/request-code.ts';
import { CodeSheet } from './code-sheet.tsx';
import { CreatePinScreen } from './create-pin-screen.tsx';
import { EnterPinScreen } from './enter-pin-screen.tsx';
import type { SheetComponent } from './pin-layout.tsx';
import { ProfileScreen } from './profile-screen.tsx';
import { WelcomeScreen } from './welcome-screen.tsx';

interface PhoneVerificationProps {
  wasSessionEnded: boolean;
  LostPhoneSheet: SheetComponent;
}

function PhoneVerification({
  wasSessionEnded,
  LostPhoneSheet,
}: PhoneVerificationProps): ReactElement {
  // State, not a route parameter: no URL may hold a phone number.
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isPhoneLost, setIsPhoneLost] = useState(false);
  return (
    <>
      <WelcomeScreen
        wasSessionEnded={wasSessionEnded}
        onCodeSent={setSentCode}
        onLostPhone={() => setIsPhoneLost(true)}
      />
      {sentCode && <CodeSheet sentCode={sentCode} onClose={() => setSentCode(undefined)} />}
      {isPhoneLost && <LostPhoneSheet onClose={() => setIsPhoneLost(false)} />}
    </>
  );
}

interface SignInScreenProps {
  HelpSheet: SheetComponent;
  LostPhoneSheet: SheetComponent;
}

export function SignInScreen({
  HelpSheet,
  LostPhoneSheet,
}: SignInScreenProps): ReactElement | null {
  const state = useSessionState();
  if (state.status === 'signed_out') {
    return (
      <PhoneVerification wasSessionEnded={state.wasEndedByServer} LostPhoneSheet={LostPhoneSheet} />
    );
  }
  if (state.status !== 'signing_in') return null;
  if (state.step === 'profile') return <ProfileScreen signIn={state} />;
  if (state.step === 'create_pin') return <CreatePinScreen signIn={state} />;
  // A PIN reset replaces the token, and the previous session's error must go with it.
  return <EnterPinScreen key={state.token} signIn={state} HelpSheet={HelpSheet} />;
}
