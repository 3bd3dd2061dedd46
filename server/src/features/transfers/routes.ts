import type { Feature } from '../../feature.ts';

export const transfersFeature: Feature = { routes: {} };
