import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../platform/connection.ts';
import { Banner } from '../ui/banner.tsx';
import { useCommonStrings } from '../ui/strings.ts';
import { useWalletStrings } from './strings.ts';

/** Offline, shows "Connection needed" in place of its children. Wrap the action, not the form. */
export function ConnectionGate({ children }: { children: ReactNode }): ReactNode {
  const t = useWalletStrings();
  const tCommon = useCommonStrings();
  if (useIsOnline()) return children;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={tCommon('connectionNeeded')}
      message={t('resumesWhenOnline')}
    />
  );
}
