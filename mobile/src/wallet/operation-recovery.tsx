import type { OperationOutcome } from '@fuel-card/client/operation-client';
import Clock from 'lucide-react-native/icons/clock';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useHolder } from '../platform/holder.ts';
import { useServices, useSessionState } from '../platform/services.tsx';
import { Banner } from '../ui/banner.tsx';
import { ScreenCover } from '../ui/screen-cover.tsx';
import { OutcomeScreen } from './outcome-screen.tsx';
import { clearPaidCart } from './stored-cart.ts';
import { useWalletStrings } from './strings.ts';

type Outcome = OperationOutcome<unknown>;

interface Recovery {
  isChecking: boolean;
  /** Shows the outcomes when they are known, over whichever screen is open by then. */
  followOutcomes: (pendingOutcomes: Promise<Outcome[]>) => Promise<void>;
}

const RecoveryContext = createContext<Recovery | undefined>(undefined);

export function useOperationRecovery(): Recovery {
  const recovery = use(RecoveryContext);
  if (!recovery) throw new Error('useOperationRecovery must be called inside OperationRecovery');
  return recovery;
}

/** Reports the operations that no screen is waiting for: after a restart, or after leaving. */
export function OperationRecovery({ children }: { children: ReactNode }): ReactElement {
  const t = useWalletStrings();
  const { analytics } = useServices();
  const { operations, pendingOperations, queryClient } = useHolder();
  const isUnlocked = useSessionState().status === 'unlocked';
  const hasStartedRef = useRef(false);
  const [checkingCount, setCheckingCount] = useState(0);
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);

  const followOutcomes = useCallback(
    async (pendingOutcomes: Promise<Outcome[]>) => {
      setCheckingCount((count) => count + 1);
      try {
        const newOutcomes = await pendingOutcomes;
        setOutcomes((previous) => [...previous, ...newOutcomes]);
        void queryClient.invalidateQueries();
      } catch (error) {
        analytics.trackError('operation_failed', error);
      } finally {
        setCheckingCount((count) => count - 1);
      }
    },
    [analytics, queryClient],
  );

  // Waits for the PIN: resolving forgets the key, so the holder must be there to see the result.
  useEffect(() => {
    if (!isUnlocked || hasStartedRef.current) return;
    hasStartedRef.current = true;
    async function recoverOperations(): Promise<Outcome[]> {
      const recovered = await operations.recover();
      clearPaidCart(queryClient, recovered);
      return recovered;
    }
    pendingOperations
      .list()
      .then((stored) => (stored.length > 0 ? followOutcomes(recoverOperations()) : undefined))
      .catch((error: unknown) => analytics.trackError('storage_failed', error));
  }, [isUnlocked, analytics, followOutcomes, operations, pendingOperations, queryClient]);

  const isChecking = checkingCount > 0;
  const recovery = useMemo(() => ({ isChecking, followOutcomes }), [isChecking, followOutcomes]);
  const [outcome] = outcomes;
  const dismissOutcome = (): void => setOutcomes((previous) => previous.slice(1));
  const outcomeScreen = outcome && (
    <OutcomeScreen outcome={outcome} onClose={dismissOutcome}>
      <Banner message={t('earlierOperation')} />
    </OutcomeScreen>
  );

  return (
    <RecoveryContext value={recovery}>
      <ScreenCover cover={isUnlocked ? outcomeScreen : undefined} onBack={dismissOutcome}>
        {children}
      </ScreenCover>
    </RecoveryContext>
  );
}

export function CheckingBanner(): ReactElement | null {
  const t = useWalletStrings();
  if (!useOperationRecovery().isChecking) return null;
  return <Banner icon={Clock} title={t('checking')} message={t('checkingAdvice')} />;
}
