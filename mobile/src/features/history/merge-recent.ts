import type { StoredPage } from '../../platform/use-paged-query.ts';

/**
 * Updates the stored page with Home's recent transactions, which are fetched more often. The stored
 * rows are kept only if the two overlap, so that the result never has a gap.
 */
export function mergeRecent<Item extends { id: string }>(
  recent: StoredPage<Item>,
  stored: StoredPage<Item> | undefined,
): StoredPage<Item> {
  if (!stored) return recent;
  if (stored.updatedAtMs >= recent.updatedAtMs) return stored;
  const recentIds = new Set(recent.items.map(({ id }) => id));
  const olderItems = stored.items.filter(({ id }) => !recentIds.has(id));
  const hasOverlap = olderItems.length < stored.items.length;
  if (!hasOverlap) return recent;
  return { ...recent, items: [...recent.items, ...olderItems], nextCursor: stored.nextCursor };
}
