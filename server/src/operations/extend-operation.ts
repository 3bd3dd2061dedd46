import type { Decision, Operation } from './operation.ts';
import type { RowRequest } from './row-requests.ts';

/** Wraps an operation with more rows and its own decision, so that both commit together. */
export function extendOperation<InnerResult, Rows, Result>(
  inner: Operation<InnerResult>,
  extension: {
    rows: { [Name in keyof Rows]: RowRequest<Rows[Name]> };
    decide: (rows: Rows, decideInner: () => Decision<InnerResult>, now: Date) => Decision<Result>;
  },
): Operation<Result> {
  const sharedName = Object.keys(extension.rows).find((name) => name in inner.rows);
  if (sharedName) throw new Error(`Operation ${inner.name} already has a row named ${sharedName}`);
  return {
    name: inner.name,
    rows: { ...inner.rows, ...extension.rows },
    decide: (rows, now) => extension.decide(rows as Rows, () => inner.decide(rows, now), now),
  };
}
