import type { AccountType } from '@fuel-card/domain/profile';
import type { IdentityMethod, RecoveryStatus, ReportStatus } from '@fuel-card/domain/support';
import type { Transaction, TransactionType } from '@fuel-card/domain/transaction';
import type { EmptyResponse, IdParams } from '../../http/endpoint.ts';
import type { Page, PageQuery } from '../../http/page.ts';
import type { ApprovalApi } from '../../wallet/approvals/contract.ts';

export interface OwnRecoveryRequest {
  step: 'identity_check' | 'waiting' | 'ready' | 'rejected';
  requestNumber: string;
  readyAt?: string;
}

export interface RecoveryState {
  isFrozen: boolean;
  /** The session's last SMS code is too old for a recovery. */
  needsSmsCode: boolean;
  /** Whichever device made it. */
  hasOpenRequest: boolean;
  /** The card's latest request, if the calling device made it. */
  ownRequest?: OwnRecoveryRequest;
}

/** Every session has ended. `token` is a new one, which the new PIN opens. */
export interface PinReset {
  token: string;
}

export interface TopUpReport {
  status: ReportStatus;
  operatorReference: string | null;
  /** Why staff closed it. */
  answer: string | null;
  createdAt: string;
}

/**
 * `/recovery/*` is open to a session that has not proved the PIN. A wrong recovery code is
 * `code_invalid` with the reason `recovery_code`, and an SMS code that is too old is `forbidden`
 * with `sms_code_required`. `deviceKey` is a random secret that the device keeps.
 */
export interface SupportApi {
  'POST /card/freeze': { response: EmptyResponse };
  'POST /card/freeze-by-code': {
    body: { phone: string; recoveryCode: string };
    response: EmptyResponse;
  };
  'POST /card/reopen-sign-ins': { body: { pin: string }; response: EmptyResponse };
  /** Replaces the previous code. */
  'POST /recovery-code': { body: { pin: string }; response: { recoveryCode: string } };
  'POST /recovery/state': { body: { deviceKey: string }; response: RecoveryState };
  'POST /recovery/sms-code': { response: { resendAfterSeconds: number } };
  'POST /recovery/sms-code/verify': { body: { code: string }; response: EmptyResponse };
  'POST /recovery/unfreeze': { body: { recoveryCode: string }; response: EmptyResponse };
  'POST /recovery/pin': { body: { recoveryCode: string; newPin: string }; response: PinReset };
  'POST /recovery/request': { body: { deviceKey: string }; response: EmptyResponse };
  'POST /recovery/request/cancel': { body: { pin: string }; response: EmptyResponse };
  /** Refused with `conflict` and the reason `recovery_not_ready` until the wait is over. */
  'POST /recovery/request/complete': {
    body: { deviceKey: string; newPin: string };
    response: PinReset;
  };
  /** `code` comes from `POST /auth/otp` for the new number. Refused with `phone_taken`. */
  'PUT /phone': { body: { phone: string; code: string; pin: string }; response: EmptyResponse };
  /** `id` is the received transaction. Refused with `already_returned` or `sender_closed`. */
  'POST /transfers/:id/return': {
    params: IdParams;
    idempotent: true;
    body: { amountUv: number; pin: string };
    response: Transaction;
  };
  'GET /top-ups/:id/report': { params: IdParams; response: { report?: TopUpReport } };
  /** A top-up has one report, so this is safe to repeat. Refused with `already_credited`. */
  'POST /top-ups/:id/report': {
    params: IdParams;
    body: { operatorReference?: string };
    response: { report?: TopUpReport };
  };
}

export type CardStatus = 'active' | 'frozen' | 'closed';

export interface HolderMatch {
  /** The card's id. */
  id: string;
  fullName: string;
  companyName: string | null;
  city: string;
  /** The last four digits. The whole number is on the holder's page, whose opening is logged. */
  phoneSuffix: string | null;
  status: CardStatus;
}

export interface HolderSession {
  id: string;
  deviceName: string | null;
  hasProvedPin: boolean;
  createdAt: string;
}

