import { useMemo, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { Position } from '../../platform/location.ts';
import { usePalette } from '../../ui/theme.ts';
import { calculateBounds } from '../../wallet/map/bounds.ts';
import { createMarkerOverlay, createPositionOverlay } from '../../wallet/map/overlays.ts';
import { StadiaMap } from '../../wallet/map/stadia-map.tsx';
import type { StationEntry } from '../../wallet/stations/sort-stations.ts';

const NEAREST_STATION_COUNT = 4;

interface StationsMapProps extends Pick<ViewProps, 'style'> {
  entries: StationEntry[];
  position: Position | undefined;
  /** Frames every entry. Otherwise the map frames the holder and the nearest stations. */
  showsAll: boolean;
  onStationPress?: (stationId: string) => void;
  onError: () => void;
}

export function StationsMap({
  entries,
  position,
  showsAll,
  onStationPress,
  ...mapProps
}: StationsMapProps): ReactElement {
  const palette = usePalette();
  const { overlays, bounds } = useMemo(() => {
    const stations = entries.map(({ station }) => station);
    const markers = createMarkerOverlay('stations', stations, palette);
    const framedPositions =
      position && !showsAll ? [position, ...stations.slice(0, NEAREST_STATION_COUNT)] : stations;
    return {
      bounds: calculateBounds(framedPositions),
      overlays: [
        { ...markers, isClustered: true, onFeaturePress: onStationPress },
        createPositionOverlay(position, palette),
      ],
    };
  }, [entries, position, showsAll, onStationPress, palette]);
  return <StadiaMap bounds={bounds} overlays={overlays} {...mapProps} />;
}
