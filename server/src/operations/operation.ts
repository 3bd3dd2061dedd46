import type { Refusal } from '@fuel-card/domain/refusal';
import type { PostingWrite } from '../ledger/ledger.ts';
import type { NoticeWrite } from '../notices/notice-writes.ts';
import type { RowWrite } from '../platform/database/row-writes.ts';
import type { RowRequest } from './row-requests.ts';

export type Write = RowWrite | PostingWrite | NoticeWrite;

export interface Accepted<Result> {
  outcome: 'done';
  result: Result;
  writes: Write[];
}

/** A refusal commits its writes too: a failed transaction, or a wrong-PIN count. */
export interface Refused {
  outcome: 'refused';
  refusal: Refusal;
  writes: Write[];
}

export type Decision<Result> = Accepted<Result> | Refused;

export interface Operation<Result> {
  /** For logs and metrics. */
  name: string;
  rows: Record<string, RowRequest<unknown>>;
  /** Does no I/O. It may run more than once, and only the run that commits counts. */
  decide: (rows: Record<string, unknown>, now: Date) => Decision<Result>;
}

/** Writes nothing and uses no key: the runner runs `operation` instead. */
export interface Replaced<Result> {
  outcome: 'replaced';
  operation: Operation<Result>;
}

/** Assumes an id, to save a look-up. If its rows show another, it names its replacement. */
export interface SpeculativeOperation<Result> extends Omit<Operation<Result>, 'decide'> {
  decide: (rows: Record<string, unknown>, now: Date) => Decision<Result> | Replaced<Result>;
}

export function defineOperation<Rows, Result>(operation: {
  name: string;
  rows: { [Name in keyof Rows]: RowRequest<Rows[Name]> };
  decide: (rows: Rows, now: Date) => Decision<Result>;
}): Operation<Result> {
  return operation as Operation<Result>;
}

/** Under an idempotency key, `result` is stored as JSON: it must hold no secret and no `Date`. */
export function acceptOperation<Result>(result: Result, writes: Write[] = []): Accepted<Result> {
  return { outcome: 'done', result, writes };
}

export function refuseOperation(refusal: Refusal, writes: Write[] = []): Refused {
  return { outcome: 'refused', refusal, writes };
}

export function replaceOperation<Result>(operation: Operation<Result>): Replaced<Result> {
  return { outcome: 'replaced', operation };
}

export function appendWrites<Original extends Decision<unknown>>(
  decision: Original,
  writes: Write[],
): Original {
  return { ...decision, writes: [...decision.writes, ...writes] };
}
