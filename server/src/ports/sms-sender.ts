export interface SmsMessage {
  /** E.164. */
  to: string;
  text: string;
  /** A UUID that is unique to this message. */
  reference: string;
}

/** `accepted` is not delivered. No result leads to an automatic resend. */
export type SmsResult =
  { status: 'accepted'; providerId?: string } | { status: 'refused' } | { status: 'unknown' };

export interface SmsSender {
  send: (message: SmsMessage) => Promise<SmsResult>;
}
