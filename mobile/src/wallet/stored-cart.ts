import type { RecoveredOperation } from '@fuel-card/client/operation-client';
import type { QueryClient } from '@tanstack/react-query';
import { setStoredValue } from '../platform/use-stored-value.ts';

export const STORED_CART_NAME = 'cart';

/** Empties the shop's cart if the app was killed before it learned that the order was paid. */
export function clearPaidCart(queryClient: QueryClient, operations: RecoveredOperation[]): void {
  const isPaid = operations.some(
    ({ route, outcome }) => route === 'POST /orders' && outcome === 'done',
  );
  if (isPaid) setStoredValue(queryClient, STORED_CART_NAME, []);
}
