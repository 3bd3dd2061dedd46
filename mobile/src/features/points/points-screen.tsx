import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useHolder } from '../../platform/holder.ts';
import { QueryStateScreen } from '../../ui/query-state-screen.tsx';
import { StaleDataBanner } from '../../wallet/stale-data-banner.tsx';
import { ConversionForm } from './conversion-form.tsx';
import { useStrings } from './strings.ts';

export function PointsScreen(): ReactElement {
  const t = useStrings();
  const { api } = useHolder();
  const query = useQuery({
    queryKey: ['points'],
    queryFn: () => api.request('GET /points'),
    meta: { isPersisted: true },
  });
  if (query.data)
    return <ConversionForm account={query.data} banner={<StaleDataBanner query={query} />} />;
  return <QueryStateScreen title={t('title')} query={query} />;
}
