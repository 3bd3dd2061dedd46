import type { Feature } from '../../feature.ts';

export const fleetFeature: Feature = { routes: {} };
