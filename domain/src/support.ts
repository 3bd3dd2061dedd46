import { MAX_PIN_ATTEMPTS } from './pin.ts';
import type { Transaction } from './transaction.ts';

/** Three lockouts' worth of wrong PINs. */
export const MAX_WRONG_PINS = 3 * MAX_PIN_ATTEMPTS;

export const RECOVERY_CODE_LENGTH = 16;
export const RECOVERY_WAIT_HOURS = 72;
export const REQUEST_NUMBER_LENGTH = 8;
export const PUMP_ONLY_HOURS = 24;
export const MAX_OPERATOR_REFERENCE_LENGTH = 60;
export const MAX_REPORT_ANSWER_LENGTH = 300;

export const IDENTITY_METHODS = ['document', 'questions'] as const;

export type IdentityMethod = (typeof IDENTITY_METHODS)[number];

/** `pending` awaits the identity check, and `approved` has passed it. The others are final. */
export const RECOVERY_STATUSES = [
  'pending',
  'approved',
  'completed',
  'cancelled',
  'rejected',
  'expired',
] as const;

export type RecoveryStatus = (typeof RECOVERY_STATUSES)[number];

export const REPORT_STATUSES = ['open', 'credited', 'closed'] as const;

export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** What can go back of a received transfer: its unreturned part, up to the available balance. */
export function calculateReturnableUv(
  { amountUv, reversedUv = 0 }: Pick<Transaction, 'amountUv' | 'reversedUv'>,
  availableUv: number,
): number {
  return Math.min(amountUv - reversedUv, availableUv);
}
