import type { Palette } from '@fuel-card/client/design-tokens';
import type { LineString } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Position } from '../../../platform/location.ts';
import type { Bounds, MapOverlay } from '../../../platform/map.ts';
import { usePalette } from '../../../ui/theme.ts';
import { calculateBounds } from '../../../wallet/map/bounds.ts';
import { createMarkerOverlay } from '../../../wallet/map/overlays.ts';
import { StadiaMap } from '../../../wallet/map/stadia-map.tsx';
import { ENDPOINT_LETTERS } from './endpoint-row.tsx';

function createRouteOverlay(line: LineString | undefined, palette: Palette): MapOverlay {
  const id = 'trip-route';
  return {
    id,
    data: {
      type: 'FeatureCollection',
      features: line ? [{ type: 'Feature', geometry: line, properties: {} }] : [],
    },
    layers: [
      {
        id,
        source: id,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': palette.primary, 'line-width': 5 },
      },
    ],
  };
}

interface RouteMapProps {
  origin: Position | undefined;
  destination: Position | undefined;
  line: LineString | undefined;
  /** What the map shows until both places are chosen. */
  defaultBounds: Bounds;
  onPress: (position: Position) => void;
  onError: () => void;
}

export function RouteMap({
  origin,
  destination,
  line,
  defaultBounds,
  ...mapProps
}: RouteMapProps): ReactElement {
  const palette = usePalette();
  const { overlays, tripBounds } = useMemo(() => {
    const markers = [
      origin && { ...origin, label: ENDPOINT_LETTERS.origin },
      destination && { ...destination, label: ENDPOINT_LETTERS.destination },
    ].filter((marker) => marker !== undefined);
    const linePositions = line?.coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng })) ?? [];
    return {
      overlays: [
        createRouteOverlay(line, palette),
        createMarkerOverlay('trip-endpoints', markers, palette),
      ],
      tripBounds: origin && destination && calculateBounds([...markers, ...linePositions]),
    };
  }, [origin, destination, line, palette]);
  return (
    <StadiaMap
      bounds={tripBounds ?? defaultBounds}
      overlays={overlays}
      style={styles.map}
      {...mapProps}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
