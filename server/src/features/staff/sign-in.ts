import { RefusalError } from '@fuel-card/domain/refusal';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { limitAsync } from 'es-toolkit';
import { openStaffSession } from '../../access/staff-access.ts';
import { insertStaffLog } from '../../access/staff-log.ts';
import { decryptTotpSecret, findTotpStep } from '../../access/staff-totp.ts';
import type { Config } from '../../platform/config.ts';
import type { Database } from '../../platform/database/connection.ts';
import { matchDueRows, selectDueRows } from '../../platform/due-work.ts';
import { createScryptHash, recomputeScryptHash } from '../../platform/scrypt-hash.ts';
import { areDigestsEqual } from '../../platform/secrets.ts';
import type { Services } from '../../services.ts';
import type { StaffMemberRow } from '../../tables/staff-members.ts';
import type { StaffCredentials } from './contract.ts';

const MAX_FAILED_SIGN_INS = 5;
const LOCKOUT_SECONDS = 15 * MINUTE_SECONDS;

/**
 * An unknown address is hashed too, so that it takes as long. Hashes run one at a time, so that a
 * flood of anonymous attempts cannot occupy the threads that check holders' PINs.
 */
const hashPassword = limitAsync(
  (password: string, storedHash: string | null | undefined, config: Config) =>
    storedHash
      ? recomputeScryptHash(password, storedHash, config)
      : createScryptHash(password, config),
  1,
);

/** The time step of `code`, unless the code is wrong or its step has been used. */
function findUnusedTotpStep(
  member: StaffMemberRow,
  code: string,
  pepper: string,
  now: Date,
): number | undefined {
  if (!member.encryptedTotpSecret) return undefined;
  const step = findTotpStep(decryptTotpSecret(member.encryptedTotpSecret, pepper), code, now);
  return step !== undefined && step > member.lastTotpStep ? step : undefined;
}

/** Uses up the code's time step, and returns the new session's token. */
export async function recordSignIn(
  transaction: Database,
  staffId: string,
  totpStep: number,
  now: Date,
): Promise<string> {
  await transaction<StaffMemberRow>('staffMembers')
    .where({ id: staffId })
    .update({ lastTotpStep: totpStep, failedSignInCount: 0, lastSignInAt: now });
  await insertStaffLog(transaction, { staffId, action: 'signed_in' }, now);
  return openStaffSession(transaction, staffId, now);
}

async function recordFailure(
  transaction: Database,
  { id, failedSignInCount }: StaffMemberRow,
  now: Date,
): Promise<void> {
  const memberRow = transaction<StaffMemberRow>('staffMembers').where({ id });
  if (failedSignInCount + 1 < MAX_FAILED_SIGN_INS) {
    await memberRow.update({ failedSignInCount: failedSignInCount + 1 });
    return;
  }
  await memberRow.update({ failedSignInCount: 0, lockedUntil: addSeconds(now, LOCKOUT_SECONDS) });
  await insertStaffLog(transaction, { staffId: id, action: 'sign_in_locked' }, now);
}

/** Every failure gets the same refusal, a lockout too, so that none reveals an account. */
export async function signIn(
  { email, password, code }: StaffCredentials,
  { database, config, clock }: Services,
): Promise<string> {
  const candidate = await database<StaffMemberRow>('staffMembers').where({ email }).first();
  // Hashed outside the lock, and compared under it.
  const passwordHash = await hashPassword(password, candidate?.passwordHash, config);

  const token = await database.transaction(async (transaction) => {
    const member = await transaction<StaffMemberRow>('staffMembers')
      .where({ email, active: true })
      .forNoKeyUpdate()
      .first();
    const now = clock.now();
    if (!member?.passwordHash || (member.lockedUntil && member.lockedUntil > now)) return undefined;

    const totpStep = findUnusedTotpStep(member, code, config.pinPepper, now);
    if (totpStep === undefined || !areDigestsEqual(passwordHash, member.passwordHash)) {
      await recordFailure(transaction, member, now);
      return undefined;
    }
    return recordSignIn(transaction, member.id, totpStep, now);
  });
  if (!token) throw new RefusalError({ code: 'code_invalid', reason: 'wrong_credentials' });
  return token;
}

export function purgeExpiredStaffSessions({ database }: Services, now: Date): Promise<number> {
  const dueRows = selectDueRows(database, 'staffSessions', 'expiresAt', now);
  return database('staffSessions').where(matchDueRows(dueRows)).delete();
}
