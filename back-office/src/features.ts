import type { BackOfficeFeature, MenuEntry } from './feature.ts';
import { booksFeature } from './features/books/feature.tsx';
import { dashboardFeature } from './features/dashboard/feature.tsx';
import { networkFeature } from './features/network/feature.tsx';
import { staffFeature } from './features/staff/feature.tsx';
import { supportFeature } from './features/support/feature.tsx';

/** A role's home page is its first menu entry, in this order. */
export const features: BackOfficeFeature[] = [
  dashboardFeature,
  supportFeature,
  booksFeature,
  networkFeature,
  staffFeature,
];

export const menuEntries: MenuEntry[] = features.flatMap((feature) => feature.menuEntries ?? []);
