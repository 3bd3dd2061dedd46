import type { FuelType } from './fuel.ts';

export const SHORT_CODE_LENGTH = 8;
export const HOLD_LIFETIME_MINUTES = 30;
export const CORRECTION_WINDOW_HOURS = 24;
export const MAX_CORRECTION_REASON_LENGTH = 140;

/**
 * A `fixed` sale is paid when the holder confirms it. A `fill` is charged after the pour, against a
 * hold that the holder approves. A `pass` is charged likewise, against a hold that was made earlier.
 */
export type SaleKind = 'fixed' | 'fill' | 'pass';

/** docs/terminal-api.md gives the meaning of each status, and the transitions. */
export type PaymentRequestStatus =
  | 'pending'
  | 'authorized'
  | 'paid'
  | 'declined'
  | 'cancelled'
  | 'expired'
  | 'voided'
  | 'lapsed'
  | 'in_review'
  | 'written_off'
  | 'rejected';

export interface FuelQuantity {
  amountUv: number;
  litres: string;
}

/**
 * The holder and the terminal both see this, so it says nothing about the holder. The quantity of a
 * fill is 0 until it is charged.
 */
export interface PaymentRequest extends FuelQuantity {
  id: string;
  kind: SaleKind;
  status: PaymentRequestStatus;
  stationId: string;
  stationName: string;
  fuelType: FuelType;
  unitPriceUv: number;
  /** The amount held. Present once a fill is approved. */
  ceilingUv?: number;
  /** Whether the litres at the station's price are too far from the amount. */
  hasPriceMismatch: boolean;
  /** Until a pending request expires, or an authorized one lapses. */
  expiresInSeconds: number;
  /** Present once paid. */
  receiptNumber?: string;
}
