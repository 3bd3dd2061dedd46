import { router, useLocalSearchParams } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useIsOnline } from '../../platform/connection.ts';
import { useHolder } from '../../platform/holder.ts';
import { useServices } from '../../platform/services.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { MessageState, QueryState } from '../../ui/states.tsx';
import { PinSheet } from '../../wallet/pin-prompt.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { unlockSession } from '../../wallet/unlock-session.ts';
import { CancelPassSheet } from './cancel-pass-sheet.tsx';
import { useKeptPasses } from './kept-passes.ts';
import { PassCodeScreen } from './pass-code-screen.tsx';
import { usePasses } from './pass-queries.ts';
import { PassSummary, type SecretState } from './pass-summary.tsx';
import { useStrings } from './strings.ts';

export function PassScreen(): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const holder = useHolder();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const { passes, query } = usePasses();
  const keptPass = useKeptPasses().data?.find((candidate) => candidate.id === id);
  const [step, setStep] = useState<'summary' | 'pin' | 'code' | 'cancel'>('summary');
  const showSummary = (): void => setStep('summary');

  const pass = passes.find((candidate) => candidate.id === id);
  if (!pass) {
    return (
      <Screen title={t('title')}>
        <QueryState query={query}>
          {() => <MessageState icon={SearchX} title={t('notFound')} />}
        </QueryState>
      </Screen>
    );
  }

  const { transactionId } = pass;
  const isOpen = pass.status === 'open';
  if (step === 'code' && isOpen && keptPass) {
    return <PassCodeScreen pass={keptPass} onHide={showSummary} />;
  }

  /** As at the lock screen: the keychain decides at once, and the server can overrule it. */
  function revealCode(pin: string): Promise<void> {
    return unlockSession(pin, holder, { unlock: () => setStep('code'), lock: session.lock });
  }

  function getSecretState(): SecretState {
    if (keptPass) return 'kept';
    if (query.isFetching) return 'saving';
    return query.isError || !isOnline ? 'unsaved' : 'missing';
  }

  function renderMainAction(): ReactNode {
    if (transactionId) {
      const openReceipt = (): void => router.navigate(`/transactions/${transactionId}`);
      return <Button label={t('seeReceipt')} onPress={openReceipt} />;
    }
    if (!isOpen || !keptPass) return undefined;
    return (
      <Button variant="accent" icon={QrCode} label={t('showCode')} onPress={() => setStep('pin')} />
    );
  }

  return (
    <>
      <Screen title={t('title')} footer={renderMainAction()} onRefresh={query.refetch}>
        <PassSummary pass={pass} secretState={getSecretState()} />
        <StaleDataBanner query={query} />
        {isOpen && (
          <Button variant="secondary" label={t('cancelPass')} onPress={() => setStep('cancel')} />
        )}
      </Screen>
      {step === 'pin' && (
        <PinSheet message={t('bearerWarning')} onSubmit={revealCode} onClose={showSummary} />
      )}
      {step === 'cancel' && <CancelPassSheet pass={pass} onClose={showSummary} />}
    </>
  );
}
