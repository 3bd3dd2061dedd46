import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../platform/use-formatters.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Text } from '../../../ui/text.tsx';
import { useRouteStrings } from './route-strings.ts';
import type { RoadRoute } from './stadia-client.ts';

interface RouteSummaryProps {
  route: UseQueryResult<RoadRoute>;
  onAccept: (distanceKm: string) => void;
  onTypeDistance: () => void;
}

/** The road distance or, if routing failed, a request to type it. It never shows an estimate. */
export function RouteSummary({ route, onAccept, onTypeDistance }: RouteSummaryProps): ReactElement {
  const t = useRouteStrings();
  const { formatNumber } = useFormatters();
  if (route.isError) {
    return (
      <>
        <Banner
          tone="warning"
          message={t('routeFailed')}
          action={{ label: t('retry'), onPress: () => void route.refetch() }}
        />
        <Button label={t('typeDistance')} onPress={onTypeDistance} />
      </>
    );
  }
  const distanceKm = route.data?.distanceKm.toFixed(1) ?? '';
  if (distanceKm === '0.0') return <Banner tone="warning" message={t('samePlace')} />;
  return (
    <>
      <Text variant="heading" align="center" role="status" aria-live="polite">
        {route.isPending
          ? t('calculating')
          : t('roadDistance', { distance: formatNumber(distanceKm) })}
      </Text>
      <Button
        label={t('useDistance')}
        isBusy={route.isPending}
        onPress={() => onAccept(distanceKm)}
      />
    </>
  );
}
