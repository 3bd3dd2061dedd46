import { defineTable } from '../platform/database/table.ts';

export interface ShopItemRow {
  id: string;
  name: string;
  priceUv: number;
  stock: number;
  /** An absolute URL, a path relative to the API, or empty. */
  imageUrl: string;
  active: boolean;
}

export const shopItemsTable = defineTable<ShopItemRow>()({
  name: 'shop_items',
  columns: {
    id: 'uuid',
    name: 'text',
    priceUv: 'bigint',
    stock: 'integer',
    imageUrl: 'text',
    active: 'boolean',
  },
  mutableFields: ['stock'],
});
