import type { Feature } from '../../feature.ts';

export const forecourtFeature: Feature = { routes: {} };
