import { KeyRound, MessageSquareWarning, UserSearch } from 'lucide-react';
import type { BackOfficeFeature } from '../../feature.ts';
import { HolderPage } from './holders/holder-page.tsx';
import { SearchPage } from './holders/search-page.tsx';
import { searchStrings } from './holders/strings.ts';
import { supportIdentifierStrings } from './identifier-strings.ts';
import { RecoveryList } from './recovery/recovery-list.tsx';
import { recoveryStrings } from './recovery/strings.ts';
import { ReportList } from './reports/report-list.tsx';
import { reportStrings } from './reports/strings.ts';
import { TopUpPage } from './reports/top-up-page.tsx';

const roles = ['admin', 'support'] as const;

const MENU_PAGES = [
  { path: '/holders', icon: UserSearch, strings: searchStrings },
  { path: '/recovery-requests', icon: KeyRound, strings: recoveryStrings },
  { path: '/top-up-reports', icon: MessageSquareWarning, strings: reportStrings },
];

export const supportFeature: BackOfficeFeature = {
  resources: [
    { name: 'recovery-requests', list: RecoveryList, roles },
    { name: 'top-up-reports', list: ReportList, roles },
    { name: 'holder-transactions', roles },
  ],
  routes: [
    { path: '/holders', element: <SearchPage />, roles },
    { path: '/holders/:id', element: <HolderPage />, roles },
    { path: '/top-ups/:id', element: <TopUpPage />, roles },
  ],
  menuEntries: MENU_PAGES.map((page) => ({ ...page, group: 'support', roles })),
  strings: supportIdentifierStrings,
};
