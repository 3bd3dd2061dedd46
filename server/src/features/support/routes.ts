import type { Feature } from '../../feature.ts';
import type { Routes } from '../../http/route.ts';
import { supportAuditChecks } from './audit-checks.ts';
import type { StaffSupportApi, SupportApi } from './contract.ts';
import { freezeRoutes } from './freeze/routes.ts';
import { holderRoutes } from './holders/routes.ts';
import { phoneRoutes } from './phone/routes.ts';
import { expireRecoveryRequests } from './recovery/expire-requests.ts';
import { recoveryRoutes } from './recovery/routes.ts';
import { staffRecoveryRoutes } from './recovery/staff-routes.ts';
import { reportRoutes } from './reports/routes.ts';
import { returnRoutes } from './returns/routes.ts';

const routes: Routes<SupportApi & StaffSupportApi> = {
  ...holderRoutes,
  ...freezeRoutes,
  ...recoveryRoutes,
  ...staffRecoveryRoutes,
  ...phoneRoutes,
  ...returnRoutes,
  ...reportRoutes,
};

export const supportFeature: Feature = {
  routes,
  dueTasks: [expireRecoveryRequests],
  auditChecks: supportAuditChecks,
};
