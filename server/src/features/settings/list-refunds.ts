import type { Database } from '../../platform/database/connection.ts';
import type { RefundRow } from '../../tables/refunds.ts';
import type { RefundRequest } from './contract.ts';

const MAX_LISTED_REFUNDS = 50;

export async function listRefunds(database: Database, cardId: string): Promise<RefundRequest[]> {
  const refunds = await database<RefundRow>('refunds')
    .where({ cardId })
    .orderByRaw('closed_at is null desc, created_at desc, id desc')
    .limit(MAX_LISTED_REFUNDS);
  return refunds.map(({ id, amountUv, status, createdAt, closedAt }) => ({
    id,
    amountUv,
    status,
    createdAt: createdAt.toISOString(),
    closedAt: closedAt?.toISOString(),
  }));
}
