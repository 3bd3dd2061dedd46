import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../platform/connection.ts';
import { useFormatters } from '../platform/use-formatters.ts';
import { Banner } from '../ui/banner.tsx';
import { useWalletStrings } from './strings.ts';

interface StaleDataBannerProps {
  query: { dataUpdatedAt: number; isError: boolean };
}

/** Labels cached data with its time, while the app is offline or the last refetch has failed. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactElement | null {
  const t = useWalletStrings();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const hasData = query.dataUpdatedAt > 0;
  if (!hasData || (isOnline && !query.isError)) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={isOnline ? undefined : t('offline')}
      message={t('lastUpdated', { time: formatDate(query.dataUpdatedAt, 'dayAndTime') })}
    />
  );
}
