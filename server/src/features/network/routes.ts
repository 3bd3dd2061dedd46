import type { Feature } from '../../feature.ts';

export const networkFeature: Feature = { routes: {} };
