import type { Refusal } from '@fuel-card/domain/refusal';
import { isOrderOpen, type CartLine } from '@fuel-card/domain/shop';
import { lockOptionalRow, type RowRequest } from '../operations/row-requests.ts';
import { updateRow, type RowWrite } from '../platform/database/row-writes.ts';
import type { OrderRow } from '../tables/orders.ts';
import { shopItemsTable, type ShopItemRow } from '../tables/shop-items.ts';

type ItemKey = `item:${string}`;

/** The rows that `lockItems` adds to an operation. An item that staff have deleted is undefined. */
export type LockedItems = Record<ItemKey, ShopItemRow | undefined>;

export function lockItems(lines: CartLine[]): Record<ItemKey, RowRequest<ShopItemRow | undefined>> {
  return Object.fromEntries(
    lines.map(({ itemId }) => [`item:${itemId}`, lockOptionalRow(shopItemsTable, itemId)]),
  );
}

export function findLockedItem(rows: LockedItems, itemId: string): ShopItemRow | undefined {
  return rows[`item:${itemId}`];
}

export function addToStock(itemId: string, quantity: number): RowWrite {
  return updateRow(shopItemsTable, itemId, ({ stock }) => ({ stock: stock + quantity }));
}

export function findClosedOrderRefusal({ status }: OrderRow): Refusal | undefined {
  return isOrderOpen(status) ? undefined : { code: 'conflict', reason: `order_${status}` };
}
