import type { FuelType } from '@fuel-card/domain/fuel';
import { defineSelector, defineTable } from '../platform/database/table.ts';

/** Every operation that changes a request also locks the card `holderCardId`. */
export interface PaymentRequestRow {
  id: string;
  tokenId: string;
  holderCardId: string;
  payingCardId: string;
  terminalId: string;
  stationId: string;
  stationName: string;
  fuelType: FuelType;
  litres: string;
  unitPriceUv: number;
  amountUv: number;
  status: 'pending' | 'paid' | 'declined' | 'cancelled' | 'expired';
  transactionId: string | null;
  createdAt: Date;
  expiresAt: Date;
}

export const paymentRequestsTable = defineTable<PaymentRequestRow>()({
  name: 'payment_requests',
  columns: {
    id: 'uuid',
    tokenId: 'uuid',
    holderCardId: 'uuid',
    payingCardId: 'uuid',
    terminalId: 'uuid',
    stationId: 'uuid',
    stationName: 'text',
    fuelType: 'text',
    litres: 'numeric',
    unitPriceUv: 'bigint',
    amountUv: 'bigint',
    status: 'text',
    transactionId: 'uuid',
    createdAt: 'timestamptz',
    expiresAt: 'timestamptz',
  },
  mutableFields: ['status', 'transactionId'],
});

export const pendingRequestsByHolder = defineSelector(
  paymentRequestsTable,
  'holderCardId',
  `status = 'pending'`,
);
