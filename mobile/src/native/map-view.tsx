import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type CameraRef,
  type GeoJSONSourceRef,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import {
  CLUSTER_RADIUS,
  MAP_PADDING,
  type MapOverlay,
  type MapViewProps,
} from '../platform/map.ts';
import { subscribeToTileErrors } from './map-errors.ts';

interface OverlaySourceProps {
  overlay: MapOverlay;
  cameraRef: RefObject<CameraRef | null>;
}

function OverlaySource({ overlay, cameraRef }: OverlaySourceProps): ReactElement {
  const { id, data, layers, isClustered, onFeaturePress } = overlay;
  const sourceRef = useRef<GeoJSONSourceRef>(null);

  function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): void {
    event.stopPropagation();
    const { features, lngLat } = event.nativeEvent;
    const properties = features[0]?.properties ?? {};
    if (typeof properties.cluster_id === 'number') {
      void sourceRef.current
        ?.getClusterExpansionZoom(properties.cluster_id)
        .then((zoom) => cameraRef.current?.easeTo({ center: lngLat, zoom }));
    } else if (typeof properties.id === 'string') {
      onFeaturePress?.(properties.id);
    }
  }

  return (
    <GeoJSONSource
      ref={sourceRef}
      id={id}
      data={data}
      cluster={isClustered}
      clusterRadius={CLUSTER_RADIUS}
      onPress={onFeaturePress && handlePress}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

export function NativeMapView({
  styleUrl,
  bounds,
  overlays,
  onPress,
  onError,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  useEffect(() => subscribeToTileErrors(onError), [onError]);

  return (
    <MapLibreMap
      mapStyle={styleUrl}
      // A SurfaceView can be neither clipped to rounded corners nor faded in a transition.
      androidView="texture"
      // The app draws the attribution itself, so that it is always visible.
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lng: lngLat[0], lat: lngLat[1] })}
      onDidFailLoadingMap={() => onError()}
    >
      <Camera ref={cameraRef} bounds={bounds} padding={MAP_PADDING} duration={0} />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} overlay={overlay} cameraRef={cameraRef} />
      ))}
    </MapLibreMap>
  );
}
