import type { OwnerException } from '@fuel-card/server/features/fleet/contract';
import { router } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { useExceptionStrings } from './strings.ts';

export function ExceptionBanner({ exception }: { exception: OwnerException }): ReactElement {
  const t = useExceptionStrings();
  const { formatUv } = useFormatters();
  const { id, driverName, amountUv, stationName } = exception;
  return (
    <Banner
      tone="warning"
      icon={Hand}
      title={t('asks', { name: driverName })}
      message={`${formatUv(amountUv)} · ${stationName}`}
      action={{ label: t('answer'), onPress: () => router.navigate(`/fleet/exceptions/${id}`) }}
    />
  );
}
