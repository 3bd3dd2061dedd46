import type { TopUpLimits } from '@fuel-card/domain/fees';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { EmptyResponse, IdParams, List } from '../../http/endpoint.ts';
import type { NextAction } from '../../ports/mobile-money-gateway.ts';

export type { NextAction };

export interface Operator extends TopUpLimits {
  id: string;
  name: string;
  logoUrl?: string;
  ratePercent: string;
  requiresOtp: boolean;
  otpUssdCode?: string;
}

export interface TopUpRequest {
  operatorId: string;
  /** The gross amount. */
  amount: number;
  /** The fee that the screen showed. */
  feeUv: number;
  phone: string;
  /** The operator's one-time code, if `requiresOtp`. */
  otp?: string;
}

export interface TopUpProgress {
  transaction: Transaction;
  /** What the payer has to do, while the top-up is pending. */
  nextAction?: NextAction;
  expiresInSeconds: number;
}

export interface TopUpsApi {
  'GET /operators': { response: List<Operator> };
  /** Answers with the pending transaction, or with the failed one if the gateway refused. */
  'POST /top-ups': { idempotent: true; body: TopUpRequest; response: Transaction };
  /** Waits until the top-up is final, or has a next action of another type than `knownAction`. */
  'GET /top-ups/:id': {
    params: IdParams;
    query: { wait?: number; knownAction?: NextAction['type'] };
    response: TopUpProgress;
  };
}

export type WebhookApi = Record<
  `${'GET' | 'POST' | 'PUT'} /webhooks/mobile-money`,
  { response: EmptyResponse }
>;
