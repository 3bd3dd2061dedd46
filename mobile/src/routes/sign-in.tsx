import type { ReactElement } from 'react';
import { SignInScreen } from '../features/sign-in/sign-in-screen.tsx';
import { LostPhoneSheet } from '../features/support/lost-phone-sheet.tsx';
import { HelpSheet } from '../features/support/recovery/help-sheet.tsx';

export default function SignInRoute(): ReactElement {
  return <SignInScreen HelpSheet={HelpSheet} LostPhoneSheet={LostPhoneSheet} />;
}
