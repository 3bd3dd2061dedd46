import { generateTotpCode } from '@fuel-card/server/access/staff-totp';
import { DEMO_HOLDERS, DEMO_PIN } from '../demo/holders.ts';
import { DEMO_STAFF, DEMO_STAFF_CREDENTIALS } from '../demo/staff.ts';
import { DEMO_ATTENDANT, DEMO_SUPERVISOR } from '../ready-terminal.ts';
import type { DemoAccounts } from './contract.ts';

export function listDemoAccounts(now: Date): DemoAccounts {
  return {
    holders: DEMO_HOLDERS.map(({ profile, description, phone }) => ({
      fullName: profile.fullName,
      description,
      phone,
      pin: DEMO_PIN,
    })),
    attendants: [DEMO_ATTENDANT, DEMO_SUPERVISOR],
    staff: [...DEMO_STAFF],
    staffPassword: DEMO_STAFF_CREDENTIALS.password,
    staffTotpCode: generateTotpCode(DEMO_STAFF_CREDENTIALS.totpSecret, now),
  };
}
