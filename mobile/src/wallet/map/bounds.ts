import type { Position } from '../../platform/location.ts';
import type { Bounds } from '../../platform/map.ts';

/** About 550 m. It keeps a single point at the zoom level of a neighbourhood. */
const MARGIN_DEGREES = 0.005;

const WORLD_BOUNDS: Bounds = [-170, -60, 170, 70];

export function calculateBounds(positions: readonly Position[]): Bounds {
  if (positions.length === 0) return WORLD_BOUNDS;
  const longitudes = positions.map(({ lng }) => lng);
  const latitudes = positions.map(({ lat }) => lat);
  return [
    Math.min(...longitudes) - MARGIN_DEGREES,
    Math.max(Math.min(...latitudes) - MARGIN_DEGREES, -90),
    Math.max(...longitudes) + MARGIN_DEGREES,
    Math.min(Math.max(...latitudes) + MARGIN_DEGREES, 90),
  ];
}
