import { RefusalError } from '@fuel-card/domain/refusal';
import type { Knex } from 'knex';
import { revokeStaffSessions } from '../../access/staff-access.ts';
import { createStaffMember, issueEnrolmentToken } from '../../access/staff-accounts.ts';
import { describeChanges, insertStaffLog } from '../../access/staff-log.ts';
import { createFieldError } from '../../http/validate.ts';
import type { Database } from '../../platform/database/connection.ts';
import { isUniqueViolation } from '../../platform/database/errors.ts';
import type { Services } from '../../services.ts';
import type { StaffMemberRow } from '../../tables/staff-members.ts';
import type { Invitation, StaffIdentity, StaffMemberChanges } from './contract.ts';

export function selectMembers({ database, clock }: Services): Knex.QueryBuilder {
  const status = database.raw(
    `case when not active then 'deactivated'
      when password_hash is null then 'invited'
      when locked_until > ? then 'locked'
      else 'enrolled' end as status`,
    [clock.now()],
  );
  const fields = ['id', 'email', 'fullName', 'role', 'active', 'lastSignInAt'];
  return database('staffMembers').select(...fields, status);
}

export async function inviteMember(
  adminId: string,
  identity: StaffIdentity,
  { database, clock }: Services,
): Promise<Invitation & { id: string }> {
  const { fullName: subjectName, ...details } = identity;
  const now = clock.now();
  try {
    return await database.transaction(async (transaction) => {
      const id = await createStaffMember(transaction, identity, now);
      await insertStaffLog(
        transaction,
        { staffId: adminId, action: 'member_invited', subjectId: id, subjectName, details },
        now,
      );
      return { id, ...(await issueEnrolmentToken(transaction, id, now)) };
    });
  } catch (error) {
    throw isUniqueViolation(error) ? createFieldError('email', 'already_used') : error;
  }
}

/**
 * Locks the member together with the acting admin, who must still be one. Since nobody changes
 * their own access, two admins who remove each other at once always leave one.
 */
async function lockMemberAsAdmin(
  transaction: Database,
  adminId: string,
  memberId: string,
): Promise<StaffMemberRow> {
  const rows = await transaction<StaffMemberRow>('staffMembers')
    .whereIn('id', [adminId, memberId])
    .orderBy('id')
    .forNoKeyUpdate();
  const admin = rows.find(({ id }) => id === adminId);
  if (admin?.role !== 'admin' || !admin.active || !admin.passwordHash) {
    throw new RefusalError({ code: 'forbidden' });
  }
  const member = rows.find(({ id }) => id === memberId);
  if (!member) throw new RefusalError({ code: 'not_found' });
  return member;
}

export function updateMember(
  adminId: string,
  memberId: string,
  changes: StaffMemberChanges,
  { database, clock }: Services,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const member = await lockMemberAsAdmin(transaction, adminId, memberId);
    const details = describeChanges(member, changes);
    if (Object.keys(details).length === 0) return;
    if (memberId === adminId && (details.role || details.active)) {
      throw new RefusalError({ code: 'conflict', reason: 'own_access' });
    }
    await transaction('staffMembers').where({ id: memberId }).update(changes);
    if (details.active) await revokeStaffSessions(transaction, memberId);
    const subject = { subjectId: memberId, subjectName: member.fullName };
    await insertStaffLog(
      transaction,
      { staffId: adminId, action: 'member_updated', ...subject, details },
      clock.now(),
    );
  });
}

export function resetMemberAccess(
  adminId: string,
  memberId: string,
  { database, clock }: Services,
): Promise<Invitation> {
  return database.transaction(async (transaction) => {
    if (memberId === adminId) throw new RefusalError({ code: 'conflict', reason: 'own_access' });
    const member = await lockMemberAsAdmin(transaction, adminId, memberId);
    const now = clock.now();
    const subject = { subjectId: memberId, subjectName: member.fullName };
    await insertStaffLog(
      transaction,
      { staffId: adminId, action: 'member_reset', ...subject },
      now,
    );
    return issueEnrolmentToken(transaction, memberId, now);
  });
}
