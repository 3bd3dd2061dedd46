import { defineSelector, defineTable } from '../platform/database/table.ts';
import type { NextAction } from '../ports/mobile-money-gateway.ts';

export interface TopUpRow {
  /** Also the transaction's id, and the gateway's reference. */
  id: string;
  cardId: string;
  operatorId: string;
  /** Null once erased with its account. */
  payerPhone: string | null;
  /** The gross amount. */
  amount: number;
  feeUv: number;
  ratePercent: string;
  currency: string;
  /** `timed_out` shows as failed, but the operator may still take the money. */
  status: 'pending' | 'succeeded' | 'failed' | 'timed_out';
  providerState: string | null;
  nextAction: NextAction | null;
  createdAt: Date;
  expiresAt: Date;
  nextPollAt: Date | null;
  settledAt: Date | null;
}

export const topUpsTable = defineTable<TopUpRow>()({
  name: 'top_ups',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    operatorId: 'uuid',
    payerPhone: 'text',
    amount: 'bigint',
    feeUv: 'bigint',
    ratePercent: 'numeric',
    currency: 'text',
    status: 'text',
    providerState: 'text',
    nextAction: 'jsonb',
    createdAt: 'timestamptz',
    expiresAt: 'timestamptz',
    nextPollAt: 'timestamptz',
    settledAt: 'timestamptz',
  },
  mutableFields: ['payerPhone', 'status', 'nextAction', 'nextPollAt', 'settledAt'],
});

export const pendingTopUpsByCard = defineSelector(topUpsTable, 'cardId', `status = 'pending'`);
