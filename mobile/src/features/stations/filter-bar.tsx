import { FUEL_NAMES, FUEL_TYPES } from '@fuel-card/domain/fuel';
import type { ReactElement } from 'react';
import { useLanguage } from '../../platform/i18n.ts';
import { Chip, ChipRow } from '../../ui/chips.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { useStationListStrings } from '../../wallet/stations/strings.ts';
import type { StationFilters } from './filter-stations.ts';
import { useStrings } from './strings.ts';

interface FilterBarProps {
  filters: StationFilters;
  onChange: (filters: StationFilters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const t = useStrings();
  const searchLabel = useStationListStrings()('search');
  const fuelNames = FUEL_NAMES[useLanguage()];
  return (
    <>
      <SearchField
        label={searchLabel}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ ...filters, searchText })}
      />
      <ChipRow>
        <Chip
          label={t('openNow')}
          isSelected={filters.isOpenNow}
          onPress={() => onChange({ ...filters, isOpenNow: !filters.isOpenNow })}
        />
        {FUEL_TYPES.map((fuelType) => {
          const isSelected = filters.fuelType === fuelType;
          return (
            <Chip
              key={fuelType}
              label={fuelNames[fuelType]}
              isSelected={isSelected}
              onPress={() => onChange({ ...filters, fuelType: isSelected ? undefined : fuelType })}
            />
          );
        })}
      </ChipRow>
    </>
  );
}
