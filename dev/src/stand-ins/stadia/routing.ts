import polyline from '@mapbox/polyline';
import {
  findNearestTown,
  findShortestPath,
  measureDistanceKm,
  ROADS,
  type Position,
} from './road-network.ts';

const MAX_DISTANCE_TO_TOWN_KM = 90;
/** A road is longer than the straight segments that stand for it. */
const DETOUR_RATIO = 1.07;
const SECONDS_PER_KM = 60;
const SHAPE_PRECISION = 6;

function findPath(origin: Position, destination: Position): Position[] | undefined {
  const start = findNearestTown(origin, ROADS.flat());
  const end = findNearestTown(destination, ROADS.flat());
  const offRoadKm = Math.max(measureDistanceKm(origin, start), measureDistanceKm(destination, end));
  if (offRoadKm > MAX_DISTANCE_TO_TOWN_KM) return undefined;
  return [origin, ...findShortestPath(start, end), destination];
}

function summarizePath(path: Position[]): object {
  const straightKm = path.reduce(
    (total, position, index) => total + measureDistanceKm(path[index - 1] ?? position, position),
    0,
  );
  const length = Number((straightKm * DETOUR_RATIO).toFixed(3));
  const latitudes = path.map(({ lat }) => lat);
  const longitudes = path.map(({ lng }) => lng);
  return {
    length,
    time: Math.round(length * SECONDS_PER_KM),
    min_lat: Math.min(...latitudes),
    max_lat: Math.max(...latitudes),
    min_lon: Math.min(...longitudes),
    max_lon: Math.max(...longitudes),
  };
}

/** The `trip` of a `/route/v1` response, or undefined when a place is far from every road. */
export function buildTrip(origin: Position, destination: Position): object | undefined {
  const path = findPath(origin, destination);
  if (!path) return undefined;
  const summary = summarizePath(path);
  const shape = polyline.encode(
    path.map(({ lat, lng }) => [lat, lng]),
    SHAPE_PRECISION,
  );
  return {
    status: 0,
    status_message: 'Found route between points',
    units: 'kilometers',
    language: 'en-US',
    locations: [origin, destination].map(({ lat, lng }, index) => ({
      type: 'break',
      lat,
      lon: lng,
      original_index: index,
    })),
    legs: [{ shape, summary }],
    summary,
  };
}
