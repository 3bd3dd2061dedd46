import { logStaffAction, type StaffAction } from '../../access/staff-log.ts';
import { extendOperation } from '../../operations/extend-operation.ts';
import { appendWrites, type Operation } from '../../operations/operation.ts';

/** Commits a staff log entry with `operation`, unless it is refused. */
export function logOperation<Result>(
  operation: Operation<Result>,
  action: StaffAction,
): Operation<Result> {
  return extendOperation(operation, {
    rows: {},
    decide(_, decideOperation, now) {
      const decision = decideOperation();
      return decision.outcome === 'done'
        ? appendWrites(decision, [logStaffAction(action, now)])
        : decision;
    },
  });
}
