import type { StaffRole } from '@fuel-card/domain/staff';

export interface StaffMemberRow {
  id: string;
  email: string;
  fullName: string;
  role: StaffRole;
  active: boolean;
  /** Null until the member has enrolled. */
  passwordHash: string | null;
  encryptedTotpSecret: string | null;
  /** The time step of the last accepted code. Only a later step is accepted. */
  lastTotpStep: number;
  failedSignInCount: number;
  lockedUntil: Date | null;
  enrolmentTokenHash: string | null;
  enrolmentExpiresAt: Date | null;
  lastSignInAt: Date | null;
  createdAt: Date;
}
