import type { Feature } from '../../feature.ts';

export const simulatorFeature: Feature = { routes: {} };
