import type { Feature } from './feature.ts';
import { fuelFeature } from './features/fuel/routes.ts';
import { homeFeature } from './features/home/routes.ts';
import { operationsFeature } from './features/operations/routes.ts';
import { signInFeature } from './features/sign-in/routes.ts';
import { topUpsFeature } from './features/top-ups/routes.ts';
import { ledgerAuditChecks } from './ledger/audit-checks.ts';
import type { AuditCheck } from './ledger/audit.ts';

export const features: Feature[] = [
  fuelFeature,
  homeFeature,
  operationsFeature,
  signInFeature,
  topUpsFeature,
];

export const auditChecks: AuditCheck[] = [
  ...ledgerAuditChecks,
  ...features.flatMap((feature) => feature.auditChecks ?? []),
];
