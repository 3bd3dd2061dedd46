import { EXCEPTION_LIFETIME_MINUTES } from '@fuel-card/domain/driver-rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { ConnectionGate } from '../../../wallet/connection-gate.tsx';
import { PinSheet } from '../../../wallet/pin-prompt.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { ErrorBanner } from '../error-banner.tsx';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { FLEET_KEY, useRefreshFleet } from '../queries.ts';
import { ExceptionTicket } from './exception-ticket.tsx';
import { useExceptionStrings } from './strings.ts';

/** The owner's answer to a driver's request. */
export function ExceptionScreen(): ReactElement {
  const t = useExceptionStrings();
  const { formatUv } = useFormatters();
  const { api } = useHolder();
  const refreshFleet = useRefreshFleet();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isPinOpen, setIsPinOpen] = useState(false);
  const query = useQuery({
    queryKey: [FLEET_KEY, 'exception', id],
    queryFn: () => api.request('GET /fleet/exceptions/:id', { params: { id } }),
  });
  const denial = useMutation({
    mutationFn: () => api.request('POST /fleet/exceptions/:id/deny', { params: { id } }),
    onSuccess: refreshFleet,
  });

  async function allowException(pin: string): Promise<void> {
    await api.request('POST /fleet/exceptions/:id/allow', { params: { id }, body: { pin } });
    await refreshFleet();
    setIsPinOpen(false);
  }

  if (!query.data) return <QueryStateScreen title={t('title')} query={query} />;
  const { status, driverName, amountUv } = query.data;
  const footer = (status === 'requested' || status === 'allowed') && (
    <ConnectionGate>
      <ErrorBanner error={denial.error} />
      {status === 'requested' && <Button label={t('allow')} onPress={() => setIsPinOpen(true)} />}
      <Button
        variant="text"
        label={t(status === 'requested' ? 'deny' : 'withdraw')}
        isBusy={denial.isPending}
        onPress={denial.mutate}
      />
    </ConnectionGate>
  );
  return (
    <>
      <Screen title={t('title')} footer={footer} onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <ExceptionTicket exception={query.data} />
      </Screen>
      {isPinOpen && (
        <PinSheet
          message={t('pinAdvice', {
            name: driverName,
            amount: formatUv(amountUv),
            minutes: EXCEPTION_LIFETIME_MINUTES,
          })}
          onSubmit={allowException}
          onClose={() => setIsPinOpen(false)}
        />
      )}
    </>
  );
}
