import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import type { Config } from '@fuel-card/server/platform/config';
import { queryRows, type Database } from '@fuel-card/server/platform/database/connection';
import { memoize } from 'es-toolkit';
import { findSmsCode } from '../../stand-ins/sms-code.ts';
import { DEMO_HOLDERS, DEMO_PIN, type DemoHolder } from '../holders.ts';
import { HISTORY_DAYS, planHistory } from './plan-history.ts';
import { replayActivity } from './replay-activity.ts';
import { startReplayServer, type HolderClient, type ReplayServer } from './replay-server.ts';

const UNREAD_NOTICE_COUNT = 2;

/** The ledger is append-only, so an interrupted seed resumes after its last transaction. */
async function findResumeTime(database: Database): Promise<Date | undefined> {
  const [row] = await queryRows<{ lastTime: Date | null }>(
    database,
    `select max(transactions.created_at) as last_time from transactions
     join cards on cards.id = transactions.card_id
     join users on users.id = cards.user_id
     where users.phone = any(?)`,
    [DEMO_HOLDERS.map(({ phone }) => phone)],
  );
  return row?.lastTime ?? undefined;
}

async function signInHolder(holder: DemoHolder, server: ReplayServer): Promise<HolderClient> {
  const { phone, profile, budget } = holder;
  const anonymous = server.createHolderClient();
  // Clears the resend delay that an interrupted seed leaves.
  await server.database('smsCodes').where({ phone }).delete();
  await anonymous.request('POST /auth/otp', { body: { phone } });
  const [message] = await server.sms.listMessages(phone);
  const code = findSmsCode(message?.text ?? '');
  if (!code) throw new Error(`No sign-in code was sent to ${profile.fullName}`);
  const { token, next } = await anonymous.request('POST /auth/verify', { body: { phone, code } });
  // The console must not offer this used code.
  await server.database('standIns.sms').where({ to: phone }).delete();

  const client = server.createHolderClient(token);
  const { timeZone } = server.config.network;
  if (next === 'profile') await client.request('POST /profile', { body: { ...profile, timeZone } });
  await client.request(next === 'pin' ? 'POST /pin/verify' : 'POST /pin', {
    body: { pin: DEMO_PIN },
  });
  if (budget) await client.request('PUT /budget', { body: { ...budget, pin: DEMO_PIN } });
  return client;
}

async function endSession(client: HolderClient): Promise<void> {
  const { items: notices } = await client.request('GET /notices', { query: {} });
  const id = notices[UNREAD_NOTICE_COUNT]?.id;
  if (id) await client.request('POST /notices/:id/read', { params: { id } });
  await client.request('POST /auth/sign-out');
}

/** Signs the demo holders up a year ago, and replays their year through the HTTP API. */
export async function seedHistory(database: Database, config: Config): Promise<void> {
  const now = new Date();
  const signUpTime = addSeconds(now, -(HISTORY_DAYS + 1) * DAY_SECONDS);
  const startTime = (await findResumeTime(database)) ?? signUpTime;
  await using server = await startReplayServer(config, startTime);

  const getClient = memoize((holder: DemoHolder) => signInHolder(holder, server));
  const clients = await Promise.all(DEMO_HOLDERS.map((holder) => getClient(holder)));
  for (const activity of planHistory(DEMO_HOLDERS, now)) {
    if (activity.time <= startTime) continue;
    await replayActivity({
      ...activity,
      client: await getClient(activity.holder),
      getClient,
      server,
    });
  }
  for (const client of clients) await endSession(client);
}
