import type Joi from 'joi';
import type { StaffCaller } from '../../access/staff-access.ts';
import type { Access } from '../../http/route.ts';
import type { Operation } from '../../operations/operation.ts';
import type { Services } from '../../services.ts';
import type { ApprovalDetails, ApprovalKindName } from './contract.ts';

/** What an operation does, as the second person is shown it. */
export interface ApprovalEffect {
  /** A subject has one pending request of a kind at a time. */
  subjectId: string;
  /** A station or an operator. A holder is named only by `cardId`. */
  subjectName?: string | null;
  cardId?: string | null;
  /** Negative when a card is debited or the network takes a loss. */
  amountUv: number;
}

export interface ApprovalIdentity {
  /** Suits the id of the posting, which then leads back to the approval. */
  id: string;
  reference: string;
}

export interface ApprovalKind<Name extends ApprovalKindName> {
  name: Name;
  /** Completes "Ask to" and "Approve a request to" in the OpenAPI document. */
  summary: string;
  requesterAccess: Access<StaffCaller>;
  detailSchemas: Record<keyof ApprovalDetails[Name], Joi.Schema>;
  /**
   * The operation that moves the money. A request decides it and discards its writes. The approval
   * decides it again, and commits them if the amount is still the same.
   */
  createOperation: (
    details: ApprovalDetails[Name],
    approval: ApprovalIdentity,
    services: Services,
  ) => Operation<ApprovalEffect> | Promise<Operation<ApprovalEffect>>;
}
