import type { Palette } from '@fuel-card/client/design-tokens';
import type { FeatureCollection } from 'geojson';
import type { Position } from '../../platform/location.ts';
import type { MapOverlay } from '../../platform/map.ts';

/** A label needs a font that the style's glyph server has. */
const LABEL_FONT = ['Stadia Semibold'];

export interface Marker extends Position {
  id?: string;
  /** One or two characters. */
  label?: string;
}

function toFeatureCollection(markers: readonly Marker[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: markers.map(({ lat, lng, id, label }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { id: id ?? '', label: label ?? '' },
    })),
  };
}

/** Green discs. A cluster shows its count, and a marker its label. */
export function createMarkerOverlay(
  id: string,
  markers: readonly Marker[],
  palette: Palette,
): MapOverlay {
  return {
    id,
    data: toFeatureCollection(markers),
    layers: [
      {
        id: `${id}-discs`,
        source: id,
        type: 'circle',
        paint: {
          'circle-color': palette.primary,
          'circle-radius': ['case', ['==', ['get', 'label'], ''], 9, 15],
          'circle-stroke-color': palette.surface,
          'circle-stroke-width': 2,
        },
      },
      {
        id: `${id}-labels`,
        source: id,
        type: 'symbol',
        layout: {
          'text-field': [
            'to-string',
            ['coalesce', ['get', 'point_count_abbreviated'], ['get', 'label']],
          ],
          'text-font': LABEL_FONT,
          'text-size': 13,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': palette.onPrimary },
      },
    ],
  };
}

/** The holder's position: an amber dot with a halo. */
export function createPositionOverlay(
  position: Position | undefined,
  palette: Palette,
): MapOverlay {
  const id = 'holder-position';
  return {
    id,
    data: toFeatureCollection(position ? [position] : []),
    layers: [
      {
        id: `${id}-halo`,
        source: id,
        type: 'circle',
        paint: { 'circle-color': palette.accent, 'circle-opacity': 0.3, 'circle-radius': 16 },
      },
      {
        id: `${id}-dot`,
        source: id,
        type: 'circle',
        paint: {
          'circle-color': palette.accent,
          'circle-radius': 6,
          'circle-stroke-color': palette.onAccent,
          'circle-stroke-width': 2,
        },
      },
    ],
  };
}
