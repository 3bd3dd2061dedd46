import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import { isEqual } from 'es-toolkit';
import type { Services } from '../../../services.ts';
import { reviewItemsTable, type ReviewItemRow } from '../../../tables/review-items.ts';
import { getRequestedRow } from '../../../wallet/requested-row.ts';

const ALREADY_SETTLED: Refusal = { code: 'conflict', reason: 'already_settled' };

export async function getOpenItem(id: string, { loader }: Services): Promise<ReviewItemRow> {
  const item = await getRequestedRow(loader, reviewItemsTable, id);
  if (item.settledAt) throw new RefusalError(ALREADY_SETTLED);
  return item;
}

/** Between the look-up and the lock, a colleague may settle the item, or an import change it. */
export function findChangeRefusal(
  item: ReviewItemRow,
  lockedItem: ReviewItemRow,
): Refusal | undefined {
  if (lockedItem.settledAt) return ALREADY_SETTLED;
  return isEqual(item.details, lockedItem.details) ? undefined : { code: 'figures_changed' };
}
