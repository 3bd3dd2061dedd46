export interface PushMessage {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data: { noticeId: string; transactionId?: string; link?: string };
}

/** `retry` may succeed later, `rejected` never will, and a `dead_token` must be forgotten. */
export type PushStatus = 'accepted' | 'retry' | 'rejected' | 'dead_token';

export interface PushTicket {
  status: PushStatus;
  /** Present when the final status has to be read later, through `getReceipts`. */
  receiptId?: string;
}

export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushSender {
  /** Takes at most `MAX_PUSH_BATCH_SIZE` messages, and returns their tickets in the same order. */
  send: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Omits the receipts that the service does not have. */
  getReceipts: (receiptIds: string[]) => Promise<Record<string, PushStatus>>;
}
