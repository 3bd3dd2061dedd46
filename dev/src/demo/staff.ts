import { createStaffMember, setStaffCredentials } from '@fuel-card/server/access/staff-accounts';
import type { Config } from '@fuel-card/server/platform/config';
import type { Database } from '@fuel-card/server/platform/database/connection';

export const DEMO_STAFF_CREDENTIALS = {
  password: 'demo-password',
  totpSecret: 'DEVELOPMENTONLYSECRETNEVERDEPLOY',
};

/** Two are in finance, because a second person approves whatever moves money. */
export const DEMO_STAFF = [
  { email: 'admin@example.com', fullName: 'Clarisse Houngbo', role: 'admin' },
  { email: 'finance@example.com', fullName: 'Rachidi Lawani', role: 'finance' },
  { email: 'finance2@example.com', fullName: 'Estelle Zinsou', role: 'finance' },
  { email: 'support@example.com', fullName: 'Sèna Kpadonou', role: 'support' },
] as const;

export async function seedStaff(database: Database, config: Config): Promise<void> {
  for (const member of DEMO_STAFF) {
    const staffId = await createStaffMember(database, member, new Date());
    await setStaffCredentials(database, staffId, DEMO_STAFF_CREDENTIALS, config);
  }
}
