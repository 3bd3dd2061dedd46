import type { Transaction } from './transaction.ts';

/** Each refusal code, with its HTTP status. A refusal's `reason` narrows its code. */
export const REFUSAL_STATUSES = {
  invalid_request: 400,
  code_invalid: 400,
  unauthenticated: 401,
  pin_required: 403,
  wrong_pin: 403,
  card_blocked: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  figures_changed: 409,
  operation_cancelled: 409,
  token_expired: 410,
  payload_too_large: 413,
  key_reused: 422,
  insufficient_balance: 422,
  over_budget: 422,
  limit_reached: 422,
  out_of_stock: 422,
  token_invalid: 422,
  unknown_recipient: 422,
  sms_refused: 422,
  rate_limited: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUSES;

/** A definite "no" from the server. It is an expected outcome, not a fault. */
export interface Refusal {
  code: RefusalCode;
  /** A snake_case identifier of the rule that refused, such as `per_transaction`. */
  reason?: string;
  /** A problem identifier for each invalid field. It never holds the field's value. */
  fields?: Record<string, string>;
  /** The current figures, such as `feeUv` for `figures_changed`, or the limit that was reached. */
  figures?: Record<string, number | string>;
  attemptsLeft?: number;
  retryAfterSeconds?: number;
  /** The `failed` transaction that a refused debit leaves in the history. */
  transaction?: Transaction;
}

export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.reason ? `${refusal.code}: ${refusal.reason}` : refusal.code);
    this.refusal = refusal;
  }
}

export function isRefusal<Code extends RefusalCode>(
  error: unknown,
  code: Code,
): error is RefusalError & { refusal: { code: Code } } {
  return error instanceof RefusalError && error.refusal.code === code;
}
