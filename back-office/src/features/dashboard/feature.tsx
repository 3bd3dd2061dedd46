import type { BackOfficeFeature } from '../../feature.ts';

export const dashboardFeature: BackOfficeFeature = {};
