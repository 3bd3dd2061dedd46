export const MAX_REASON_LENGTH = 300;
export const MAX_REFERENCE_LENGTH = 60;

export const APPROVAL_STATUSES = ['pending', 'approved', 'rejected'] as const;

export type ApprovalStatus = (typeof APPROVAL_STATUSES)[number];

/** How a line of an operator's statement ends. All but `matched` are exceptions. */
export const LINE_OUTCOMES = [
  'matched',
  'paid_not_credited',
  'credited_not_paid',
  'other_amount',
  'duplicate',
] as const;

export type LineOutcome = (typeof LINE_OUTCOMES)[number];

export const REVIEW_KINDS = [
  'paid_not_credited',
  'credited_not_paid',
  'amount_mismatch',
  'duplicate_payment',
  'unknown_reference',
  'failure_after_success',
  'payer_erased',
  'late_charge',
] as const;

export type ReviewKind = (typeof REVIEW_KINDS)[number];

/** Who takes the difference: the holder's card, or the network's adjustments account. */
export const MONEY_RESOLUTIONS = ['card', 'network'] as const;

export type MoneyResolution = (typeof MONEY_RESOLUTIONS)[number];

export type ReviewResolution = MoneyResolution | 'dismissed' | 'resolved_itself';
