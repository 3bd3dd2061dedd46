import type { SignedInDevice } from '@fuel-card/server/features/settings/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { useFormatters } from '../../platform/use-formatters.ts';
import { Banner } from '../../ui/banner.tsx';
import { IconBadge } from '../../ui/icon.tsx';
import { List, ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ConfirmSheet } from '../../wallet/confirm-sheet.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { useStrings } from './strings.ts';

const DEVICES_QUERY_KEY = ['devices'];

function DeviceRow({
  device,
  onPress,
}: {
  device: SignedInDevice;
  onPress?: () => void;
}): ReactElement {
  const t = useStrings();
  const { formatDate } = useFormatters();
  const { name, isCurrent, signedInAt } = device;
  return (
    <ListRow
      leading={<IconBadge icon={Smartphone} tone={isCurrent ? 'success' : 'neutral'} />}
      title={name ?? t('unknownDevice')}
      subtitle={
        isCurrent
          ? t('thisDevice')
          : t('signedInAt', { time: formatDate(signedInAt, 'dateAndTime') })
      }
      onPress={onPress}
    />
  );
}

function SignOutDeviceSheet({
  device,
  onClose,
}: {
  device: SignedInDevice;
  onClose: () => void;
}): ReactElement {
  const t = useStrings();
  const { api, queryClient } = useHolder();
  const signOut = useMutation({
    mutationFn: () => api.request('POST /devices/:id/sign-out', { params: { id: device.id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY }),
  });

  return (
    <ConfirmSheet
      title={t('signOutDeviceTitle')}
      confirmLabel={t('signOutDevice')}
      mutation={signOut}
      onConfirm={() => signOut.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <DeviceRow device={device} />
      <Text color="textMuted">{t('signOutDeviceAdvice')}</Text>
    </ConfirmSheet>
  );
}

export function DevicesScreen(): ReactElement {
  const t = useStrings();
  const { api } = useHolder();
  const [selectedDevice, setSelectedDevice] = useState<SignedInDevice>();
  const query = useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: () => api.request('GET /devices'),
  });

  return (
    <>
      <Screen title={t('devices')} onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <QueryState query={query}>
          {({ items }) => (
            <>
              <List>
                {items.map((device) => (
                  <DeviceRow
                    key={device.id}
                    device={device}
                    onPress={device.isCurrent ? undefined : () => setSelectedDevice(device)}
                  />
                ))}
              </List>
              <Banner
                message={t('devicesAdvice')}
                action={{ label: t('changePin'), onPress: () => router.navigate('/settings/pin') }}
              />
            </>
          )}
        </QueryState>
      </Screen>
      {selectedDevice && (
        <SignOutDeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(undefined)} />
      )}
    </>
  );
}
