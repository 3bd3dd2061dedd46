import { PALETTES, type ColorScheme } from '@fuel-card/client/design-tokens';
import type { FilterSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

const MAP_COLORS = {
  light: {
    water: '#C9DAD9',
    land: '#E6E1D4',
    homeLand: '#FBF9F3',
    border: '#B5B09F',
    road: '#E2CF9F',
  },
  dark: {
    water: '#0D1A1C',
    land: '#1A1E1A',
    homeLand: '#272D27',
    border: '#4C5349',
    road: '#55503B',
  },
};

/** Layers that draw the features of one `kind` from `loadMapData`. */
function selectKind(kind: string): { source: string; filter: FilterSpecification } {
  return { source: 'basemap', filter: ['==', ['get', 'kind'], kind] };
}

/** With no `glyphs`, maplibre-gl draws labels in the browser's own fonts, so no font is fetched. */
export function buildMapStyle(scheme: ColorScheme, dataUrl: string): StyleSpecification {
  const colors = MAP_COLORS[scheme];
  const { textMuted } = PALETTES[scheme];
  return {
    version: 8,
    sources: {
      basemap: { type: 'geojson', data: dataUrl, attribution: 'Natural Earth, GeoNames' },
    },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
      {
        id: 'land',
        type: 'fill',
        ...selectKind('country'),
        paint: { 'fill-color': ['case', ['get', 'isHome'], colors.homeLand, colors.land] },
      },
      {
        id: 'borders',
        type: 'line',
        ...selectKind('country'),
        paint: { 'line-color': colors.border },
      },
      {
        id: 'roads',
        type: 'line',
        ...selectKind('road'),
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': colors.road,
          'line-width': ['interpolate', ['linear'], ['zoom'], 5, 1, 12, 6],
        },
      },
      {
        id: 'towns',
        type: 'circle',
        ...selectKind('town'),
        minzoom: 6,
        paint: { 'circle-color': textMuted, 'circle-radius': 2.5 },
      },
      {
        id: 'town-names',
        type: 'symbol',
        ...selectKind('town'),
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['sans-serif'],
          'text-size': ['step', ['get', 'rank'], 13, 7, 11],
          'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
          'text-radial-offset': 1.4,
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: {
          'text-color': textMuted,
          'text-halo-color': colors.homeLand,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}
