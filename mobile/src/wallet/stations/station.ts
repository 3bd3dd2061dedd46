import type { FuelType } from '@fuel-card/domain/fuel';
import { normalizeSearchText } from '@fuel-card/domain/search-text';
import type {
  ListedStation,
  OpeningHours,
  StationList,
} from '@fuel-card/server/features/stations/contract';

export interface Station extends Omit<ListedStation, 'openingHoursIndex'> {
  openingHours: OpeningHours;
  /** The city without accents, case or punctuation. */
  cityKey: string;
  /** The name and the city, in the same form. */
  searchText: string;
}

export function toStations({ items, openingHours }: StationList): Station[] {
  return items.map(({ openingHoursIndex, ...station }) => {
    const cityKey = normalizeSearchText(station.city);
    return {
      ...station,
      openingHours: openingHours[openingHoursIndex] as OpeningHours,
      cityKey,
      searchText: `${normalizeSearchText(station.name)} ${cityKey}`,
    };
  });
}

/** Returns a predicate that is true when the name or the city holds every word of `query`. */
export function createStationMatcher(query: string): (station: Station) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return ({ searchText }) => words.every((word) => searchText.includes(word));
}

export function findPriceUv(station: Station, fuelType: FuelType): number | undefined {
  return station.fuels.find((fuel) => fuel.fuelType === fuelType)?.priceUv;
}

export function hasFuelInStock(station: Station, fuelType: FuelType): boolean {
  return (
    findPriceUv(station, fuelType) !== undefined && !station.outOfStockFuels.includes(fuelType)
  );
}
