import { STAFF_ROLES } from '@fuel-card/domain/staff';
import { BadgeCheck, FileCheck, HandCoins, ListTodo, Scale, Undo2 } from 'lucide-react';
import type { BackOfficeFeature } from '../../feature.ts';
import { ApprovalList } from './approvals/approval-list.tsx';
import { approvalStrings } from './approvals/strings.ts';
import { booksIdentifierStrings } from './identifier-strings.ts';
import { RefundList } from './refunds/refund-list.tsx';
import { refundStrings } from './refunds/strings.ts';
import { StationDuesPage } from './reports/station-dues-page.tsx';
import { stationDuesStrings, trialBalanceStrings } from './reports/strings.ts';
import { TrialBalancePage } from './reports/trial-balance-page.tsx';
import { ReviewList } from './review/review-list.tsx';
import { reviewStrings } from './review/strings.ts';
import { ImportStatementPage } from './statements/import-statement-page.tsx';
import { StatementList } from './statements/statement-list.tsx';
import { StatementPage } from './statements/statement-page.tsx';
import { statementStrings } from './statements/strings.ts';

const FINANCE_ROLES = ['admin', 'finance'] as const;

const MENU_PAGES = [
  { path: '/statements', icon: FileCheck, strings: statementStrings, roles: FINANCE_ROLES },
  { path: '/review-items', icon: ListTodo, strings: reviewStrings, roles: STAFF_ROLES },
  { path: '/approvals', icon: BadgeCheck, strings: approvalStrings, roles: STAFF_ROLES },
  { path: '/refunds', icon: Undo2, strings: refundStrings, roles: FINANCE_ROLES },
  { path: '/station-dues', icon: HandCoins, strings: stationDuesStrings, roles: FINANCE_ROLES },
  { path: '/trial-balance', icon: Scale, strings: trialBalanceStrings, roles: FINANCE_ROLES },
];

export const booksFeature: BackOfficeFeature = {
  resources: [
    {
      name: 'statements',
      list: StatementList,
      create: ImportStatementPage,
      show: StatementPage,
      roles: FINANCE_ROLES,
    },
    { name: 'statement-lines', roles: FINANCE_ROLES },
    { name: 'review-items', list: ReviewList, roles: STAFF_ROLES },
    { name: 'approvals', list: ApprovalList, roles: STAFF_ROLES },
    { name: 'refunds', list: RefundList, roles: FINANCE_ROLES },
    { name: 'station-dues', list: StationDuesPage, roles: FINANCE_ROLES },
  ],
  routes: [{ path: '/trial-balance', element: <TrialBalancePage />, roles: FINANCE_ROLES }],
  menuEntries: MENU_PAGES.map((page) => ({ ...page, group: 'books' })),
  strings: booksIdentifierStrings,
};
