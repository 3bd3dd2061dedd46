import type { TopUpProgress } from '@fuel-card/server/features/top-ups/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { goHome } from '../../platform/navigation.ts';
import { LONG_POLL_SECONDS, useLongPoll } from '../../platform/use-long-poll.ts';
import { Banner } from '../../ui/banner.tsx';
import { QueryStateScreen } from '../../ui/query-state-screen.tsx';
import { cacheTransaction } from '../../wallet/home-query.ts';
import { OutcomeScreen } from '../../wallet/outcome-screen.tsx';
import { PayerInstructions } from './payer-instructions.tsx';
import { useStrings } from './strings.ts';

function isFinal({ transaction }: TopUpProgress): boolean {
  return transaction.status !== 'pending';
}

export function PendingScreen(): ReactElement {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api, queryClient } = useHolder();

  const progressQuery = useLongPoll<TopUpProgress>({
    queryKey: ['top-up', id],
    isFinal,
    async waitForState(known, signal) {
      const query = known ? { wait: LONG_POLL_SECONDS, knownAction: known.nextAction?.type } : {};
      const progress = await api.request('GET /top-ups/:id', { params: { id }, query, signal });
      // Only a result seen arriving is the card's latest transaction.
      if (known && isFinal(progress)) cacheTransaction(queryClient, progress.transaction);
      return progress;
    },
  });

  const progress = progressQuery.data;
  if (!progress) {
    return <QueryStateScreen title={t('pendingTitle')} query={progressQuery} />;
  }
  if (!isFinal(progress)) return <PayerInstructions progress={progress} />;

  const { transaction } = progress;
  // After a timeout the operator may still collect, so a retry could charge the holder twice.
  const hasTimedOut = transaction.failureReason === 'timed_out';
  const retryTopUp = (): void => router.replace(`/top-up?netUv=${transaction.amountUv}`);
  return (
    <OutcomeScreen
      outcome={{ outcome: 'done', result: transaction }}
      onClose={goHome}
      onRetry={transaction.status === 'succeeded' || hasTimedOut ? undefined : retryTopUp}
    >
      {hasTimedOut && <Banner message={t('lateSuccess')} />}
    </OutcomeScreen>
  );
}
