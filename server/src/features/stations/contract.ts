import type { FuelPrice, FuelType } from '@fuel-card/domain/fuel';
import type { OpeningWeek } from '@fuel-card/domain/opening-hours';

export interface OpeningHours {
  /** As staff wrote them. */
  text: string;
  /** Null when `text` could not be read. */
  week: OpeningWeek | null;
}

export interface ListedStation {
  id: string;
  name: string;
  city: string;
  lat: number;
  lng: number;
  /** An index into the list's `openingHours`, which many stations share. */
  openingHoursIndex: number;
  fuels: FuelPrice[];
  outOfStockFuels: FuelType[];
}

export interface StationList {
  /** A hash of the other fields. */
  version: string;
  /** The network's time zone, in which the opening hours apply. */
  timeZone: string;
  openingHours: OpeningHours[];
  /** The active stations, by city and then by name. */
  items: ListedStation[];
}

export interface StationsApi {
  'GET /stations': {
    query: { knownVersion?: string };
    response: StationList | { isUnchanged: true };
  };
}
