import type { Feature } from '../../feature.ts';

export const shopFeature: Feature = { routes: {} };
