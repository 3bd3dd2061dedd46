import type { Feature } from '../../feature.ts';
import type { Routes } from '../../http/route.ts';
import { fleetAuditChecks } from './audit-checks.ts';
import type { FleetApi } from './contract.ts';
import { driverCardRoutes } from './driver-cards/routes.ts';
import { driverRoutes } from './drivers/routes.ts';
import { exceptionRoutes } from './exceptions/routes.ts';
import { refuelRoutes } from './refuels/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import { vehicleRoutes } from './vehicles/routes.ts';

const routes: Routes<FleetApi> = {
  ...driverRoutes,
  ...driverCardRoutes,
  ...exceptionRoutes,
  ...refuelRoutes,
  ...vehicleRoutes,
  ...reportRoutes,
};

export const fleetFeature: Feature = { routes, auditChecks: fleetAuditChecks };
