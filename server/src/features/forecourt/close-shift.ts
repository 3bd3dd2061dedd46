import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRows } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { openRequestsByShift } from '../../tables/payment-requests.ts';
import { shiftsTable, type ShiftRow } from '../../tables/shifts.ts';
import { terminalsTable } from '../../tables/terminals.ts';

/** Closing a closed shift does nothing, so the request can be repeated after a lost reply. */
export function closeShift(
  { id, terminalId }: Pick<ShiftRow, 'id' | 'terminalId'>,
  attendantId: string,
): Operation<undefined> {
  return defineOperation({
    name: 'close-shift',
    rows: {
      shift: lockRow(shiftsTable, id),
      terminal: lockRow(terminalsTable, terminalId),
      openRequests: readRows(openRequestsByShift, id),
    },
    decide({ shift, openRequests }, now) {
      if (shift.closedAt) return acceptOperation(undefined);
      // Opening a sale takes no lock on its shift. One that commits at this instant is missed
      // here, but still counts in the report, which is summed on reading.
      if (openRequests.length > 0) {
        return refuseOperation({ code: 'conflict', reason: 'sale_in_progress' });
      }
      return acceptOperation(undefined, [
        updateRow(shiftsTable, id, { closedBy: attendantId, closedAt: now }),
        updateRow(terminalsTable, terminalId, { shiftId: null }),
      ]);
    },
  });
}
