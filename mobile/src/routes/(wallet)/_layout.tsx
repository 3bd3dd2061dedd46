import type { ReactElement } from 'react';
import { WalletNavigator } from '../../features/shell/wallet-navigator.tsx';
import { LockGate } from '../../features/sign-in/lock-gate.tsx';

/** Puts Home beneath a screen that a link opened. */
export const unstable_settings = { anchor: 'index' };

export default function WalletLayout(): ReactElement {
  return (
    <LockGate>
      <WalletNavigator />
    </LockGate>
  );
}
