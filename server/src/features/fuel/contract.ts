import type { VehicleReading } from '@fuel-card/domain/consumption';
import type { FuelType } from '@fuel-card/domain/fuel';
import type { FuelQuantity, PaymentRequest } from '@fuel-card/domain/payment-request';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { IdParams } from '../../http/endpoint.ts';

export interface PaymentToken {
  id: string;
  /** What the QR code holds. */
  token: string;
  /** Digits that an attendant can type in place of `token`. */
  shortCode: string;
  expiresInSeconds: number;
}

export type PaymentTokenStatus = 'active' | 'used' | 'replaced' | 'expired';

export interface PaymentTokenState {
  status: PaymentTokenStatus;
  expiresInSeconds: number;
  request?: PaymentRequest;
  /** The receipt of a paid fill. */
  transaction?: Transaction;
}

/** Makes the driver's company pay. `reading` is required if the company has a vehicle. */
export interface CompanyCardChoice {
  driverId: string;
  reading?: VehicleReading;
}

/** The statuses that a long poll can wait on. */
type OpenStatus = 'pending' | 'authorized';

export interface FuelApi {
  'POST /payment-tokens': {
    body: { pin: string; company?: CompanyCardChoice };
    response: PaymentToken;
  };
  /** Waits until the request's status, or else the token's, is not `knownStatus` (`active`). */
  'GET /payment-tokens/:id': {
    params: IdParams;
    query: { wait?: number; knownStatus?: 'active' | OpenStatus };
    response: PaymentTokenState;
  };
  /** A closed request is refused with `conflict`, and a reason such as `request_cancelled`. */
  'POST /payment-requests/:id/confirm': {
    idempotent: true;
    params: IdParams;
    body: { amountUv: number; pin: string };
    response: Transaction;
  };
  /** A ceiling that the balance or the budget refuses leaves the fill open for a lower one. */
  'POST /payment-requests/:id/approve': {
    idempotent: true;
    params: IdParams;
    body: { ceilingUv: number; pin: string };
    response: PaymentRequest;
  };
  /** Answers with the request's state, which is not `declined` if it had already been answered. */
  'POST /payment-requests/:id/decline': { params: IdParams; response: PaymentRequest };
}

export interface SaleInput {
  /** The token from the QR code, or its short code. */
  token: string;
  fuelType: FuelType;
}

export interface TerminalFuelApi {
  'POST /terminal/payment-requests': {
    idempotent: true;
    body: SaleInput & FuelQuantity;
    response: PaymentRequest;
  };
  'POST /terminal/fills': { idempotent: true; body: SaleInput; response: PaymentRequest };
  /** Waits until the request's status is not `knownStatus` (`pending`). */
  'GET /terminal/payment-requests/:id': {
    params: IdParams;
    query: { wait?: number; knownStatus?: OpenStatus };
    response: PaymentRequest;
  };
  /** Answers with the request's state: `paid` or `authorized` if the holder answered first. */
  'POST /terminal/payment-requests/:id/cancel': { params: IdParams; response: PaymentRequest };
  /** Answers `paid`, or `in_review` if the hold had lapsed. */
  'POST /terminal/payment-requests/:id/charge': {
    idempotent: true;
    params: IdParams;
    body: FuelQuantity;
    response: PaymentRequest;
  };
  /** Answers with the request's state, which is `voided` only if it was authorized. */
  'POST /terminal/payment-requests/:id/void': { params: IdParams; response: PaymentRequest };
}
