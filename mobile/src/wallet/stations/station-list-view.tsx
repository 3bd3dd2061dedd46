import { SPACING } from '@fuel-card/client/design-tokens';
import Fuel from 'lucide-react-native/icons/fuel';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ResultList } from '../../ui/result-list.tsx';
import { MessageState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import type { StationEntry } from './sort-stations.ts';
import { StationRow } from './station-row.tsx';
import type { Station } from './station.ts';
import { useStationListStrings } from './strings.ts';

interface StationListViewProps {
  entries: StationEntry[];
  weekMinute: number;
  header?: ReactElement;
  onSelect: (station: Station) => void;
  /** Pass it while a search or a filter applies. */
  onClearFilters?: () => void;
}

/** Entries without a distance are grouped under their city's name. */
export function StationListView({
  entries,
  weekMinute,
  header,
  onSelect,
  onClearFilters,
}: StationListViewProps): ReactElement {
  const t = useStationListStrings();

  function renderEntry(entry: StationEntry, index: number): ReactElement {
    const isFirstOfCity = entries[index - 1]?.station.cityKey !== entry.station.cityKey;
    return (
      <>
        {entry.distanceKm === undefined && isFirstOfCity && (
          <Text variant="caption" color="textMuted" role="heading" isStrong style={styles.city}>
            {entry.station.city}
          </Text>
        )}
        <StationRow entry={entry} weekMinute={weekMinute} onPress={onSelect} />
      </>
    );
  }

  const emptyState = onClearFilters ? (
    <MessageState
      icon={SearchX}
      title={t('noMatch')}
      message={t('noMatchAdvice')}
      action={{ label: t('showAll'), onPress: onClearFilters }}
    />
  ) : (
    <MessageState icon={Fuel} title={t('noStations')} message={t('noStationsAdvice')} />
  );
  return (
    <ResultList
      items={entries}
      getKey={({ station }) => station.id}
      renderItem={renderEntry}
      header={header}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  city: { paddingTop: SPACING.md, marginBottom: -SPACING.sm, textTransform: 'uppercase' },
});
