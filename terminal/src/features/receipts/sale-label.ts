import type { SaleSummary } from '@fuel-card/server/features/forecourt/contract';
import type { Tone } from '../../ui/banner.tsx';

export const LABEL_TONES = {
  paid: 'success',
  corrected: 'info',
  voided: 'danger',
  inProgress: 'warning',
  lapsed: 'warning',
  inReview: 'warning',
  writtenOff: 'info',
  unpaid: 'danger',
} satisfies Record<string, Tone>;

/** Returns the key of the string that names the sale's state. */
export function getSaleLabel({
  status,
  amountUv,
  netAmountUv,
}: SaleSummary): keyof typeof LABEL_TONES {
  switch (status) {
    case 'paid':
      if (netAmountUv === 0) return 'voided';
      return netAmountUv < amountUv ? 'corrected' : 'paid';
    case 'pending':
    case 'authorized':
      return 'inProgress';
    case 'lapsed':
      return 'lapsed';
    case 'in_review':
      return 'inReview';
    case 'written_off':
      return 'writtenOff';
    default:
      return 'unpaid';
  }
}
