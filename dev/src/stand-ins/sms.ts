import type { Database } from '@fuel-card/server/platform/database/connection';
import type { SmsMessage, SmsSender } from '@fuel-card/server/ports/sms-sender';

const MAX_LISTED_COUNT = 1_000;

export interface SentSms extends Pick<SmsMessage, 'to' | 'text'> {
  id: number;
}

export interface SmsStandIn extends SmsSender {
  /** Newest first. */
  listMessages: (to?: string) => Promise<SentSms[]>;
}

export function createSmsStandIn(
  database: Database,
  writeLog?: (line: string) => void,
): SmsStandIn {
  return {
    async send({ to, text }) {
      await database('standIns.sms').insert({ to, text });
      writeLog?.(`SMS to ${to}: ${text}`);
      return { status: 'accepted' };
    },
    listMessages: (to) =>
      database<SentSms>('standIns.sms')
        .where(to ? { to } : {})
        .orderBy('id', 'desc')
        .limit(MAX_LISTED_COUNT),
  };
}
