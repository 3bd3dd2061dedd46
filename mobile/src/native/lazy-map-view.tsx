import { lazy, Suspense, type ReactElement } from 'react';
import type { MapViewProps } from '../platform/map.ts';

const NativeMapView = lazy(async () => ({
  default: (await import('./map-view.tsx')).NativeMapView,
}));

/** MapLibre is evaluated with the first map, not when the app starts. */
export function LazyMapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <NativeMapView {...props} />
    </Suspense>
  );
}
