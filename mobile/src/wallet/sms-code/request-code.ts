import { isRefusal } from '@fuel-card/domain/refusal';

export interface CodeDelivery {
  resendAfterSeconds: number;
  sendCode: () => Promise<{ resendAfterSeconds: number }>;
}

export interface SentCode extends CodeDelivery {
  /** In E.164. */
  phone: string;
}

export async function requestCode(sendCode: CodeDelivery['sendCode']): Promise<CodeDelivery> {
  try {
    return { sendCode, ...(await sendCode()) };
  } catch (error) {
    if (!isRefusal(error, 'rate_limited') || error.refusal.reason !== 'resend_delay') throw error;
    // A code was sent less than a minute ago, and can still be entered.
    return { sendCode, resendAfterSeconds: error.refusal.retryAfterSeconds ?? 0 };
  }
}
