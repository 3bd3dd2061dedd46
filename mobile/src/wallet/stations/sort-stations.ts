import { normalizeSearchText } from '@fuel-card/domain/search-text';
import { distance } from '@turf/distance';
import type { Position } from '../../platform/location.ts';
import type { Station } from './station.ts';

export interface StationEntry {
  station: Station;
  /** In a straight line. Absent without a position. */
  distanceKm?: number;
}

export function sortStationsByDistance(stations: Station[], position: Position): StationEntry[] {
  const origin = [position.lng, position.lat];
  return stations
    .map((station) => ({ station, distanceKm: distance(origin, [station.lng, station.lat]) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** The other stations keep their order. */
export function moveCityFirst(entries: StationEntry[], city: string): StationEntry[] {
  const cityKey = normalizeSearchText(city);
  return [
    ...entries.filter(({ station }) => station.cityKey === cityKey),
    ...entries.filter(({ station }) => station.cityKey !== cityKey),
  ];
}
