import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow } from '../../operations/row-requests.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { attendantsTable } from '../../tables/attendants.ts';
import { terminalsTable } from '../../tables/terminals.ts';
import { checkAttendantPin, type AttendantPinAttempt } from './attendant-pin.ts';

/** Replaces whoever was signed in. The terminal's shift stays open. */
export function signInAttendant(
  terminalId: string,
  pinAttempt: AttendantPinAttempt,
  newPinHash: string | undefined,
): Operation<undefined> {
  return defineOperation({
    name: 'sign-in-attendant',
    rows: {
      attendant: lockRow(attendantsTable, pinAttempt.attendantId),
      terminal: lockRow(terminalsTable, terminalId),
    },
    decide({ attendant }, now) {
      const pinCheck = checkAttendantPin(attendant, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      if (attendant.hasTemporaryPin && !newPinHash) {
        return refuseOperation({ code: 'pin_required', reason: 'temporary_pin' }, pinCheck.writes);
      }
      const pinHash = newPinHash ?? attendant.pinHash;
      return acceptOperation(undefined, [
        ...pinCheck.writes,
        updateRow(attendantsTable, attendant.id, { pinHash, hasTemporaryPin: false }),
        updateRow(terminalsTable, terminalId, { attendantId: attendant.id }),
      ]);
    },
  });
}
