import type { Database } from '@fuel-card/server/platform/database/connection';
import type { PushMessage, PushSender } from '@fuel-card/server/ports/push-sender';

const MAX_LISTED_COUNT = 1_000;

export interface SentPush extends PushMessage {
  id: number;
}

export interface PushStandIn extends PushSender {
  /** Newest first. */
  listPushes: (to?: string) => Promise<SentPush[]>;
}

export function createPushStandIn(database: Database): PushStandIn {
  return {
    async send(messages) {
      await database('standIns.pushes').insert(messages);
      return messages.map(() => ({ status: 'accepted' }));
    },
    // Its tickets are final, so it has no receipts.
    getReceipts: () => Promise.resolve({}),
    listPushes: (to) =>
      database<SentPush>('standIns.pushes')
        .where(to ? { to } : {})
        .orderBy('id', 'desc')
        .limit(MAX_LISTED_COUNT),
  };
}
