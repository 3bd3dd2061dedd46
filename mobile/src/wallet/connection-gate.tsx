import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../platform/connection.ts';
import { Banner } from '../ui/banner.tsx';
import { MessageState } from '../ui/states.tsx';
import { useCommonStrings } from '../ui/strings.ts';
import { useWalletStrings } from './strings.ts';

interface ConnectionGateProps {
  /** Pass it when `children` are the screen's whole content. */
  isFullScreen?: boolean;
  children: ReactNode;
}

/** Offline, shows "Connection needed" in place of its children. Wrap the action, not the form. */
export function ConnectionGate({ isFullScreen = false, children }: ConnectionGateProps): ReactNode {
  const t = useWalletStrings();
  const tCommon = useCommonStrings();
  if (useIsOnline()) return children;
  const Message = isFullScreen ? MessageState : Banner;
  return (
    <Message
      tone="warning"
      icon={WifiOff}
      title={tCommon('connectionNeeded')}
      message={t('resumesWhenOnline')}
    />
  );
}
