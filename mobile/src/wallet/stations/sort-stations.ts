import { normalizeSearchText } from '@fuel-card/domain/search-text';
import type { Position } from '../../platform/location.ts';
import type { Station } from './station.ts';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface StationEntry {
  station: Station;
  /** In a straight line. Absent without a position. */
  distanceKm?: number;
}

/** The haversine formula. Turf's validates both points at each call, which doubles the sort's time. */
function calculateDistanceKm(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + lngScale * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function sortStationsByDistance(stations: Station[], position: Position): StationEntry[] {
  const stationCount = stations.length;
  const entries = stations.map((station) => ({
    station,
    distanceKm: calculateDistanceKm(position, station),
  }));
  // A typed array sorts natively, with no comparator to call. A key packs metres and an index.
  const sortKeys = new Float64Array(
    entries.map(({ distanceKm }, index) => Math.round(distanceKm * 1000) * stationCount + index),
  ).sort();
  return entries.map(
    (_, rank) => entries[(sortKeys[rank] as number) % stationCount] as StationEntry,
  );
}

/** The other stations keep their order. */
export function moveCityFirst(entries: StationEntry[], city: string): StationEntry[] {
  const cityKey = normalizeSearchText(city);
  return [
    ...entries.filter(({ station }) => station.cityKey === cityKey),
    ...entries.filter(({ station }) => station.cityKey !== cityKey),
  ];
}
