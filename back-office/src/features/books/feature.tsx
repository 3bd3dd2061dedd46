import type { BackOfficeFeature } from '../../feature.ts';

export const booksFeature: BackOfficeFeature = {};
