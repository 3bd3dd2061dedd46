import { RefusalError } from '@fuel-card/domain/refusal';
import { countWrongPin, findLockoutRefusal } from '../../access/pin-lockout.ts';
import { acceptOperation, refuseOperation, type Decision } from '../../operations/operation.ts';
import { updateRow } from '../../platform/database/row-writes.ts';
import { recomputeScryptHash } from '../../platform/scrypt-hash.ts';
import { areDigestsEqual } from '../../platform/secrets.ts';
import type { Services } from '../../services.ts';
import { attendantsTable, type AttendantRow } from '../../tables/attendants.ts';

/** A typed PIN, hashed outside the attendant's lock, to be compared under it. */
export interface AttendantPinAttempt {
  attendantId: string;
  pinHash: string;
}

/** A removed attendant, or another station's, is `not_found`. */
export async function getStationAttendant(
  attendantId: string,
  stationId: string,
  { loader }: Services,
): Promise<AttendantRow> {
  const attendant = await loader.findRow(attendantsTable.byId, attendantId);
  if (attendant?.stationId !== stationId || attendant.removedAt) {
    throw new RefusalError({ code: 'not_found' });
  }
  return attendant;
}

export async function createAttendantPinAttempt(
  { attendantId, stationId, pin }: { attendantId: string; stationId: string; pin: string },
  services: Services,
): Promise<AttendantPinAttempt> {
  const attendant = await getStationAttendant(attendantId, stationId, services);
  const pinHash = await recomputeScryptHash(pin, attendant.pinHash, services.config);
  return { attendantId, pinHash };
}

/** The one place where an attendant's PIN is compared and counted. `attendant` is locked. */
export function checkAttendantPin(
  attendant: AttendantRow,
  attempt: AttendantPinAttempt,
  now: Date,
): Decision<undefined> {
  if (attendant.removedAt) return refuseOperation({ code: 'not_found' });
  const lockoutRefusal = findLockoutRefusal(attendant, now);
  if (lockoutRefusal) return refuseOperation(lockoutRefusal);
  if (!areDigestsEqual(attempt.pinHash, attendant.pinHash)) {
    const { refusal, changes } = countWrongPin(attendant, now);
    return refuseOperation(refusal, [updateRow(attendantsTable, attendant.id, changes)]);
  }
  const resetCount = updateRow(attendantsTable, attendant.id, { failedPinCount: 0 });
  return acceptOperation(undefined, [resetCount]);
}
