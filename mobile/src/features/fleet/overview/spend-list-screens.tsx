import type { Month } from '@fuel-card/domain/month';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack } from '../../../platform/navigation.ts';
import { ResultList } from '../../../ui/result-list.tsx';
import { SearchScreen } from '../../../ui/search-screen.tsx';
import { MessageState, QueryState } from '../../../ui/states.tsx';
import { StaleDataBanner } from '../../../wallet/stale-data-banner.tsx';
import { matchesSearch } from '../match-name.ts';
import { useOverview } from '../queries.ts';
import { listSpendItems, SpendRow, type SpendGroup } from './spend-row.tsx';
import { useOverviewStrings } from './strings.ts';

function SpendListScreen({ group }: { group: SpendGroup }): ReactElement {
  const t = useOverviewStrings();
  const { month } = useLocalSearchParams<{ month?: Month }>();
  const query = useOverview(month);
  const [searchText, setSearchText] = useState('');
  return (
    <SearchScreen
      title={t(group)}
      onBack={goBack}
      label={t(`search_${group}`)}
      value={searchText}
      onChangeText={setSearchText}
    >
      <QueryState query={query}>
        {(overview) => (
          <ResultList
            items={listSpendItems(overview, group).filter(({ name }) =>
              matchesSearch(name, searchText),
            )}
            getKey={({ path }) => path}
            renderItem={(item) => <SpendRow item={item} />}
            header={<StaleDataBanner query={query} />}
            emptyState={<MessageState title={t('noMatch')} />}
          />
        )}
      </QueryState>
    </SearchScreen>
  );
}

export function DriversScreen(): ReactElement {
  return <SpendListScreen group="drivers" />;
}

export function VehiclesScreen(): ReactElement {
  return <SpendListScreen group="vehicles" />;
}
