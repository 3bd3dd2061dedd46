export const MAX_CART_LINES = 20;
export const MAX_LINE_QUANTITY = 99;
export const PICKUP_CODE_LENGTH = 6;

export const ORDER_STATUSES = ['placed', 'ready', 'collected', 'cancelled'] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** An order with one of these can still be collected or cancelled. */
export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['placed', 'ready'];

export interface CartLine {
  itemId: string;
  qty: number;
}

/** The name and the unit price are those at the time of the order. */
export interface OrderLine extends CartLine {
  name: string;
  priceUv: number;
}

export function isOrderOpen(status: OrderStatus): boolean {
  return OPEN_ORDER_STATUSES.includes(status);
}

export function calculateTotalUv(lines: readonly Pick<OrderLine, 'qty' | 'priceUv'>[]): number {
  return lines.reduce((totalUv, { qty, priceUv }) => totalUv + qty * priceUv, 0);
}
