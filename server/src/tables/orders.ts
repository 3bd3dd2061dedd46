import type { OrderLine, OrderStatus } from '@fuel-card/domain/shop';
import { defineTable } from '../platform/database/table.ts';

export interface OrderRow {
  /** Also the id of its `purchase` transaction. */
  id: string;
  cardId: string;
  items: OrderLine[];
  totalUv: number;
  pickupStationId: string;
  status: OrderStatus;
  wrongCodeCount: number;
  codeBlockedUntil: Date | null;
  createdAt: Date;
  readyAt: Date | null;
  /** When it was collected or cancelled. */
  closedAt: Date | null;
}

export const ordersTable = defineTable<OrderRow>()({
  name: 'orders',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    items: 'jsonb',
    totalUv: 'bigint',
    pickupStationId: 'uuid',
    status: 'text',
    wrongCodeCount: 'integer',
    codeBlockedUntil: 'timestamptz',
    createdAt: 'timestamptz',
    readyAt: 'timestamptz',
    closedAt: 'timestamptz',
  },
  mutableFields: ['status', 'wrongCodeCount', 'codeBlockedUntil', 'readyAt', 'closedAt'],
});
