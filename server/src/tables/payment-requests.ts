import type { FuelType } from '@fuel-card/domain/fuel';
import type { PaymentRequestStatus, SaleKind } from '@fuel-card/domain/payment-request';
import { defineSelector, defineTable } from '../platform/database/table.ts';

/** One sale at a pump. Every operation that changes it also locks the card `holderCardId`. */
export interface PaymentRequestRow {
  id: string;
  kind: SaleKind;
  /** Null for a pass. */
  tokenId: string | null;
  holderCardId: string;
  payingCardId: string;
  terminalId: string;
  stationId: string;
  shiftId: string;
  attendantId: string;
  stationName: string;
  fuelType: FuelType;
  litres: string;
  unitPriceUv: number;
  /** As charged. A correction does not change it: see the view `net_sales`. */
  amountUv: number;
  holdId: string | null;
  ceilingUv: number | null;
  status: PaymentRequestStatus;
  transactionId: string | null;
  createdAt: Date;
  /** The deadline of a `pending` or an `authorized` request. */
  expiresAt: Date;
}

export const paymentRequestsTable = defineTable<PaymentRequestRow>()({
  name: 'payment_requests',
  columns: {
    id: 'uuid',
    kind: 'text',
    tokenId: 'uuid',
    holderCardId: 'uuid',
    payingCardId: 'uuid',
    terminalId: 'uuid',
    stationId: 'uuid',
    shiftId: 'uuid',
    attendantId: 'uuid',
    stationName: 'text',
    fuelType: 'text',
    litres: 'numeric',
    unitPriceUv: 'bigint',
    amountUv: 'bigint',
    holdId: 'uuid',
    ceilingUv: 'bigint',
    status: 'text',
    transactionId: 'uuid',
    createdAt: 'timestamptz',
    expiresAt: 'timestamptz',
  },
  mutableFields: [
    'status',
    'transactionId',
    'litres',
    'amountUv',
    'holdId',
    'ceilingUv',
    'expiresAt',
  ],
});

export const pendingRequestsByHolder = defineSelector(
  paymentRequestsTable,
  'holderCardId',
  `status = 'pending'`,
);

export const openRequestsByShift = defineSelector(
  paymentRequestsTable,
  'shiftId',
  `status in ('pending', 'authorized')`,
);
