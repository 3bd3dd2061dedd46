import type { EmptyResponse, List } from '@fuel-card/server/http/endpoint';
import type { CollectBehavior, Collection } from '../stand-ins/mobile-money.ts';
import type { SentPush } from '../stand-ins/push.ts';
import type { SentSms } from '../stand-ins/sms.ts';

export interface Settlement {
  status: 'succeeded' | 'failed';
  /** Replaces the amount that was collected. */
  amount?: number;
  /** False drops the callback. */
  callback?: boolean;
  /** Sends the callback this much later, in real time, and answers at once. */
  callbackDelaySeconds?: number;
}

export interface DemoAccounts {
  holders: { fullName: string; description: string; phone: string; pin: string }[];
  attendants: { name: string; role: string; pin: string }[];
  staff: { fullName: string; role: string; email: string }[];
  staffPassword: string;
  /** Valid for every demo staff member, at the server's current time. */
  staffTotpCode: string;
}

export interface DevApi {
  'GET /dev/accounts': { response: DemoAccounts };
  'GET /dev/sms': { response: List<SentSms> };
  'GET /dev/pushes': { response: List<SentPush> };
  'GET /dev/mobile-money': { response: List<Collection> & { collectBehavior: CollectBehavior } };
  'PUT /dev/mobile-money': { body: { collectBehavior: CollectBehavior }; response: EmptyResponse };
  'POST /dev/mobile-money/:reference': {
    params: { reference: string };
    body: Settlement;
    /** The HTTP status with which the server answered the callback. */
    response: { callbackStatus?: number };
  };
  'GET /dev/clock': { response: { now: string } };
  'POST /dev/clock': { body: { advanceSeconds: number }; response: { now: string } };
  /** Its body, `{ stationId }`, is optional as a whole. */
  'POST /dev/terminals': { response: { id: string; credential: string; stationId: string } };
}
