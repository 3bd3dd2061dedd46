import type { Route } from './http/route.ts';
import type { AuditCheck } from './ledger/audit.ts';
import type { DueTask } from './platform/due-work.ts';
import type { Services } from './services.ts';

/** What one directory of `features/` adds to the server. */
export interface Feature {
  /** Keyed by method and path, as in `POST /transfers`. */
  routes: Record<string, Route>;
  dueTasks?: DueTask<Services>[];
  auditChecks?: AuditCheck[];
}
