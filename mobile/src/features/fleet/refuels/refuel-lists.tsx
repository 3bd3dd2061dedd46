import type { Month } from '@fuel-card/domain/month';
import type { Refuel } from '@fuel-card/server/features/fleet/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../../platform/connection.ts';
import { useHolder } from '../../../platform/holder.ts';
import { usePagedQuery, type PagedQuery } from '../../../platform/use-paged-query.ts';
import { Button } from '../../../ui/button.tsx';
import { Section } from '../../../ui/layout.tsx';
import { List } from '../../../ui/list-row.tsx';
import { PagedList } from '../../../ui/paged-list.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { MessageState, QueryState } from '../../../ui/states.tsx';
import { Text } from '../../../ui/text.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { FLEET_KEY } from '../queries.ts';
import { RefuelRow, type RefuelSource } from './refuel-row.tsx';
import { useRefuelStrings } from './strings.ts';

const RECENT_REFUEL_COUNT = 5;

const ROUTES_BY_SOURCE = {
  driver: 'GET /fleet/drivers/:id/refuels',
  vehicle: 'GET /vehicles/:id/refuels',
  card: 'GET /driver-cards/:id/refuels',
} as const;

function useRefuels(source: RefuelSource, id: string): PagedQuery<Refuel> {
  const { api } = useHolder();
  return usePagedQuery({
    queryKey: [FLEET_KEY, 'refuels', source, id],
    fetchPage: (cursor) =>
      api.request(ROUTES_BY_SOURCE[source], { params: { id }, query: { cursor } }),
  });
}

/** The latest sales of a driver, a vehicle or the holder's own company card. */
export function RecentRefuels({ source, id }: { source: RefuelSource; id: string }): ReactElement {
  const t = useRefuelStrings();
  const isOnline = useIsOnline();
  const { query } = useRefuels(source, id);
  if (!query.data && !isOnline) {
    return (
      <Section title={t('listTitle')}>
        <Text color="textMuted">{t('listWhenOnline')}</Text>
      </Section>
    );
  }

  const seeAllButton = (query.data?.length ?? 0) > RECENT_REFUEL_COUNT && (
    <Button
      variant="text"
      label={t('seeAll')}
      onPress={() => router.push({ pathname: '/refuels', params: { source, id } })}
    />
  );
  return (
    <Section title={t('listTitle')} action={seeAllButton}>
      <QueryState query={query}>
        {(refuels) => (
          <List>
            {refuels.length === 0 && <Text color="textMuted">{t('empty')}</Text>}
            {refuels.slice(0, RECENT_REFUEL_COUNT).map((refuel) => (
              <RefuelRow key={refuel.id} refuel={refuel} source={source} />
            ))}
          </List>
        )}
      </QueryState>
    </Section>
  );
}

interface RefuelListScreenProps {
  title: string;
  emptyMessage: string;
  refuels: PagedQuery<Refuel>;
  source?: RefuelSource;
}

function RefuelListScreen({
  title,
  emptyMessage,
  refuels,
  source,
}: RefuelListScreenProps): ReactElement {
  return (
    <Screen title={title} isScrollable={false}>
      <PagedList
        {...refuels}
        banner={<StaleDataBanner query={refuels.query} />}
        emptyState={<MessageState message={emptyMessage} />}
        renderItem={({ item }) => <RefuelRow refuel={item} source={source} />}
      />
    </Screen>
  );
}

export function AllRefuelsScreen(): ReactElement {
  const t = useRefuelStrings();
  const { source, id } = useLocalSearchParams<{ source: RefuelSource; id: string }>();
  const refuels = useRefuels(source, id);
  return (
    <RefuelListScreen
      title={t('listTitle')}
      emptyMessage={t('empty')}
      refuels={refuels}
      source={source}
    />
  );
}

export function WarningsScreen(): ReactElement {
  const t = useRefuelStrings();
  const { api } = useHolder();
  const { month } = useLocalSearchParams<{ month: Month }>();
  const refuels = usePagedQuery({
    queryKey: [FLEET_KEY, 'warnings', month],
    fetchPage: (cursor) => api.request('GET /fleet/warnings', { query: { month, cursor } }),
  });
  return (
    <RefuelListScreen title={t('warningsTitle')} emptyMessage={t('noWarnings')} refuels={refuels} />
  );
}
