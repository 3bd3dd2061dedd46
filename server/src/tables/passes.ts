import type { PassSmsStatus, PassStatus } from '@fuel-card/domain/pass';
import { defineSelector, defineTable } from '../platform/database/table.ts';

/** A hold that its bearer can spend at a pump. Every operation that changes it locks its card. */
export interface PassRow {
  /** Also the id of its hold. */
  id: string;
  cardId: string;
  amountUv: number;
  status: PassStatus;
  /** The session that created it. No other can read its code. */
  sessionId: string;
  /** The number that is typed with the code. Null once erased. */
  bearerPhone: string | null;
  /** Null for a pass that the holder keeps. */
  smsStatus: PassSmsStatus | null;
  tokenHash: string;
  codeHash: string;
  /** The card was frozen or its PIN reset during a claim, so a void must not restore the pass. */
  isRevoked: boolean;
  transactionId: string | null;
  createdAt: Date;
  /** The deadline for a claim. */
  expiresAt: Date;
  closedAt: Date | null;
}

export const passesTable = defineTable<PassRow>()({
  name: 'passes',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    amountUv: 'bigint',
    status: 'text',
    sessionId: 'uuid',
    bearerPhone: 'text',
    smsStatus: 'text',
    tokenHash: 'text',
    codeHash: 'text',
    isRevoked: 'boolean',
    transactionId: 'uuid',
    createdAt: 'timestamptz',
    expiresAt: 'timestamptz',
    closedAt: 'timestamptz',
  },
  mutableFields: ['status', 'smsStatus', 'isRevoked', 'transactionId', 'closedAt'],
});

export const activePassesByCard = defineSelector(passesTable, 'cardId', 'closed_at is null');

export interface PassMessageRow {
  id: string;
  passId: string;
  kind: 'code' | 'cancellation' | 'receipt';
  attemptCount: number;
  dueAt: Date;
}

export const passMessagesTable = defineTable<PassMessageRow>()({
  name: 'pass_messages',
  columns: {
    id: 'uuid',
    passId: 'uuid',
    kind: 'text',
    attemptCount: 'integer',
    dueAt: 'timestamptz',
  },
  mutableFields: [],
});
