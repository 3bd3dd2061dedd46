import type { Feature } from '../../feature.ts';

export const budgetFeature: Feature = { routes: {} };
