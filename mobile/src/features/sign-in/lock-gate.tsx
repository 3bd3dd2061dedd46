import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { HolderContext } from '../../platform/holder.ts';
import { useServices, useSessionState } from '../../platform/services.tsx';
import { PinHeading } from '../../ui/pin-pad.tsx';
import { ScreenCover } from '../../ui/screen-cover.tsx';
import { PinPrompt } from '../../wallet/pin-prompt.tsx';
import { useWalletStrings } from '../../wallet/strings.ts';
import { unlockSession } from '../../wallet/unlock-session.ts';
import { PinLayout, type SheetComponent } from './pin-layout.tsx';

interface LockGateProps {
  HelpSheet: SheetComponent;
  children: ReactNode;
}

/**
 * Provides the holder, and hides `children` behind the PIN. They stay mounted, so that a form or a
 * pending top-up survives a visit to another app, and Home is ready when the last digit is typed.
 */
export function LockGate({ HelpSheet, children }: LockGateProps): ReactElement | null {
  const t = useWalletStrings();
  const { session } = useServices();
  const state = useSessionState();
  if (!('holder' in state)) return null;

  const { holder, lockError } = state;
  const lockScreen = (
    <PinLayout HelpSheet={HelpSheet}>
      <PinPrompt initialError={lockError} onSubmit={(pin) => unlockSession(pin, holder, session)}>
        <PinHeading title={t('enterPin')} />
      </PinPrompt>
    </PinLayout>
  );
  return (
    <HolderContext value={holder}>
      <QueryClientProvider client={holder.queryClient}>
        <ScreenCover
          cover={state.status === 'locked' ? lockScreen : undefined}
          onBack={() => BackHandler.exitApp()}
        >
          {children}
        </ScreenCover>
      </QueryClientProvider>
    </HolderContext>
  );
}
