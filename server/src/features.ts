import type { Feature } from './feature.ts';
import { booksFeature } from './features/books/routes.ts';
import { budgetFeature } from './features/budget/routes.ts';
import { dashboardFeature } from './features/dashboard/routes.ts';
import { fleetFeature } from './features/fleet/routes.ts';
import { forecourtFeature } from './features/forecourt/routes.ts';
import { fuelFeature } from './features/fuel/routes.ts';
import { historyFeature } from './features/history/routes.ts';
import { homeFeature } from './features/home/routes.ts';
import { inboxFeature } from './features/inbox/routes.ts';
import { networkFeature } from './features/network/routes.ts';
import { operationsFeature } from './features/operations/routes.ts';
import { passesFeature } from './features/fuel-pass/routes.ts';
import { pointsFeature } from './features/points/routes.ts';
import { settingsFeature } from './features/settings/routes.ts';
import { shopFeature } from './features/shop/routes.ts';
import { signInFeature } from './features/sign-in/routes.ts';
import { simulatorFeature } from './features/simulator/routes.ts';
import { staffFeature } from './features/staff/routes.ts';
import { stationsFeature } from './features/stations/routes.ts';
import { supportFeature } from './features/support/routes.ts';
import { topUpsFeature } from './features/top-ups/routes.ts';
import { transfersFeature } from './features/transfers/routes.ts';
import { ledgerAuditChecks } from './ledger/audit-checks.ts';
import type { AuditCheck } from './ledger/audit.ts';

export const features: Feature[] = [
  booksFeature,
  budgetFeature,
  dashboardFeature,
  fleetFeature,
  forecourtFeature,
  fuelFeature,
  historyFeature,
  homeFeature,
  inboxFeature,
  networkFeature,
  operationsFeature,
  passesFeature,
  pointsFeature,
  settingsFeature,
  shopFeature,
  signInFeature,
  simulatorFeature,
  staffFeature,
  stationsFeature,
  supportFeature,
  topUpsFeature,
  transfersFeature,
];

export const auditChecks: AuditCheck[] = [
  ...ledgerAuditChecks,
  ...features.flatMap((feature) => feature.auditChecks ?? []),
];
