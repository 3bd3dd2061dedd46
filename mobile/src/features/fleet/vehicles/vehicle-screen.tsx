import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../../platform/holder.ts';
import { Banner } from '../../../ui/banner.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { QueryStateScreen } from '../../../ui/query-state-screen.tsx';
import { FLEET_KEY, useRefreshFleet } from '../queries.ts';
import { RecentRefuels } from '../refuels/refuel-lists.tsx';
import { RemovalSheet } from '../removal-sheet.tsx';
import { ConsumptionPanel } from './consumption-panel.tsx';
import { useVehicleStrings } from './strings.ts';
import { VehicleSheet } from './vehicle-sheet.tsx';

/** A company's vehicle, or one saved in the simulator, which is edited there. */
export function VehicleScreen(): ReactElement {
  const t = useVehicleStrings();
  const { api } = useHolder();
  const refreshFleet = useRefreshFleet();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [dialog, setDialog] = useState<'edit' | 'remove'>();
  const query = useQuery({
    queryKey: [FLEET_KEY, 'vehicle', id],
    queryFn: () => api.request('GET /vehicles/:id', { params: { id } }),
  });
  if (!query.data) return <QueryStateScreen title={t('title')} query={query} />;

  const { label: plate, fuelType, tankLitres = '', isCompany, isRemoved } = query.data;
  const companyVehicle = isCompany ? { id, plate, fuelType, tankLitres } : undefined;
  const actions = companyVehicle && !isRemoved && (
    <>
      <IconButton icon={Pencil} label={t('edit')} onPress={() => setDialog('edit')} />
      <IconButton icon={Trash} label={t('remove')} onPress={() => setDialog('remove')} />
    </>
  );
  return (
    <>
      <Screen title={plate} actions={actions} onRefresh={refreshFleet}>
        <StaleDataBanner query={query} />
        {isRemoved && <Banner message={t('removed')} />}
        <ConsumptionPanel vehicle={query.data} />
        {!companyVehicle && (
          <Banner
            message={t('savedVehicleAdvice')}
            action={{ label: t('openHistory'), onPress: () => router.navigate('/history') }}
          />
        )}
        <RecentRefuels source="vehicle" id={id} />
      </Screen>
      {dialog === 'edit' && (
        <VehicleSheet vehicle={companyVehicle} onClose={() => setDialog(undefined)} />
      )}
      {dialog === 'remove' && (
        <RemovalSheet
          title={t('remove')}
          message={t('removeAdvice', { plate })}
          confirmLabel={t('removeAction')}
          sendRemoval={() => api.request('DELETE /fleet/vehicles/:id', { params: { id } })}
          onClose={() => setDialog(undefined)}
        />
      )}
    </>
  );
}
