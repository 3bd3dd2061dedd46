import type { Language } from '@fuel-card/domain/language';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { EmptyResponse, IdParams, List } from '../../http/endpoint.ts';

export interface Preferences {
  language: Language;
  timeZone: string;
}

export interface SignedInDevice {
  id: string;
  name?: string;
  signedInAt: string;
  isCurrent: boolean;
}

export interface RefundRequest {
  /** Also the id of its `refund` transaction. */
  id: string;
  amountUv: number;
  /** `approved` means that staff are sending the money: it can no longer be cancelled. */
  status: 'pending' | 'approved' | 'paid' | 'cancelled';
  createdAt: string;
  closedAt?: string;
}

export type DeletionBlocker =
  | 'held_funds'
  | 'balance'
  | 'pending_top_up'
  | 'pending_payment'
  | 'late_charge'
  | 'open_order'
  | 'open_report'
  | 'refund_without_payee';

export interface SettingsApi {
  /** Signs the other devices out. The `newPin` problem `unchanged` means that it equals `pin`. */
  'PUT /pin': { body: { pin: string; newPin: string }; response: EmptyResponse };
  /** A field that is left out keeps its value. */
  'PUT /preferences': { body: Partial<Preferences>; response: Preferences };
  /** The latest sign-in first. */
  'GET /devices': { response: List<SignedInDevice> };
  'POST /devices/:id/sign-out': { params: IdParams; response: EmptyResponse };
  /** The unpaid ones first, then the newest. */
  'GET /refunds': { response: List<RefundRequest> };
  /** `amountUv` is the available balance that the screen showed: another is `figures_changed`. */
  'POST /refunds': {
    idempotent: true;
    body: { amountUv: number; pin: string };
    response: Transaction;
  };
  /** Unless pending, it is a `conflict`: `refund_approved`, `refund_paid` or `refund_cancelled`. */
  'POST /refunds/:id/cancel': { idempotent: true; params: IdParams; response: Transaction };
  /** What the holder has to settle before the account can be deleted. */
  'GET /account/deletion': { response: { blockers: DeletionBlocker[] } };
  /** Ends every session. Refused with `conflict`, and the first `DeletionBlocker` as the reason. */
  'POST /account/deletion': { body: { pin: string }; response: EmptyResponse };
}
