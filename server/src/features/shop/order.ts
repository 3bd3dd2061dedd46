import { PICKUP_CODE_LENGTH } from '@fuel-card/domain/shop';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import type { Config } from '../../platform/config.ts';
import { computeHmac } from '../../platform/secrets.ts';
import type { OrderRow } from '../../tables/orders.ts';
import type { OrderSummary } from './contract.ts';

/** Derived from the pepper, so the holder can read it again although the database never holds it. */
export function computePickupCode(orderId: string, config: Config): string {
  const digest = Buffer.from(computeHmac(config.pinPepper, 'pickup-code', orderId), 'base64url');
  return String(digest.readBigUInt64BE())
    .padStart(PICKUP_CODE_LENGTH, '0')
    .slice(-PICKUP_CODE_LENGTH);
}

export function toOrderSummary(row: OrderRow): OrderSummary {
  return {
    id: row.id,
    receiptNumber: getReceiptNumber(row.id),
    status: row.status,
    items: row.items,
    totalUv: row.totalUv,
    createdAt: row.createdAt.toISOString(),
    readyAt: row.readyAt?.toISOString(),
    closedAt: row.closedAt?.toISOString(),
  };
}
