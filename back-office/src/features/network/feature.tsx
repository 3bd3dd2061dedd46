import type { BackOfficeFeature } from '../../feature.ts';

export const networkFeature: BackOfficeFeature = {};
