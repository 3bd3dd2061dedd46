import { queryRows } from '@fuel-card/server/platform/database/connection';
import { createCounter, type Counter } from '../counter.ts';
import type { Rig } from '../rig.ts';
import { formatMovement, type Movement, type Outcome } from '../workload/journal.ts';

// A top-up is done once it is stored: the gateway's books decide its status. A client cannot
// predict the deduction for converted points, so a refund is compared before it.
const SELECT_MOVEMENTS = `
  select card_id as subject_id, type, amount_uv + coalesce(points_deduction_uv, 0) as amount_uv
  from transactions where status = 'succeeded' or type = 'topup'
  union all
  select subject_id, 'approved_' || kind, amount_uv
  from approvals where status = 'approved' and kind <> 'adjustment'`;

export async function readStoredMovements({ database }: Rig): Promise<Counter> {
  const counts = createCounter();
  for (const movement of await queryRows<Movement>(database, SELECT_MOVEMENTS)) {
    counts.increment(formatMovement(movement));
  }
  return counts;
}

/** The multiset difference `counts - otherCounts`. */
export function listSurplus(counts: Counter, otherCounts: Counter): string[] {
  return counts.listEntries().flatMap(([key, count]) => {
    const surplusCount = count - otherCounts.getCount(key);
    return surplusCount > 0 ? `${surplusCount} x ${key}` : [];
  });
}

export async function findKeyViolations({ database, journal }: Rig): Promise<string[]> {
  const rows = await queryRows<{ key: string; outcome: Outcome }>(
    database,
    `select split_part(id, ':', 2) as key, outcome from operations`,
  );
  const storedOutcomes = new Map(rows.map(({ key, outcome }) => [key, outcome]));
  const violations = [...journal.pendingOperations.keys()].map((key) => `${key} is unresolved`);
  for (const [key, outcome] of journal.outcomesByKey) {
    const storedOutcome = storedOutcomes.get(key);
    // A refusal that precedes the runner, such as a validation error, is not stored.
    const isConsistent =
      outcome === 'refused' ? storedOutcome !== 'done' : storedOutcome === outcome;
    if (!isConsistent) {
      violations.push(
        `${key} was answered ${outcome}, and is stored as ${storedOutcome ?? 'absent'}`,
      );
    }
  }
  return violations;
}

export async function findOpenPayments({ database }: Rig): Promise<string[]> {
  const rows = await queryRows<{ description: string }>(
    database,
    `select concat_ws(' ', status, type, id) as description from transactions where status = 'pending'
     union all
     select concat_ws(' ', status, kind, id) from payment_requests
     where status in ('pending', 'authorized')`,
  );
  return rows.map(({ description }) => description);
}
