import type { OperationOutcome, PendingOperation } from '@fuel-card/client/operation-client';
import type { TransactionType } from '@fuel-card/domain/transaction';
import { createCounter, type Counter } from '../counter.ts';

export type Outcome = OperationOutcome<unknown>['outcome'];

/** A transaction of a card, or a staff approval of a subject that is not a card. */
export interface Movement {
  subjectId: string;
  type: TransactionType | `approved_${string}`;
  amountUv: number;
}

/** What the clients were told. The checks compare it with the database. */
export interface Journal {
  /** The requests that change state. A retry or a `resolve` does not count again. */
  operationCount: number;
  /** The operations whose first attempt got no definite answer. */
  unknownCount: number;
  outcomeCounts: Counter;
  refusalCounts: Counter;
  outcomesByKey: Map<string, Outcome>;
  pendingOperations: Map<string, PendingOperation>;
  /** Keyed by `formatMovement`. */
  movementCounts: Counter;
  /** By name, the actions that ran to their last step. */
  completedActionCounts: Counter;
  /** What each request for approval will move if it is approved, by its reference. */
  movementsAwaitingApproval: Map<string, Movement[]>;
  /** The answers that an action found to contradict each other. */
  failedAssertions: string[];
}

export function createJournal(): Journal {
  return {
    operationCount: 0,
    unknownCount: 0,
    outcomeCounts: createCounter(),
    refusalCounts: createCounter(),
    outcomesByKey: new Map(),
    pendingOperations: new Map(),
    movementCounts: createCounter(),
    completedActionCounts: createCounter(),
    movementsAwaitingApproval: new Map(),
    failedAssertions: [],
  };
}

export function formatMovement({ subjectId, type, amountUv }: Movement): string {
  return `${type} of ${amountUv} UV on ${subjectId}`;
}
