import type { LayerSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { Position } from './location.ts';

export interface StadiaSettings {
  apiKey: string | undefined;
  /** For routing and geocoding. */
  apiUrl: string;
  /** For styles and tiles. */
  tilesUrl: string;
}

export const STADIA_URLS = {
  apiUrl: 'https://api.stadiamaps.com',
  tilesUrl: 'https://tiles.stadiamaps.com',
};

export type Bounds = [west: number, south: number, east: number, north: number];

/** Keeps a marker at the edge of `Bounds` whole, and clear of the attribution. */
export const MAP_PADDING = { top: 28, right: 32, bottom: 48, left: 32 };

export const CLUSTER_RADIUS = 40;

/** A GeoJSON source, with the layers that draw it above the base map. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: LayerSpecification[];
  /** Groups nearby points. A press on a group zooms in on it. */
  isClustered?: boolean;
  /** Receives the `id` property of the pressed feature. */
  onFeaturePress?: (id: string) => void;
}

/** The map fills its parent. `styleUrl` and the overlays' ids and layers are fixed once mounted. */
export interface MapViewProps {
  styleUrl: string;
  /** The camera fits them whenever their values change. */
  bounds: Bounds;
  overlays: MapOverlay[];
  onPress?: (position: Position) => void;
  /** Called when the style or a tile cannot be loaded. */
  onError: () => void;
}