export interface HolderRecord extends Omit<HolderMatch, 'phoneSuffix'> {
  phone: string | null;
  accountType: AccountType;
  createdAt: string;
  balanceUv: number;
  availableUv: number;
  pointsBalance: number;
  hasRecoveryCode: boolean;
  isRecoveryRequired: boolean;
  areSignInsClosed: boolean;
  /** An approved refund cannot be cancelled, and keeps the number to which it was asked. */
  hasApprovedRefund: boolean;
  lockedOutUntil?: string;
  pumpOnlyUntil?: string;
  sessions: HolderSession[];
}

export interface QueuedRecoveryRequest {
  id: string;
  cardId: string;
  holderName: string;
  status: RecoveryStatus;
  deviceName: string | null;
  createdAt: string;
  readyAt: string | null;
}

export interface QueuedReport extends TopUpReport {
  /** The top-up's id. */
  id: string;
  cardId: string;
  holderName: string;
  operatorName: string;
  /** The gross amount. */
  amount: number;
}

export interface GatewayEvent {
  id: string;
  source: 'collect' | 'webhook' | 'poll' | 'staff';
  status: 'succeeded' | 'failed';
  amount: string | null;
  operatorTransactionId: string | null;
  reason: string | null;
  effect:
    | 'credited'
    | 'failed'
    | 'duplicate'
    | 'amount_mismatch'
    | 'failure_after_success'
    | 'payer_erased';
  createdAt: string;
}

export interface TopUpRecord extends Omit<QueuedReport, keyof TopUpReport> {
  status: 'pending' | 'succeeded' | 'failed' | 'timed_out';
  feeUv: number;
  payerPhone: string | null;
  createdAt: string;
  report?: TopUpReport;
  /** Newest first. */
  events: GatewayEvent[];
}

export type GatewayAnswer = 'pending' | 'succeeded' | 'failed' | 'not_found' | 'no_answer';

interface StaffActionEndpoint<Fields = unknown> {
  params: IdParams;
  body: { reason: string } & Fields;
  response: EmptyResponse;
}

/** A holder's `id` is the card's. */
export interface StaffSupportApi extends ApprovalApi<'transfer-reversal'> {
  /** A POST, so that no URL holds a phone number. */
  'POST /staff/holder-searches': {
    body: { text: string };
    response: { items: HolderMatch[]; hasMore: boolean };
  };
  'GET /staff/holders/:id': { params: IdParams; response: HolderRecord };
  'GET /staff/holder-transactions': {
    query: PageQuery & { cardId: string; type?: TransactionType };
    response: Page<Transaction>;
  };
  'POST /staff/holders/:id/freeze': StaffActionEndpoint<{ revokesRecoveryCode?: boolean }>;
  'POST /staff/holders/:id/unfreeze': StaffActionEndpoint<{ identityMethod: IdentityMethod }>;
  'POST /staff/holders/:id/detach-phone': StaffActionEndpoint;
  'POST /staff/holders/:id/attach-phone': StaffActionEndpoint<{
    phone: string;
    identityMethod: IdentityMethod;
  }>;
  'GET /staff/recovery-requests': {
    query: PageQuery & { status?: RecoveryStatus; cardId?: string };
    response: Page<QueuedRecoveryRequest>;
  };
  'POST /staff/recovery-requests/:id/approve': StaffActionEndpoint<{
    requestNumber: string;
    identityMethod: IdentityMethod;
  }>;
  'POST /staff/recovery-requests/:id/reject': StaffActionEndpoint;
  'GET /staff/top-up-reports': {
    query: PageQuery & { status?: ReportStatus };
    response: Page<QueuedReport>;
  };
  'POST /staff/top-up-reports/:id/close': {
    params: IdParams;
    body: { answer: string };
    response: EmptyResponse;
  };
  'GET /staff/top-ups/:id': { params: IdParams; response: TopUpRecord };
  'POST /staff/top-ups/:id/query': { params: IdParams; response: { answer: GatewayAnswer } };
}
