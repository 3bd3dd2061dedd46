import { calculateTotalUv, MAX_CART_LINES, type CartLine } from '@fuel-card/domain/shop';
import type { ShopItem } from '@fuel-card/server/features/shop/contract';
import { useStoredValue } from '../../platform/use-stored-value.ts';
import { STORED_CART_NAME } from '../../wallet/stored-cart.ts';

export interface CartItem extends ShopItem {
  qty: number;
}

export interface Cart {
  items: CartItem[];
  totalUv: number;
  /** No further item can be added, although quantities can still change. */
  isFull: boolean;
  /** Whether a stored line was left out because its item is no longer on sale. */
  hasWithdrawnItems: boolean;
  setQuantity: (item: ShopItem, qty: number) => void;
  fitToStock: () => void;
  clearCart: () => void;
}

/** Only ids and quantities are stored. Prices and stock always come from `catalogue`. */
export function useCart(catalogue: ShopItem[] = []): Cart {
  const [lines, setLines] = useStoredValue<CartLine[]>(STORED_CART_NAME, []);
  const items = lines.flatMap(({ itemId, qty }) => {
    const item = catalogue.find(({ id }) => id === itemId);
    return item ? { ...item, qty } : [];
  });

  function saveItems(newItems: CartItem[]): void {
    setLines(newItems.filter(({ qty }) => qty > 0).map(({ id, qty }) => ({ itemId: id, qty })));
  }

  return {
    items,
    totalUv: calculateTotalUv(items),
    isFull: items.length >= MAX_CART_LINES,
    hasWithdrawnItems: items.length < lines.length,
    setQuantity(changedItem, qty) {
      const isInCart = items.some(({ id }) => id === changedItem.id);
      saveItems(
        isInCart
          ? items.map((item) => (item.id === changedItem.id ? { ...item, qty } : item))
          : [...items, { ...changedItem, qty }],
      );
    },
    fitToStock: () =>
      saveItems(items.map((item) => ({ ...item, qty: Math.min(item.qty, item.stock) }))),
    clearCart: () => saveItems([]),
  };
}
