import type {
  ApprovalStatus,
  LineOutcome,
  MoneyResolution,
  ReviewKind,
  ReviewResolution,
} from '@fuel-card/domain/books';
import type { Language } from '@fuel-card/domain/language';
import type { Month } from '@fuel-card/domain/month';
import type { Period } from '@fuel-card/domain/period';
import type { ImportPreview, ImportRequest } from '../../documents/import/contract.ts';
import type { EmptyResponse, FileResponse, IdParams, List } from '../../http/endpoint.ts';
import type { Page, PageQuery } from '../../http/page.ts';
import type { AccountType } from '../../ledger/accounts.ts';
import type {
  ApprovalApi,
  ApprovalKindName,
  Justification,
} from '../../wallet/approvals/contract.ts';

/** Lists show a holder's masked name. Reading more is a logged request of its own. */
interface HolderSummary {
  cardId: string | null;
  holderName: string | null;
}

export interface Approval extends Justification, HolderSummary {
  id: string;
  kind: ApprovalKindName;
  status: ApprovalStatus;
  subjectName: string | null;
  amountUv: number;
  /** For the kind `review`. */
  reviewKind: ReviewKind | null;
  resolution: MoneyResolution | null;
  requestedBy: string;
  requestedByName: string;
  requestedAt: string;
  decidedByName: string | null;
  decidedAt: string | null;
  rejectionReason: string | null;
}

export interface ApprovalHolder {
  cardId: string;
  fullName: string;
  /** The last four digits. */
  phoneEnding: string | null;
}

export interface CardLookup {
  cardId: string;
  fullName: string;
  availableUv: number;
}

export interface ReviewItem extends HolderSummary {
  id: string;
  kind: ReviewKind;
  reference: string;
  /** The operator or the station. Null for a callback that no statement has confirmed. */
  counterpartyName: string | null;
  operatorTransactionId: string | null;
  /** The top-up's gross amount. */
  expectedAmount: number | null;
  /** What the operator or the station reported, as an exact decimal. */
  reportedAmount: string | null;
  currency: string | null;
  /** When the top-up was started, or else `createdAt`. */
  occurredAt: string;
  createdAt: string;
  isOpen: boolean;
  isAwaitingApproval: boolean;
  resolution: ReviewResolution | null;
  /** The reason given for the settlement or the dismissal. */
  reason: string | null;
}

export type StatementField =
  'reference' | 'operatorTransactionId' | 'amount' | 'day' | 'currency' | 'status' | 'type';

export interface StatementRequest extends ImportRequest<StatementField>, Period {
  operatorId: string;
}

export type OutcomeTotals = Record<LineOutcome, { lineCount: number; amount: number }>;

export interface StatementPreview extends ImportPreview<StatementField> {
  /** Absent while the file has errors. */
  totals?: OutcomeTotals;
  /** Lines left out because their top-up belongs to another operator. */
  otherOperatorLineCount?: number;
}

export interface Statement extends Period {
  id: string;
  operatorName: string;
  fileName: string;
  totals: OutcomeTotals;
  openExceptionCount: number;
  importedByName: string;
  createdAt: string;
}

export interface StatementLine {
  id: string;
  position: number;
  rowNumber: number | null;
  reference: string | null;
  operatorTransactionId: string | null;
  day: string | null;
  amount: number;
  outcome: LineOutcome;
}

/** `closingUv` is `openingUv + salesUv - refundsUv - payoutsUv`. */
export interface StationDue {
  /** The station's id. */
  id: string;
  name: string;
  city: string;
  openingUv: number;
  salesUv: number;
  refundsUv: number;
  payoutsUv: number;
  closingUv: number;
  /** The part of `closingUv` that later payouts have not covered. */
  payableUv: number;
  isAwaitingApproval: boolean;
}

/** A balance is credits less debits, so the balances add up to zero. */
export interface TrialBalanceRow {
  id: string;
  accountType: AccountType;
  /** Operators are listed one by one. Cards and stations are each one row. */
  operatorName: string | null;
  openingUv: number;
  debitUv: number;
  creditUv: number;
  closingUv: number;
}

export interface TrialBalance {
  rows: TrialBalanceRow[];
  isMonthOver: boolean;
  /** The operators that collected money on a day that none of their statements covers. */
  unreconciledOperatorNames: string[];
  /** Review items raised by the month's end, or by a statement that overlaps the month. */
  openItemCount: number;
}

export type RefundStatus = 'pending' | 'approved' | 'paid' | 'cancelled';

export interface StaffRefund extends HolderSummary {
  id: string;
  amountUv: number;
  status: RefundStatus;
  isOpen: boolean;
  createdAt: string;
  closedAt: string | null;
  /** These three come from the pending or granted approval. */
  reference: string | null;
  requestedBy: string | null;
  requestedByName: string | null;
}

export type ApprovalsApi = ApprovalApi<'adjustment'> & {
  /** Support staff see only their own requests. */
  'GET /staff/approvals': {
    query: PageQuery & { status?: ApprovalStatus; kind?: string };
    response: Page<Approval>;
  };
  /** Enough to check the card against a ticket, but not to send a refund early. */
  'GET /staff/approvals/:id/holder': { params: IdParams; response: ApprovalHolder };
  'POST /staff/approval-rejections/:id': {
    params: IdParams;
    body: { reason: string };
    response: EmptyResponse;
  };
  'POST /staff/card-lookups': { body: { phone: string }; response: CardLookup };
};

export type ReviewApi = ApprovalApi<'review'> & {
  'GET /staff/review-items': {
    query: PageQuery & { isOpen?: boolean; kind?: ReviewKind; statementId?: string };
    response: Page<ReviewItem>;
  };
  'POST /staff/review-items/:id/dismiss': {
    params: IdParams;
    body: { reason: string };
    response: EmptyResponse;
  };
};

export interface StatementsApi {
  'GET /staff/statement-operators': { response: List<{ id: string; name: string }> };
  'POST /staff/statements/preview': { body: StatementRequest; response: StatementPreview };
  'POST /staff/statements': { body: StatementRequest; response: Statement };
  'GET /staff/statements': { query: PageQuery; response: Page<Statement> };
  'GET /staff/statements/:id': { params: IdParams; response: Statement };
  'GET /staff/statement-lines': {
    query: PageQuery & { statementId: string; outcome?: LineOutcome };
    response: Page<StatementLine>;
  };
}

export type ReportsApi = ApprovalApi<'payout'> & {
  /** One item for each station that has a balance or a movement. */
  'GET /staff/station-dues': { query: Period; response: List<StationDue> };
  'GET /staff/station-dues/export': {
    query: Period & { language: Language };
    response: FileResponse;
  };
  'GET /staff/trial-balance': { query: { month: Month }; response: TrialBalance };
  'GET /staff/trial-balance/export': {
    query: { month: Month; language: Language };
    response: FileResponse;
  };
};

export type RefundsApi = ApprovalApi<'refund'> & {
  'GET /staff/refunds': { query: PageQuery & { isOpen?: boolean }; response: Page<StaffRefund> };
  /** Only once approved, and only to the member who asked or to an admin. */
  'GET /staff/refunds/:id/payee': { params: IdParams; response: { phone: string } };
  'POST /staff/refunds/:id/paid': { params: IdParams; response: EmptyResponse };
};

export type BooksApi = ApprovalsApi & ReviewApi & StatementsApi & ReportsApi & RefundsApi;
