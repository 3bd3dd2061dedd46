import type { FuelQuantity, PaymentRequest } from '@fuel-card/domain/payment-request';
import { addSeconds, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { countWrongCode, findWrongCodeRefusal } from '../../access/wrong-codes.ts';
import { wakeWaiters } from '../../notices/notice-writes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockOptionalRow, lockRow, readRow } from '../../operations/row-requests.ts';
import { insertRow, updateRow } from '../../platform/database/row-writes.ts';
import { cardsTable } from '../../tables/cards.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import { paymentTokensTable, type PaymentTokenRow } from '../../tables/payment-tokens.ts';
import { stationsTable } from '../../tables/stations.ts';
import { terminalsTable, type TerminalRow } from '../../tables/terminals.ts';
import { toPaymentRequest } from '../../wallet/sale.ts';
import { startSale } from '../../wallet/start-sale.ts';
import type { SaleInput } from './contract.ts';
import { isShortCode } from './short-code.ts';

const REQUEST_LIFETIME_SECONDS = 2 * MINUTE_SECONDS;

/** Asks the holder to pay for `quantity` or, without one, to approve a fill. */
export function openPaymentRequest(
  terminalIds: Pick<TerminalRow, 'id' | 'stationId'>,
  tokenIds: Pick<PaymentTokenRow, 'id' | 'holderCardId'> | undefined,
  input: SaleInput,
  quantity?: FuelQuantity,
): Operation<PaymentRequest> {
  const isGuessable = isShortCode(input.token);
  return defineOperation({
    name: 'open-payment-request',
    rows: {
      holderCard: lockOptionalRow(cardsTable, tokenIds?.holderCardId),
      token: lockOptionalRow(paymentTokensTable, tokenIds?.id),
      // Only counting wrong codes needs the lock, which would queue the terminal's other sales.
      terminal: (isGuessable ? lockRow : readRow)(terminalsTable, terminalIds.id),
      station: readRow(stationsTable, terminalIds.stationId),
    },
    decide({ token, terminal, station }, now) {
      const sale = startSale({ terminal, station }, input.fuelType, now);
      if (sale.outcome === 'refused') return sale;
      const wrongCodeRefusal = isGuessable && findWrongCodeRefusal(terminal, now);
      if (wrongCodeRefusal) return refuseOperation(wrongCodeRefusal);
      if (!token || token.status === 'used' || token.status === 'replaced') {
        const writes = isGuessable ? [countWrongCode(terminal, now)] : [];
        return refuseOperation({ code: 'token_invalid' }, writes);
      }
      if (token.status === 'expired' || token.expiresAt <= now) {
        return refuseOperation({ code: 'token_expired' });
      }

      const request: PaymentRequestRow = {
        ...sale.result,
        ...quantity,
        kind: quantity ? 'fixed' : 'fill',
        status: 'pending',
        tokenId: token.id,
        holderCardId: token.holderCardId,
        payingCardId: token.payingCardId,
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
