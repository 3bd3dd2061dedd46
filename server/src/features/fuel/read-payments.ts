import { RefusalError } from '@fuel-card/domain/refusal';
import { countSecondsUntil } from '@fuel-card/domain/time';
import type { Services } from '../../services.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import { paymentTokensTable } from '../../tables/payment-tokens.ts';
import type { PaymentTokenState } from './contract.ts';
import { toPaymentRequest } from './payment-request.ts';

export async function getHolderRequest(
  requestId: string,
  cardId: string,
  { loader }: Services,
): Promise<PaymentRequestRow> {
  const request = await loader.findRow(paymentRequestsTable.byId, requestId);
  if (request?.holderCardId !== cardId) throw new RefusalError({ code: 'not_found' });
  return request;
}

export async function getStationRequest(
  requestId: string,
  stationId: string,
  { loader }: Services,
): Promise<PaymentRequestRow> {
  const request = await loader.findRow(paymentRequestsTable.byId, requestId);
  if (request?.stationId !== stationId) throw new RefusalError({ code: 'not_found' });
  return request;
}

export async function readTokenState(
  tokenId: string,
  cardId: string,
  { loader, clock }: Services,
): Promise<PaymentTokenState> {
  const token = await loader.findRow(paymentTokensTable.byId, tokenId);
  if (token?.holderCardId !== cardId) throw new RefusalError({ code: 'not_found' });
  const request =
    token.requestId && (await loader.getRow(paymentRequestsTable.byId, token.requestId));
  const now = clock.now();
  return {
    status: token.status,
    expiresInSeconds: countSecondsUntil(token.expiresAt, now),
    request: request ? toPaymentRequest(request, now) : undefined,
  };
}
