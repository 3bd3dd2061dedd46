import type { Feature } from '../../feature.ts';

export const pointsFeature: Feature = { routes: {} };
