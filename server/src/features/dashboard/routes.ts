import type { Feature } from '../../feature.ts';

export const dashboardFeature: Feature = { routes: {} };
