import type { Feature } from '../../feature.ts';

export const passesFeature: Feature = { routes: {} };
