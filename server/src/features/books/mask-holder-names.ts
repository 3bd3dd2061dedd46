import { maskName } from '@fuel-card/domain/transfer';
import type { Page } from '../../http/page.ts';

export function maskHolderNames<Item extends { holderName: string | null }>(
  page: Page<Item>,
): Page<Item> {
  const items = page.items.map((item) => ({
    ...item,
    holderName: item.holderName ? maskName(item.holderName) : null,
  }));
  return { ...page, items };
}
