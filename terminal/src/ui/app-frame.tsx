import { LoaderCircle, WifiOff } from 'lucide-react';
import { use, type ReactElement, type ReactNode } from 'react';
import { isCheckingStore } from '../platform/operations.ts';
import { useStore } from '../platform/store.ts';
import { isReachableStore } from '../platform/stores.ts';
import { TerminalStateContext } from '../platform/terminal-state.ts';
import './app-frame.css';
import { useCommonStrings } from './strings.ts';

function ConnectionStatus(): ReactElement | null {
  const t = useCommonStrings();
  const isReachable = useStore(isReachableStore);
  const isChecking = useStore(isCheckingStore);
  if (isReachable && !isChecking) return null;
  return (
    <p className="connection-status" role="status">
      {isChecking ? <LoaderCircle className="spinner" size={20} /> : <WifiOff size={20} />}
      {t(isChecking ? 'checking' : 'offline')}
    </p>
  );
}

interface AppFrameProps {
  navigation?: ReactNode;
  children: ReactNode;
}

export function AppFrame({ navigation, children }: AppFrameProps): ReactElement {
  const t = useCommonStrings();
  const state = use(TerminalStateContext);
  const subtitleParts = state ? [state.terminalName, state.attendant?.name] : [t('appName')];
  return (
    <div className="app-frame">
      <header className="screen-only">
        <div className="app-header">
          <strong>{state?.stationName ?? 'Fuel Card'}</strong>
          <span>{subtitleParts.filter(Boolean).join(' · ')}</span>
          <svg aria-hidden viewBox="0 0 100 100">
            <path d="M34 0h28l38 47.5v35zM20 0h6l74 92.5v7.5z" />
          </svg>
        </div>
        <ConnectionStatus />
      </header>
      <main>{children}</main>
      {navigation}
    </div>
  );
}
