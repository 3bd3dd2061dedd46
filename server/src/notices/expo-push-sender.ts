import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { RateLimiterMemory, RateLimiterQueue } from 'rate-limiter-flexible';
import type { PushSender, PushStatus } from '../ports/push-sender.ts';

/** The app creates this Android channel. A push to an unknown channel is not displayed. */
const ANDROID_CHANNEL_ID = 'transactions';
// Expo's limit for a project. Its SDK does not throttle.
const MESSAGES_PER_SECOND = 600;

function toPushStatus(result: ExpoPushTicket | ExpoPushReceipt): PushStatus {
  if (result.status === 'ok') return 'accepted';
  switch (result.details?.error) {
    case 'DeviceNotRegistered':
      return 'dead_token';
    case 'MessageRateExceeded':
    case 'ExpoError':
    case 'ProviderError':
      return 'retry';
    default:
      return 'rejected';
  }
}

/** `accessToken` is needed once the Expo project has push security enabled. */
export function createExpoPushSender(accessToken: string | undefined): PushSender {
  const expo = new Expo({ accessToken });
  const throttle = new RateLimiterQueue(
    new RateLimiterMemory({ points: MESSAGES_PER_SECOND, duration: 1 }),
  );
  return {
    async send(messages) {
      await throttle.removeTokens(messages.length);
      const tickets = await expo.sendPushNotificationsAsync(
        messages.map((message) => ({
          ...message,
          channelId: ANDROID_CHANNEL_ID,
          priority: 'high',
          sound: 'default',
        })),
      );
      return tickets.map((ticket) => ({
        status: toPushStatus(ticket),
        receiptId: ticket.status === 'ok' ? ticket.id : undefined,
      }));
    },
    async getReceipts(receiptIds) {
      const statuses: Record<string, PushStatus> = {};
      for (const ids of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(ids);
        for (const [id, receipt] of Object.entries(receipts)) statuses[id] = toPushStatus(receipt);
      }
      return statuses;
    },
  };
}
