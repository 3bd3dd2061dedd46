import type { PaymentRequest, PaymentRequestStatus } from '@fuel-card/domain/payment-request';
import { queryOptions, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../platform/api.ts';
import { isCheckingStore, operationClient } from '../../platform/operations.ts';
import { queryClient } from '../../platform/query-client.ts';
import { createStore } from '../../platform/store.ts';
import { currentSaleIdStore } from '../../platform/stores.ts';
import { terminalStateQuery } from '../../platform/terminal-state.ts';

const LONG_POLL_SECONDS = 25;
const NEXT_POLL_DELAY_MS = 100;
const OPENING_ROUTES = [
  'POST /terminal/payment-requests',
  'POST /terminal/fills',
  'POST /terminal/pass-claims',
];

/** The customer's code, from its scan until the request is sent. It is never written to storage. */
export const scannedCodeStore = createStore<string | undefined>(undefined);

function getRequestKey(requestId: string | undefined): QueryKey {
  return ['payment-request', requestId];
}

function getKnownStatus(requestId: string | undefined): PaymentRequestStatus | undefined {
  return queryClient.getQueryData<PaymentRequest>(getRequestKey(requestId))?.status;
}

function isInProgress(
  status: PaymentRequestStatus | undefined,
): status is 'pending' | 'authorized' {
  return status === 'pending' || status === 'authorized';
}

/** Follows a request on the server for as long as it is in progress. */
export function usePaymentRequest(id: string): UseQueryResult<PaymentRequest> {
  return useQuery<PaymentRequest>({
    queryKey: getRequestKey(id),
    queryFn({ signal }) {
      const knownStatus = getKnownStatus(id);
      const query = isInProgress(knownStatus) ? { knownStatus, wait: LONG_POLL_SECONDS } : {};
      return api.request('GET /terminal/payment-requests/:id', { params: { id }, query, signal });
    },
    refetchInterval: ({ state }) =>
      !state.error && isInProgress(state.data?.status) && NEXT_POLL_DELAY_MS,
    refetchIntervalInBackground: true,
  });
}

/** Shows `request`, which the server has just returned. */
export async function showRequest(request: PaymentRequest): Promise<void> {
  const queryKey = getRequestKey(request.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, request);
  currentSaleIdStore.setValue(request.id);
  scannedCodeStore.setValue(undefined);
}

export function leaveSale(): void {
  currentSaleIdStore.setValue(undefined);
}

/** False while the sale on screen may still need the attendant. */
export function canStartSale(): boolean {
  const saleId = currentSaleIdStore.getValue();
  if (!saleId) return queryClient.isMutating() === 0;
  const status = getKnownStatus(saleId);
  return !isInProgress(status) && status !== 'lapsed';
}

export function startSale(code: string): void {
  leaveSale();
  scannedCodeStore.setValue(code);
  // A price may have changed since the last refresh.
  void queryClient.invalidateQueries(terminalStateQuery);
}

/** Resolves the operations that a reload interrupted, and returns to a sale that one opened. */
export const recoveryQuery = queryOptions({
  queryKey: ['recovery'],
  async queryFn() {
    const operations = await operationClient
      .recover({ onChecking: () => isCheckingStore.setValue(true) })
      .finally(() => isCheckingStore.setValue(false));
    for (const operation of operations) {
      if (operation.outcome === 'done' && OPENING_ROUTES.includes(operation.route)) {
        currentSaleIdStore.setValue((operation.result as PaymentRequest).id);
      }
    }
    return operations;
  },
  staleTime: Infinity,
  gcTime: Infinity,
});
