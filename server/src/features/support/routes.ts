import type { Feature } from '../../feature.ts';

export const supportFeature: Feature = { routes: {} };
