import { useState, type ReactElement } from 'react';
import { useSessionState } from '../../platform/services.tsx';
import { CodeSheet, type SentCode } from './code-sheet.tsx';
import { CreatePinScreen } from './create-pin-screen.tsx';
import { EnterPinScreen } from './enter-pin-screen.tsx';
import { ProfileScreen } from './profile-screen.tsx';
import { WelcomeScreen } from './welcome-screen.tsx';

const STEP_SCREENS = { profile: ProfileScreen, create_pin: CreatePinScreen, pin: EnterPinScreen };

function PhoneVerification({ wasSessionEnded }: { wasSessionEnded: boolean }): ReactElement {
  // State, not a route parameter: no URL may hold a phone number.
  const [sentCode, setSentCode] = useState<SentCode>();
  return (
    <>
      <WelcomeScreen wasSessionEnded={wasSessionEnded} onCodeSent={setSentCode} />
      {sentCode && <CodeSheet sentCode={sentCode} onClose={() => setSentCode(undefined)} />}
    </>
  );
}

export function SignInScreen(): ReactElement | null {
  const state = useSessionState();
  if (state.status === 'signed_out')
    return <PhoneVerification wasSessionEnded={state.wasEndedByServer} />;
  if (state.status !== 'signing_in') return null;
  const StepScreen = STEP_SCREENS[state.step];
  return <StepScreen signIn={state} />;
}
