import type { FuelPrice, FuelType } from '@fuel-card/domain/fuel';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { IdParams } from '../../http/endpoint.ts';

export interface PaymentToken {
  id: string;
  /** What the QR code holds. */
  token: string;
  expiresInSeconds: number;
}

export type PaymentTokenStatus = 'active' | 'used' | 'replaced' | 'expired';

export type PaymentRequestStatus = 'pending' | 'paid' | 'declined' | 'cancelled' | 'expired';

/** The holder and the terminal both see this, so it says nothing about the holder. */
export interface PaymentRequest {
  id: string;
  status: PaymentRequestStatus;
  stationId: string;
  stationName: string;
  fuelType: FuelType;
  litres: string;
  unitPriceUv: number;
  amountUv: number;
  /** Whether the litres at the station's price are too far from the amount. */
  hasPriceMismatch: boolean;
  expiresInSeconds: number;
  /** Present once paid. */
  receiptNumber?: string;
}

export interface PaymentTokenState {
  status: PaymentTokenStatus;
  expiresInSeconds: number;
  request?: PaymentRequest;
}

export interface FuelSale {
  amountUv: number;
  litres: string;
  fuelType: FuelType;
}

export interface FuelApi {
  'POST /payment-tokens': { body: { pin: string }; response: PaymentToken };
  /** Waits until the request's status, or else the token's, is not `knownStatus` (`active`). */
  'GET /payment-tokens/:id': {
    params: IdParams;
    query: { wait?: number; knownStatus?: 'active' | 'pending' };
    response: PaymentTokenState;
  };
  /** A closed request is refused with `conflict`, and a reason such as `request_cancelled`. */
  'POST /payment-requests/:id/confirm': {
    idempotent: true;
    params: IdParams;
    body: { amountUv: number; pin: string };
    response: Transaction;
  };
  /** Answers with the request's final state, which is not `declined` if it had already closed. */
  'POST /payment-requests/:id/decline': { params: IdParams; response: PaymentRequest };
}

export interface TerminalStation {
  terminalName: string;
  stationName: string;
  fuels: FuelPrice[];
}

export interface TerminalFuelApi {
  'GET /terminal/station': { response: TerminalStation };
  'POST /terminal/payment-requests': {
    idempotent: true;
    body: FuelSale & { token: string };
    response: PaymentRequest;
  };
  /** Waits while the request is pending. */
  'GET /terminal/payment-requests/:id': {
    params: IdParams;
    query: { wait?: number };
    response: PaymentRequest;
  };
  /** Answers with the request's final state, which is `paid` if the holder confirmed first. */
  'POST /terminal/payment-requests/:id/cancel': { params: IdParams; response: PaymentRequest };
}
