import { normalizeKeyword } from '../../documents/import/cells.ts';
import { iterateWithYields } from '../../platform/iterate-with-yields.ts';
import type { StationRecord } from './contract.ts';

/** About 100 metres, which covers coordinates that a spreadsheet has rounded to three decimals. */
const POSITION_TOLERANCE_DEGREES = 0.001;

export interface StationIdentity {
  code?: string | null;
  name: string;
  city: string;
  lat: number;
  lng: number;
}

function getCodeKey({ code }: StationIdentity): string | undefined {
  return code ? `code ${code.toLowerCase()}` : undefined;
}

function getPositionKey({ name, lat, lng }: StationIdentity): string {
  return `position ${lat} ${lng} ${normalizeKeyword(name)}`;
}

function getCityKey({ name, city }: StationIdentity): string {
  return `${normalizeKeyword(city)} ${normalizeKeyword(name)}`;
}

/** Two rows of one file that share this key describe the same station. */
export function getIdentityKey(row: StationIdentity): string {
  return getCodeKey(row) ?? getPositionKey(row);
}

function isSameStation(row: StationIdentity, station: StationRecord): boolean {
  if (row.code && station.code) return getCodeKey(row) === getCodeKey(station);
  return Math.hypot(row.lat - station.lat, row.lng - station.lng) <= POSITION_TOLERANCE_DEGREES;
}

async function groupStations(
  stations: Iterable<StationRecord>,
  getKey: (station: StationIdentity) => string | undefined,
): Promise<Map<string | undefined, StationRecord[]>> {
  const groups = new Map<string | undefined, StationRecord[]>();
  for await (const station of iterateWithYields(stations)) {
    const key = getKey(station);
    if (key === undefined) continue;
    const group = groups.get(key) ?? [];
    group.push(station);
    groups.set(key, group);
  }
  return groups;
}

/**
 * Pairs rows with existing stations, each at most once: by code, then by name and exact position,
 * then by name, city and a nearby position. A name and a city alone do not identify a station,
 * since a network often has several of one name in a city.
 */
export async function matchStations<Row extends StationIdentity>(
  rows: Row[],
  stations: StationRecord[],
): Promise<Map<Row, StationRecord>> {
  const matches = new Map<Row, StationRecord>();
  const unmatchedStations = new Set(stations);
  for (const getKey of [getCodeKey, getPositionKey, getCityKey]) {
    const candidatesByKey = await groupStations(unmatchedStations, getKey);
    for await (const row of iterateWithYields(rows.filter((row) => !matches.has(row)))) {
      const station = candidatesByKey
        .get(getKey(row))
        ?.find((candidate) => unmatchedStations.has(candidate) && isSameStation(row, candidate));
      if (!station) continue;
      matches.set(row, station);
      unmatchedStations.delete(station);
    }
  }
  return matches;
}
