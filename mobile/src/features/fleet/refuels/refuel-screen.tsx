import type { VehicleReading } from '@fuel-card/domain/consumption';
import type { RefuelDetail } from '@fuel-card/server/features/fleet/contract';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { goBack } from '../../../platform/navigation.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { FLEET_KEY } from '../queries.ts';
import { ReadingForm } from './reading-form.tsx';
import { RefuelTicket } from './refuel-ticket.tsx';
import { useRefuelStrings } from './strings.ts';

function useRefuel(id: string): UseQueryResult<RefuelDetail> {
  const { api } = useHolder();
  return useQuery({
    queryKey: [FLEET_KEY, 'refuel', id],
    queryFn: () => api.request('GET /refuels/:id', { params: { id } }),
  });
}

function ReadingAdvice({ hasVehicle }: { hasVehicle: boolean }): ReactElement {
  const t = useRefuelStrings();
  if (hasVehicle) return <Banner icon={Gauge} message={t('readingAdvice')} />;
  const action = { label: t('openSimulator'), onPress: () => router.replace('/simulator') };
  return <Banner icon={Gauge} message={t('noVehicleAdvice')} action={action} />;
}

export function RefuelScreen(): ReactElement {
  const t = useRefuelStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRefuel(id);
  if (!query.data) return <QueryStateScreen title={t('title')} query={query} />;

  const { reading, driverName, vehicleChoices } = query.data;
  const hasVehicle = vehicleChoices !== undefined && vehicleChoices.length > 0;
  const isOwnSale = vehicleChoices !== undefined && driverName === undefined;
  const footer = hasVehicle && (
    <Button
      variant={reading ? 'secondary' : 'primary'}
      label={t(reading ? 'correctReading' : 'addReading')}
      onPress={() => router.navigate(`/refuels/reading/${id}`)}
    />
  );
  return (
    <Screen title={t('title')} footer={footer} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {isOwnSale && !reading && <ReadingAdvice hasVehicle={hasVehicle} />}
      <RefuelTicket refuel={query.data} />
    </Screen>
  );
}

export function ReadingScreen(): ReactElement {
  const t = useRefuelStrings();
  const { api, queryClient } = useHolder();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRefuel(id);
  const saving = useMutation({
    mutationFn: (body: VehicleReading) => api.request('PUT /refuels/:id', { params: { id }, body }),
    // The simulator's measured figure changes too.
    onSuccess: () => queryClient.invalidateQueries(),
  });
  if (!query.data) return <QueryStateScreen title={t('readingTitle')} query={query} />;
  return (
    <ReadingForm
      vehicles={query.data.vehicleChoices ?? []}
      initialReading={query.data.reading ?? {}}
      submitLabel={t('save')}
      mutation={saving}
      onSubmit={(reading) => saving.mutate(reading, { onSuccess: goBack })}
      onBack={goBack}
    />
  );
}
