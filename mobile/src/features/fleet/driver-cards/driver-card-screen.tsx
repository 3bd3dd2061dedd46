import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { LoadingState, MessageState } from '../../../ui/states.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { ErrorBanner } from '../error-banner.tsx';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { useDriverCards, useRefreshFleet } from '../queries.ts';
import { RemovalSheet } from '../removal-sheet.tsx';
import { CardDetails } from './card-details.tsx';
import { useCardStrings } from './strings.ts';

/** A driver's company card, or the invitation to one. */
export function DriverCardScreen(): ReactElement {
  const t = useCardStrings();
  const { api, queryClient } = useHolder();
  const refreshFleet = useRefreshFleet();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDriverCards();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const acceptance = useMutation({
    mutationFn: () => api.request('POST /driver-cards/:id/accept', { params: { id } }),
    // Home changes too: it tells Pay to offer the choice of card.
    onSuccess: () => queryClient.invalidateQueries(),
  });
  if (!query.data) return <QueryStateScreen title={t('title')} query={query} />;

  const card = query.data.find((candidate) => candidate.id === id);
  if (!card) {
    return (
      <Screen title={t('title')} onRefresh={refreshFleet}>
        <StaleDataBanner query={query} />
        {query.isFetching ? (
          <LoadingState />
        ) : (
          <MessageState title={t('gone')} message={t('goneAdvice')} />
        )}
      </Screen>
    );
  }

  const removalKind = card.status === 'invited' ? 'decline' : 'giveBack';
  const footer = card.status === 'invited' && (
    <ConnectionGate>
      <ErrorBanner error={acceptance.error} />
      <Button label={t('accept')} isBusy={acceptance.isPending} onPress={acceptance.mutate} />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('title')} footer={footer} onRefresh={refreshFleet}>
        <StaleDataBanner query={query} />
        <CardDetails card={card} />
        <Button variant="text" label={t(removalKind)} onPress={() => setIsRemovalOpen(true)} />
      </Screen>
      {isRemovalOpen && (
        <RemovalSheet
          title={t(removalKind)}
          message={t(`${removalKind}Advice`, { company: card.companyName })}
          confirmLabel={t(`${removalKind}Action`)}
          sendRemoval={() => api.request('DELETE /driver-cards/:id', { params: { id } })}
          onClose={() => setIsRemovalOpen(false)}
        />
      )}
    </>
  );
}
