import type { FuelType } from '@fuel-card/domain/fuel';
import type { PassSmsStatus, PassStatus } from '@fuel-card/domain/pass';
import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import type { IdParams } from '../../http/endpoint.ts';

/** Either `token`, or `phone` with `code`, spends the pass. */
export interface PassSecret {
  /** What the QR code holds. */
  token: string;
  phone: string;
  code: string;
}

export interface CreatedPass {
  id: string;
  amountUv: number;
  createdAt: string;
  expiresAt: string;
  /** Only for an active pass that the caller's own session created to keep. `resolve` omits it. */
  secret?: PassSecret;
}

export interface Pass extends CreatedPass {
  status: PassStatus;
  /** Present if the pass was sent by SMS. */
  smsStatus?: PassSmsStatus;
  recipientPhone?: string;
  /** The fuel transaction of a `used` pass. */
  transactionId?: string;
}

export interface PassList {
  /** The active passes, then the latest closed ones. */
  items: Pass[];
  maxAmountUv: number;
}

export interface PassesApi {
  /**
   * With a `phone`, the pass is sent there by SMS. Besides a debit's refusals: `limit_reached`
   * (`max_pass`, `open_passes`) and `rate_limited` (`daily_passes`).
   */
  'POST /passes': {
    idempotent: true;
    body: { amountUv: number; phone?: string; pin: string };
    response: CreatedPass;
  };
  'GET /passes': { response: PassList };
  /** Answers with the pass's state, which is not `cancelled` if a terminal claimed it first. */
  'POST /passes/:id/cancel': { params: IdParams; response: Pass };
}

export interface PassClaim {
  /** The text of the QR code or, with `phone`, the pass's digits. */
  code: string;
  phone?: string;
  fuelType: FuelType;
}

export interface TerminalPassesApi {
  /**
   * Answers with an `authorized` sale, which is then charged or voided like a fill. A pass that is
   * not open is refused with a reason such as `pass_used`.
   */
  'POST /terminal/pass-claims': { idempotent: true; body: PassClaim; response: PaymentRequest };
}
