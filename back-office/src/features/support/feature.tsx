import type { BackOfficeFeature } from '../../feature.ts';

export const supportFeature: BackOfficeFeature = {};
