import { defineTable } from '../platform/database/table.ts';

/** One final report about a top-up, and what it led to. */
export interface GatewayEventRow {
  id: string;
  topUpId: string;
  source: 'collect' | 'webhook' | 'poll' | 'staff';
  status: 'succeeded' | 'failed';
  amount: string | null;
  currency: string | null;
  operatorTransactionId: string | null;
  reason: string | null;
  effect:
    | 'credited'
    | 'failed'
    | 'duplicate'
    | 'amount_mismatch'
    | 'failure_after_success'
    | 'payer_erased';
  createdAt: Date;
}

export const gatewayEventsTable = defineTable<GatewayEventRow>()({
  name: 'gateway_events',
  columns: {
    id: 'uuid',
    topUpId: 'uuid',
    source: 'text',
    status: 'text',
    amount: 'numeric',
    currency: 'text',
    operatorTransactionId: 'text',
    reason: 'text',
    effect: 'text',
    createdAt: 'timestamptz',
  },
  mutableFields: [],
});
