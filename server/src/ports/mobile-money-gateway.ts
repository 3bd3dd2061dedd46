export interface GatewayOperator {
  id: string;
  name: string;
  /** The gateway's own identifier for the operator, such as `MTN_MOMO_BEN`. */
  code: string | null;
}

export interface OperatorCapabilities {
  /** Amounts must be multiples of this. */
  amountStep: number;
  /** Whether the payer must first get a one-time code from the operator. */
  requiresOtp: boolean;
  /** What the payer dials to get that code. */
  otpUssdCode?: string;
  /** When false, a callback only triggers `getStatus`. */
  signsCallbacks: boolean;
  /** Whether a second `collect` with the same reference never charges twice. */
  isCollectIdempotent: boolean;
}

/** What the payer has to do next. */
export type NextAction =
  { type: 'prompt' } | { type: 'ussd'; ussdCode: string } | { type: 'redirect'; url: string };

export interface CollectRequest {
  operator: GatewayOperator;
  /** E.164. */
  phone: string;
  /** The gross amount, in whole units of `currency`. */
  amount: number;
  currency: string;
  /** A UUID v4, committed before the call. */
  reference: string;
  returnUrl?: string;
  otp?: string;
}

/** Only `refused` promises that no money was taken. A timeout or an ambiguous 5xx is `unknown`. */
export type CollectResult =
  | { reference: string; status: 'pending'; nextAction?: NextAction; providerState?: string }
  | { reference: string; status: 'refused'; reason?: string }
  | { reference: string; status: 'unknown' };

export interface CollectionReport {
  status: 'pending' | 'succeeded' | 'failed' | 'not_found';
  /** The gross amount. A success without it credits nothing. */
  amount?: number;
  /** Omit it only if the gateway account holds the network's currency alone. */
  currency?: string;
  operatorTransactionId?: string;
  reason?: string;
  nextAction?: NextAction;
}

export interface WebhookRequest {
  method: string;
  url: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  rawBody: Uint8Array;
}

export type WebhookResult =
  | { kind: 'event'; event: CollectionReport & { reference: string } }
  | { kind: 'ignore' }
  | { kind: 'reject' };

export interface MobileMoneyGateway {
  capabilities: (operator: GatewayOperator) => OperatorCapabilities;
  collect: (request: CollectRequest) => Promise<CollectResult>;
  getStatus: (reference: string, providerState?: string) => Promise<CollectionReport>;
  /** Authenticates the raw bytes of a callback. */
  parseWebhook: (request: WebhookRequest) => WebhookResult | Promise<WebhookResult>;
}
