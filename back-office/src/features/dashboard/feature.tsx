import { ChartColumn } from 'lucide-react';
import type { BackOfficeFeature } from '../../feature.ts';
import { DashboardPage } from './dashboard-page.tsx';
import { dashboardStrings } from './strings.ts';

const PAGE = { path: '/dashboard', roles: ['admin', 'finance'] } as const;

export const dashboardFeature: BackOfficeFeature = {
  routes: [{ ...PAGE, element: <DashboardPage /> }],
  menuEntries: [{ ...PAGE, group: 'overview', icon: ChartColumn, strings: dashboardStrings }],
};
