import { randomUUID } from 'node:crypto';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import type { Config } from '../platform/config.ts';
import type { Database } from '../platform/database/connection.ts';
import { createScryptHash } from '../platform/scrypt-hash.ts';
import { createRandomToken, hashToken } from '../platform/secrets.ts';
import type { StaffMemberRow } from '../tables/staff-members.ts';
import { revokeStaffSessions } from './staff-access.ts';
import { encryptTotpSecret } from './staff-totp.ts';

const ENROLMENT_SECONDS = 2 * DAY_SECONDS;

type StaffIdentity = Pick<StaffMemberRow, 'email' | 'fullName' | 'role'>;

/** Creates a member with no credentials, and returns the id. `email` must be in lower case. */
export async function createStaffMember(
  database: Database,
  { email, fullName, role }: StaffIdentity,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await database('staffMembers').insert({ id, email, fullName, role, createdAt: now });
  return id;
}

/** Erases the member's credentials and sessions, and returns the token that sets new ones. */
export async function issueEnrolmentToken(
  transaction: Database,
  staffId: string,
  now: Date,
): Promise<{ enrolmentToken: string; expiresAt: string }> {
  const enrolmentToken = createRandomToken();
  const enrolmentExpiresAt = addSeconds(now, ENROLMENT_SECONDS);
  await transaction<StaffMemberRow>('staffMembers')
    .where({ id: staffId })
    .update({
      passwordHash: null,
      encryptedTotpSecret: null,
      failedSignInCount: 0,
      lockedUntil: null,
      enrolmentTokenHash: hashToken(enrolmentToken),
      enrolmentExpiresAt,
    });
  await revokeStaffSessions(transaction, staffId);
  return { enrolmentToken, expiresAt: enrolmentExpiresAt.toISOString() };
}

/** Stores the password's hash and the encrypted TOTP secret, and uses up the enrolment token. */
export async function setStaffCredentials(
  database: Database,
  staffId: string,
  { password, totpSecret }: { password: string; totpSecret: string },
  config: Config,
): Promise<void> {
  const passwordHash = await createScryptHash(password, config);
  await database<StaffMemberRow>('staffMembers')
    .where({ id: staffId })
    .update({
      passwordHash,
      encryptedTotpSecret: encryptTotpSecret(totpSecret, config.pinPepper),
      enrolmentTokenHash: null,
      enrolmentExpiresAt: null,
    });
}
