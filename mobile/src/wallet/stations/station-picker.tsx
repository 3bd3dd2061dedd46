import { useState, type ReactElement } from 'react';
import { SearchScreen } from '../../ui/search-screen.tsx';
import { Overlay } from '../../ui/sheet.tsx';
import { QueryState } from '../../ui/states.tsx';
import type { StationEntry } from './sort-stations.ts';
import { StationListView } from './station-list-view.tsx';
import { createStationMatcher, type Station } from './station.ts';
import { useStationListStrings } from './strings.ts';
import { useNearbyStations } from './use-stations.ts';
import { useWeekMinute } from './use-week-minute.ts';

interface ChoicesProps {
  entries: StationEntry[];
  timeZone: string;
  onSelect: (station: Station) => void;
  onClearFilters?: () => void;
}

function Choices({ timeZone, ...listProps }: ChoicesProps): ReactElement {
  const weekMinute = useWeekMinute(timeZone);
  return <StationListView weekMinute={weekMinute} {...listProps} />;
}

interface StationPickerProps {
  title: string;
  onSelect: (station: Station) => void;
  onClose: () => void;
}

/** A full-screen choice of one station, nearest first. It is open for as long as it is rendered. */
export function StationPicker({ title, onSelect, onClose }: StationPickerProps): ReactElement {
  const t = useStationListStrings();
  const { query, entries } = useNearbyStations();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createStationMatcher(searchText);
  return (
    <Overlay title={title} onClose={onClose}>
      <SearchScreen
        title={title}
        onBack={onClose}
        label={t('search')}
        value={searchText}
        onChangeText={setSearchText}
      >
        <QueryState query={query}>
          {({ timeZone }) => (
            <Choices
              entries={entries.filter(({ station }) => matchesSearch(station))}
              timeZone={timeZone}
              onSelect={onSelect}
              onClearFilters={searchText ? () => setSearchText('') : undefined}
            />
          )}
        </QueryState>
      </SearchScreen>
    </Overlay>
  );
}
