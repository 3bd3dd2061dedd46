import type { Transaction } from '@fuel-card/domain/transaction';
import type { List } from '../../http/endpoint.ts';

export interface Recipient {
  /** E.164. */
  phone: string;
  maskedName: string;
}

export interface RecentRecipient extends Recipient {
  lastAmountUv: number;
  lastSentAt: string;
}

export interface TransferRequest {
  phone: string;
  amountUv: number;
  note?: string;
}

export interface TransfersApi {
  /**
   * Refused with `unknown_recipient`, with `invalid_request` and the `phone` problem `own_number`,
   * or with `rate_limited` and the reason `daily_recipients`.
   */
  'POST /recipients/lookup': { body: { phone: string }; response: Recipient };
  /** The latest first. */
  'GET /recipients/recent': { response: List<RecentRecipient> };
  /**
   * Refused as a look-up or a debit is, or with `limit_reached` and the reason
   * `recipient_balance_ceiling` or `daily_transfer_ceiling` (figures `limitUv`, `remainingUv`).
   */
  'POST /transfers': {
    idempotent: true;
    body: TransferRequest & { pin: string };
    response: Transaction;
  };
}
