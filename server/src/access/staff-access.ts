import { RefusalError } from '@fuel-card/domain/refusal';
import { STAFF_ROLES, type StaffRole } from '@fuel-card/domain/staff';
import { addSeconds, HOUR_SECONDS } from '@fuel-card/domain/time';
import type { Access, Caller } from '../http/route.ts';
import type { Database } from '../platform/database/connection.ts';
import { createRandomToken, hashToken } from '../platform/secrets.ts';

const TOKEN_PREFIX = 'staff_';
const SESSION_SECONDS = 12 * HOUR_SECONDS;

/** `id` is the staff member's id. */
export interface StaffCaller extends Caller {
  sessionId: string;
  email: string;
  fullName: string;
  role: StaffRole;
}

export function isStaffToken(token: string): boolean {
  return token.startsWith(TOKEN_PREFIX);
}

/** The member's row is read on every request, so a change of role applies at once. */
export function createStaffAccess(roles: readonly StaffRole[]): Access<StaffCaller> {
  return {
    callerKinds: roles.map((role) => `staff_${role}` as const),
    async authenticate(token, { database, clock, rateLimits }) {
      const caller = await database('staffSessions as session')
        .join('staffMembers as member', 'member.id', 'session.staffId')
        .where({ tokenHash: hashToken(token), active: true })
        .where('expiresAt', '>', clock.now())
        .first<StaffCaller | undefined>(
          'member.id',
          'session.id as sessionId',
          'email',
          'fullName',
          'role',
        );
      if (!caller) throw new RefusalError({ code: 'unauthenticated' });
      await rateLimits.countSessionRequest(caller.sessionId);
      if (!roles.includes(caller.role)) throw new RefusalError({ code: 'forbidden' });
      return caller;
    },
  };
}

export const staffAccess = createStaffAccess(STAFF_ROLES);
export const adminAccess = createStaffAccess(['admin']);
export const financeAccess = createStaffAccess(['admin', 'finance']);
export const supportAccess = createStaffAccess(['admin', 'support']);

/** Returns the session's bearer token, of which only the hash is stored. */
export async function openStaffSession(
  database: Database,
  staffId: string,
  now: Date,
): Promise<string> {
  const token = TOKEN_PREFIX + createRandomToken();
  await database('staffSessions').insert({
    staffId,
    tokenHash: hashToken(token),
    expiresAt: addSeconds(now, SESSION_SECONDS),
  });
  return token;
}

export async function revokeStaffSessions(database: Database, staffId: string): Promise<void> {
  await database('staffSessions').where({ staffId }).delete();
}
