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
  const stationCount = stations.length;
  const distancesKm = stations.map(({ lng, lat }) => distance(origin, [lng, lat]));
  // A typed array sorts natively, with no comparator to call. A key packs metres and an index.
  const sortKeys = new Float64Array(
    distancesKm.map((distanceKm, index) => Math.round(distanceKm * 1000) * stationCount + index),
  ).sort();
  return Array.from(sortKeys, (sortKey) => {
    const index = sortKey % stationCount;
    return { station: stations[index] as Station, distanceKm: distancesKm[index] };
  });
}

/** The other stations keep their order. */
export function moveCityFirst(entries: StationEntry[], city: string): StationEntry[] {
  const cityKey = normalizeSearchText(city);
  return [
    ...entries.filter(({ station }) => station.cityKey === cityKey),
    ...entries.filter(({ station }) => station.cityKey !== cityKey),
  ];
}
