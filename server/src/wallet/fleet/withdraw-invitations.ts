import type { Write } from '../../operations/operation.ts';
import { writeWithQuery } from '../../platform/database/row-writes.ts';
import type { DriverRow } from '../../tables/drivers.ts';

/** For a number that leaves an account: its next holder must not inherit the invitations. */
export function withdrawInvitations(phone: string): Write {
  return writeWithQuery((database) =>
    database<DriverRow>('drivers').where({ phone, status: 'invited' }).update({ isDeclined: true }),
  );
}
