import type { CartLine, OrderLine, OrderStatus } from '@fuel-card/domain/shop';
import type { Transaction } from '@fuel-card/domain/transaction';
import type { IdParams, List } from '../../http/endpoint.ts';

export interface ShopItem {
  id: string;
  name: string;
  priceUv: number;
  stock: number;
  /** An absolute URL, a path relative to the API, or empty. */
  imageUrl: string;
}

/** The terminal sees this, so it says nothing about the holder. */
export interface OrderSummary {
  /** Also the id of its `purchase` transaction. */
  id: string;
  receiptNumber: string;
  status: OrderStatus;
  items: OrderLine[];
  totalUv: number;
  createdAt: string;
  readyAt?: string;
  /** When it was collected or cancelled. */
  closedAt?: string;
}

export interface Order extends OrderSummary {
  pickupStationId: string;
  pickupStationName: string;
  pickupStationCity: string;
  /** Present while the order is open. */
  pickupCode?: string;
}

export interface Checkout {
  items: CartLine[];
  /** The total that the screen showed. */
  totalUv: number;
  pickupStationId: string;
}

export interface ShopApi {
  'GET /shop/items': { response: List<ShopItem> };
  /**
   * Answers with the purchase, whose id is the order's. Besides a debit's refusals: `out_of_stock`
   * with the figures `itemId` and `stock`, `figures_changed` with `totalUv`, and `not_found` with
   * the reason `station_inactive`.
   */
  'POST /orders': { idempotent: true; body: Checkout & { pin: string }; response: Transaction };
  /** Newest first. */
  'GET /orders': { query: { cursor?: string }; response: List<Order> };
  'GET /orders/:id': { params: IdParams; response: Order };
  /** Answers with the refund. A closed order is a `conflict`: `order_collected` or `order_cancelled`. */
  'POST /orders/:id/cancel': { idempotent: true; params: IdParams; response: Transaction };
}

/** A closed order is refused with `conflict`, and the reason `order_collected` or `order_cancelled`. */
export interface TerminalShopApi {
  /** The station's open orders, oldest first. */
  'GET /terminal/orders': { query: { cursor?: string }; response: List<OrderSummary> };
  /** Alerts the holder. A repeat changes nothing. */
  'POST /terminal/orders/:id/ready': { params: IdParams; response: OrderSummary };
  /**
   * A wrong code is `code_invalid` with `attemptsLeft`. After the last attempt, every code is
   * `rate_limited` with `retryAfterSeconds`. Each typed code needs its own key.
   */
  'POST /terminal/orders/:id/collect': {
    idempotent: true;
    params: IdParams;
    body: { code: string };
    response: OrderSummary;
  };
}
