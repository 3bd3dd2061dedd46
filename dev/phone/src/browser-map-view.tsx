import type { MapViewProps } from '@fuel-card/mobile/platform/map.ts';
import { lazy, Suspense, type ReactElement } from 'react';

const MapLibreView = lazy(() => import('./maplibre-view.tsx'));

/** maplibre-gl is large, so it loads with the first map. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <MapLibreView {...props} />
    </Suspense>
  );
}
