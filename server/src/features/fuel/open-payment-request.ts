import { randomUUIDv7 } from 'node:crypto';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { wakeWaiters } from '../../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockOptionalRow, readRow } from '../../operations/row-requests.ts';
import { insertRow, updateRow } from '../../platform/database/row-writes.ts';
import { cardsTable } from '../../tables/cards.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import { paymentTokensTable, type PaymentTokenRow } from '../../tables/payment-tokens.ts';
import { stationsTable } from '../../tables/stations.ts';
import type { TerminalRow } from '../../tables/terminals.ts';
import type { FuelSale, PaymentRequest } from './contract.ts';
import { toPaymentRequest } from './payment-request.ts';

const REQUEST_LIFETIME_SECONDS = 2 * MINUTE_SECONDS;

export function openPaymentRequest(
  terminal: TerminalRow,
  tokenIds: Pick<PaymentTokenRow, 'id' | 'holderCardId'> | undefined,
  { amountUv, litres, fuelType }: FuelSale,
): Operation<PaymentRequest> {
  return defineOperation({
    name: 'open-payment-request',
    rows: {
      holderCard: lockOptionalRow(cardsTable, tokenIds?.holderCardId),
      token: lockOptionalRow(paymentTokensTable, tokenIds?.id),
      station: readRow(stationsTable, terminal.stationId),
    },
    decide({ token, station }, now) {
      if (!station.active)
        return refuseOperation({ code: 'forbidden', reason: 'station_inactive' });
      const fuel = station.fuels.find((price) => price.fuelType === fuelType);
      if (!fuel)
        return refuseOperation({ code: 'invalid_request', fields: { fuelType: 'not_sold' } });
      if (!token || token.status === 'used' || token.status === 'replaced') {
        return refuseOperation({ code: 'token_invalid' });
      }
      if (token.status === 'expired' || token.expiresAt <= now) {
        return refuseOperation({ code: 'token_expired' });
      }

      const request: PaymentRequestRow = {
        id: randomUUIDv7(),
        tokenId: token.id,
        holderCardId: token.holderCardId,
        payingCardId: token.payingCardId,
        terminalId: terminal.id,
        stationId: station.id,
        stationName: station.name,
        fuelType,
        litres,
        unitPriceUv: fuel.priceUv,
        amountUv,
        status: 'pending',
        transactionId: null,
        createdAt: now,
        expiresAt: addSeconds(now, REQUEST_LIFETIME_SECONDS),
      };
      return acceptOperation(toPaymentRequest(request, now), [
        insertRow(paymentRequestsTable, request),
        updateRow(paymentTokensTable, token.id, { status: 'used', requestId: request.id }),
        wakeWaiters(token.id),
      ]);
    },
  });
}
