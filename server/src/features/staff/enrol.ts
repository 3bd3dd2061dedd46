import { RefusalError } from '@fuel-card/domain/refusal';
import { setStaffCredentials } from '../../access/staff-accounts.ts';
import { insertStaffLog } from '../../access/staff-log.ts';
import {
  buildTotpUri,
  createTotpSecret,
  decryptTotpSecret,
  encryptTotpSecret,
  findTotpStep,
} from '../../access/staff-totp.ts';
import { createFieldError } from '../../http/validate.ts';
import type { Database } from '../../platform/database/connection.ts';
import { hashToken } from '../../platform/secrets.ts';
import type { Services } from '../../services.ts';
import type { StaffMemberRow } from '../../tables/staff-members.ts';
import type { Enrolment, EnrolmentCompletion } from './contract.ts';
import { recordSignIn } from './sign-in.ts';

async function lockInvitedMember(
  transaction: Database,
  enrolmentToken: string,
  now: Date,
): Promise<StaffMemberRow> {
  const member = await transaction<StaffMemberRow>('staffMembers')
    .where({ enrolmentTokenHash: hashToken(enrolmentToken), active: true })
    .where('enrolmentExpiresAt', '>', now)
    .forNoKeyUpdate()
    .first();
  if (!member) throw new RefusalError({ code: 'token_invalid', reason: 'invitation_invalid' });
  return member;
}

/** Each call replaces the secret, so whoever opened the link earlier learned nothing of use. */
export function startEnrolment(
  enrolmentToken: string,
  { database, config, clock }: Services,
): Promise<Enrolment> {
  return database.transaction(async (transaction) => {
    const { id, email } = await lockInvitedMember(transaction, enrolmentToken, clock.now());
    const totpSecret = createTotpSecret();
    await transaction<StaffMemberRow>('staffMembers')
      .where({ id })
      .update({ encryptedTotpSecret: encryptTotpSecret(totpSecret, config.pinPepper) });
    return { email, totpSecret, totpUri: buildTotpUri(totpSecret, config.network.name, email) };
  });
}

/** Sets the password once a code proves the authenticator app, and returns a session's token. */
export function completeEnrolment(
  { enrolmentToken, password, code }: EnrolmentCompletion,
  { database, config, clock }: Services,
): Promise<string> {
  return database.transaction(async (transaction) => {
    const now = clock.now();
    const { id, encryptedTotpSecret } = await lockInvitedMember(transaction, enrolmentToken, now);
    if (!encryptedTotpSecret) throw createFieldError('code', 'wrong_code');
    const totpSecret = decryptTotpSecret(encryptedTotpSecret, config.pinPepper);
    const totpStep = findTotpStep(totpSecret, code, now);
    if (totpStep === undefined) throw createFieldError('code', 'wrong_code');

    await setStaffCredentials(transaction, id, { password, totpSecret }, config);
    await insertStaffLog(transaction, { staffId: id, action: 'member_enrolled' }, now);
    return recordSignIn(transaction, id, totpStep, now);
  });
}
