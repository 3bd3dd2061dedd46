import type { PaymentRequest } from '@fuel-card/domain/payment-request';
import type { Refusal } from '@fuel-card/domain/refusal';
import { countWrongCode, findWrongCodeRefusal } from '../../access/wrong-codes.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockOptionalRow, lockRow, readRow } from '../../operations/row-requests.ts';
import { insertRow, updateRow } from '../../platform/database/row-writes.ts';
import { cardsTable } from '../../tables/cards.ts';
import { passesTable, type PassRow } from '../../tables/passes.ts';
import { paymentRequestsTable, type PaymentRequestRow } from '../../tables/payment-requests.ts';
import { stationsTable } from '../../tables/stations.ts';
import { terminalsTable, type TerminalRow } from '../../tables/terminals.ts';
import { createAuthorization } from '../../wallet/held-sale.ts';
import { toPaymentRequest } from '../../wallet/sale.ts';
import { startSale } from '../../wallet/start-sale.ts';
import type { PassClaim } from './contract.ts';

function findPassRefusal({ status, expiresAt }: PassRow, now: Date): Refusal | undefined {
  if (status === 'expired' || (status === 'open' && expiresAt <= now)) {
    return { code: 'token_expired', reason: 'pass_expired' };
  }
  return status === 'open' ? undefined : { code: 'token_invalid', reason: `pass_${status}` };
}

/** Opens an authorized sale against the pass's hold. Its 30 minutes may outlast the pass. */
export function claimPass(
  terminalIds: Pick<TerminalRow, 'id' | 'stationId'>,
  passIds: Pick<PassRow, 'id' | 'cardId'> | undefined,
  claim: PassClaim,
): Operation<PaymentRequest> {
  const isGuessable = claim.phone !== undefined;
  return defineOperation({
    name: 'claim-pass',
    rows: {
      card: lockOptionalRow(cardsTable, passIds?.cardId),
      pass: lockOptionalRow(passesTable, passIds?.id),
      terminal: lockRow(terminalsTable, terminalIds.id),
      station: readRow(stationsTable, terminalIds.stationId),
    },
    decide({ pass, terminal, station }, now) {
      const sale = startSale({ terminal, station }, claim.fuelType, now);
      if (sale.outcome === 'refused') return sale;
      const wrongCodeRefusal = isGuessable && findWrongCodeRefusal(terminal, now);
      if (wrongCodeRefusal) return refuseOperation(wrongCodeRefusal);
      if (!pass) {
        const writes = isGuessable ? [countWrongCode(terminal, now)] : [];
        return refuseOperation({ code: 'token_invalid', reason: 'pass_unknown' }, writes);
      }
      const passRefusal = findPassRefusal(pass, now);
      if (passRefusal) return refuseOperation(passRefusal);

      const request: PaymentRequestRow = {
        ...sale.result,
        ...createAuthorization(pass, now),
        kind: 'pass',
        tokenId: null,
        holderCardId: pass.cardId,
        payingCardId: pass.cardId,
      };
      return acceptOperation(toPaymentRequest(request, now), [
        insertRow(paymentRequestsTable, request),
        updateRow(passesTable, pass.id, { status: 'claimed' }),
      ]);
    },
  });
}
