import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { changeLanguage } from '../../platform/i18n.ts';
import { useDevice } from '../../platform/services.tsx';
import { useHome } from '../../wallet/home-query.ts';
import { useNetwork } from '../../wallet/network-query.ts';
import { OperationRecovery } from '../../wallet/operation-recovery.tsx';
import { usePushRefresh, usePushRegistration, usePushTaps } from './push.ts';

/** The profile holds the holder's language, so that every device and every notice agree. */
function useProfileLanguage(): void {
  const { storage } = useDevice();
  const language = useHome().data?.profile.language;
  useEffect(() => {
    if (language) void changeLanguage(language, storage);
  }, [language, storage]);
}

function WalletEffects(): null {
  // Fetched early, so that the network's country and time zone are cached for offline use.
  useNetwork();
  useProfileLanguage();
  usePushRegistration();
  usePushRefresh();
  usePushTaps();
  return null;
}

export function WalletNavigator(): ReactElement {
  return (
    <OperationRecovery>
      <Stack screenOptions={{ headerShown: false }} />
      <WalletEffects />
    </OperationRecovery>
  );
}
