import type { Feature } from '../../feature.ts';

export const booksFeature: Feature = { routes: {} };
