import type { FuelType } from '@fuel-card/domain/fuel';
import { isOpenAt } from '@fuel-card/domain/opening-status';
import type { StationEntry } from '../../wallet/stations/sort-stations.ts';
import {
  createStationMatcher,
  hasFuelInStock,
  type Station,
} from '../../wallet/stations/station.ts';

export interface StationFilters {
  searchText: string;
  fuelType?: FuelType;
  isOpenNow: boolean;
}

export const NO_FILTERS: StationFilters = { searchText: '', isOpenNow: false };

/** A station with unknown hours may be open, so the open-now filter keeps it. */
function mayBeOpen({ openingHours: { week } }: Station, weekMinute: number): boolean {
  return week === null || isOpenAt(week, weekMinute);
}

export function filterStations(
  entries: StationEntry[],
  { searchText, fuelType, isOpenNow }: StationFilters,
  weekMinute: number,
): StationEntry[] {
  const matchesSearch = createStationMatcher(searchText);
  return entries.filter(
    ({ station }) =>
      matchesSearch(station) &&
      (!fuelType || hasFuelInStock(station, fuelType)) &&
      (!isOpenNow || mayBeOpen(station, weekMinute)),
  );
}
