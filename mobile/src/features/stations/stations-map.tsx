import { useMemo, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { Position } from '../../platform/location.ts';
import { usePalette } from '../../ui/theme.ts';
import { calculateBounds } from '../../wallet/map/bounds.ts';
import { createMarkerOverlay, createPositionOverlay } from '../../wallet/map/overlays.ts';
import { StadiaMap } from '../../wallet/map/stadia-map.tsx';
import type { StationEntry } from '../../wallet/stations/sort-stations.ts';

const MAX_FRAMED_STATIONS = 4;
const NEARBY_RADIUS_KM = 10;

/** The nearest station however far it is, and the next few if they are close. */
function listNearestStations(entries: StationEntry[]): Position[] {
  return entries
    .slice(0, MAX_FRAMED_STATIONS)
    .filter(({ distanceKm = 0 }, index) => index === 0 || distanceKm <= NEARBY_RADIUS_KM)
    .map(({ station }) => station);
}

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
      position && !showsAll ? [position, ...listNearestStations(entries)] : stations;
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
