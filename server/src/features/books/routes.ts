import type { Feature } from '../../feature.ts';
import { accountTotalsSummary } from '../../ledger/account-totals.ts';
import { updateSummary } from '../../ledger/summaries.ts';
import type { Services } from '../../services.ts';
import { approvalRoutes } from './approvals/routes.ts';
import { booksAuditChecks } from './audit-checks.ts';
import { refundRoutes } from './refunds/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import { reviewRoutes } from './review/routes.ts';
import { statementRoutes } from './statements/routes.ts';

function updateAccountTotals(services: Services, now: Date): Promise<number> {
  return updateSummary(accountTotalsSummary, services, now);
}

export const booksFeature: Feature = {
  routes: {
    ...approvalRoutes,
    ...reviewRoutes,
    ...statementRoutes,
    ...reportRoutes,
    ...refundRoutes,
  },
  dueTasks: [updateAccountTotals],
  auditChecks: booksAuditChecks,
};
