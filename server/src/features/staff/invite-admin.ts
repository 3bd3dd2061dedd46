import { createStaffMember, issueEnrolmentToken } from '../../access/staff-accounts.ts';
import { insertStaffLog } from '../../access/staff-log.ts';
import type { Database } from '../../platform/database/connection.ts';
import type { StaffMemberRow } from '../../tables/staff-members.ts';
import type { Invitation, StaffIdentity } from './contract.ts';

/** Creates an admin. A member who already has `email` becomes one, with reset credentials. */
export function inviteAdmin(
  database: Database,
  { email, fullName }: Omit<StaffIdentity, 'role'>,
  now: Date,
): Promise<Invitation> {
  return database.transaction(async (transaction) => {
    const [existingMember] = await transaction<StaffMemberRow>('staffMembers')
      .where({ email })
      .update({ fullName, role: 'admin', active: true }, ['id']);
    const subjectId =
      existingMember?.id ??
      (await createStaffMember(transaction, { email, fullName, role: 'admin' }, now));
    const action = existingMember ? 'member_reset' : 'member_invited';
    const details = { email, role: 'admin' };
    await insertStaffLog(
      transaction,
      { staffId: null, action, subjectId, subjectName: fullName, details },
      now,
    );
    return issueEnrolmentToken(transaction, subjectId, now);
  });
}
