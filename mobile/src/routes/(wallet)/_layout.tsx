import type { ReactElement } from 'react';
import { WalletNavigator } from '../../features/shell/wallet-navigator.tsx';
import { LockGate } from '../../features/sign-in/lock-gate.tsx';
import { HelpSheet } from '../../features/support/recovery/help-sheet.tsx';

/** Puts Home beneath a screen that a link opened. */
export const unstable_settings = { anchor: 'index' };

export default function WalletLayout(): ReactElement {
  return (
    <LockGate HelpSheet={HelpSheet}>
      <WalletNavigator />
    </LockGate>
  );
}
