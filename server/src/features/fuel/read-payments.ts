import { RefusalError } from '@fuel-card/domain/refusal';
import { countSecondsUntil } from '@fuel-card/domain/time';
import type { Transaction } from '@fuel-card/domain/transaction';
import { hashToken } from '../../platform/secrets.ts';
import type { Services } from '../../services.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import {
  activeTokenByShortCodeHash,
  paymentTokenByHash,
  paymentTokensTable,
  type PaymentTokenRow,
} from '../../tables/payment-tokens.ts';
import { transactionsTable } from '../../tables/transactions.ts';
import { toPaymentRequest } from '../../wallet/sale.ts';
import type { PaymentTokenState } from './contract.ts';
import { toSaleReceipt } from './sale-receipt.ts';
import { hashShortCode, isShortCode } from './short-code.ts';

/** `code` is a token or its short code. */
export function findPaymentToken(
  code: string,
  { loader, config }: Services,
): Promise<PaymentTokenRow | undefined> {
  return isShortCode(code)
    ? loader.findRow(activeTokenByShortCodeHash, hashShortCode(code, config))
    : loader.findRow(paymentTokenByHash, hashToken(code));
}

/** A fixed sale's receipt is the answer to its confirmation, so it needs no second read. */
async function findFillReceipt(
  request: PaymentRequestRow,
  { loader }: Services,
): Promise<Transaction | undefined> {
  const { kind, status, transactionId } = request;
  if (kind !== 'fill' || status !== 'paid' || !transactionId) return undefined;
  return toSaleReceipt(request, await loader.getRow(transactionsTable.byId, transactionId));
}

export async function readTokenState(
  tokenId: string,
  cardId: string,
  services: Services,
): Promise<PaymentTokenState> {
  const { loader, clock } = services;
  const token = await loader.findRow(paymentTokensTable.byId, tokenId);
  if (token?.holderCardId !== cardId) throw new RefusalError({ code: 'not_found' });
  const { status, requestId, expiresAt } = token;
  const request = requestId ? await loader.getRow(paymentRequestsTable.byId, requestId) : undefined;
  const now = clock.now();
  return {
    status,
    expiresInSeconds: countSecondsUntil(expiresAt, now),
    request: request && toPaymentRequest(request, now),
    transaction: request && (await findFillReceipt(request, services)),
  };
}
