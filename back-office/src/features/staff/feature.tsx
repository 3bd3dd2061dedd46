import type { BackOfficeFeature } from '../../feature.ts';

export const staffFeature: BackOfficeFeature = {};
