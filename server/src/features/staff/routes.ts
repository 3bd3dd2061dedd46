import type { Feature } from '../../feature.ts';

export const staffFeature: Feature = { routes: {} };
