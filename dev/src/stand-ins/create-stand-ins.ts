import type { Database } from '@fuel-card/server/platform/database/connection';
import { createMobileMoneyStandIn, type MobileMoneyStandIn } from './mobile-money.ts';
import { createPushStandIn, type PushStandIn } from './push.ts';
import { createSmsStandIn, type SmsStandIn } from './sms.ts';

export interface StandIns {
  sms: SmsStandIn;
  push: PushStandIn;
  mobileMoney: MobileMoneyStandIn;
}

export function createStandIns(
  database: Database,
  getServerUrl: () => string,
  writeSmsLog?: (line: string) => void,
): StandIns {
  return {
    sms: createSmsStandIn(database, writeSmsLog),
    push: createPushStandIn(database),
    mobileMoney: createMobileMoneyStandIn(database, getServerUrl),
  };
}
