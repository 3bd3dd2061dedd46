import type { MoneyResolution } from '@fuel-card/domain/books';
import type { EmptyResponse, IdParams } from '../../http/endpoint.ts';

/** Each way in which staff move money, with what its request names. Never personal data. */
export interface ApprovalDetails {
  adjustment: { cardId: string; direction: 'credit' | 'debit'; amountUv: number };
  /** `cardId` names the card to credit with a payment whose reference is unknown. */
  review: { reviewItemId: string; resolution: MoneyResolution; cardId?: string };
  payout: { stationId: string; amountUv: number };
  refund: { refundId: string };
  'order-cancellation': { orderId: string };
  /** `transactionId` is either side of the transfer. */
  'transfer-reversal': { transactionId: string };
}

export type ApprovalKindName = keyof ApprovalDetails;

export interface Justification {
  reason: string;
  /** A ticket, voucher or bank transfer number. No two requests of any kind share one. */
  reference: string;
}

export interface RequestEndpoint<Details> {
  body: Justification & { details: Details };
  response: { id: string; amountUv: number };
}

export interface ApproveEndpoint {
  params: IdParams;
  response: EmptyResponse;
}

/** The two routes of a kind. The reference makes a request safe to repeat, so it takes no key. */
export type ApprovalApi<Name extends ApprovalKindName> = Record<
  `POST /staff/approvals/${Name}`,
  RequestEndpoint<ApprovalDetails[Name]>
> &
  Record<`POST /staff/approvals/${Name}/:id/approve`, ApproveEndpoint>;
