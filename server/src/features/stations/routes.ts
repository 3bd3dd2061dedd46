import type { Feature } from '../../feature.ts';

export const stationsFeature: Feature = { routes: {} };
