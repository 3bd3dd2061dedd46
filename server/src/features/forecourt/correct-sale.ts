import { CORRECTION_WINDOW_HOURS } from '@fuel-card/domain/payment-request';
import { correctLitres } from '@fuel-card/domain/pour';
import type { Refusal } from '@fuel-card/domain/refusal';
import { addSeconds, HOUR_SECONDS } from '@fuel-card/domain/time';
import { getReceiptNumber } from '@fuel-card/domain/transaction';
import { minBy } from 'es-toolkit';
import { refundSale } from '../../card/sales.ts';
import { getStationAccount } from '../../ledger/accounts.ts';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../operations/operation.ts';
import { lockRow, readRows } from '../../operations/row-requests.ts';
import { insertRow } from '../../platform/database/row-writes.ts';
import { attendantsTable, type AttendantRow } from '../../tables/attendants.ts';
import { cardsTable, type CardRow } from '../../tables/cards.ts';
import type { PaymentRequestRow } from '../../tables/payment-requests.ts';
import {
  correctionsByRequest,
  saleCorrectionsTable,
  type SaleCorrectionRow,
} from '../../tables/sale-corrections.ts';
import { transactionsTable, type TransactionRow } from '../../tables/transactions.ts';
import { correctRefuel } from '../../wallet/fleet/refuel-writes.ts';
import { checkAttendantPin, type AttendantPinAttempt } from './attendant-pin.ts';
import type { CorrectionInput, SaleCorrection } from './contract.ts';

export function isWithinCorrectionWindow(paidAt: Date, now: Date): boolean {
  return now < addSeconds(paidAt, CORRECTION_WINDOW_HOURS * HOUR_SECONDS);
}

export function toSaleCorrection(
  row: SaleCorrectionRow & Pick<SaleCorrection, 'supervisorName' | 'refundUv'>,
): SaleCorrection {
  const { supervisorName, reason, refundUv } = row;
  const createdAt = row.createdAt.toISOString();
  return { receiptNumber: getReceiptNumber(row.id), supervisorName, reason, refundUv, createdAt };
}

function findCorrectionRefusal(
  { supervisor, card, sale }: { supervisor: AttendantRow; card: CardRow; sale: TransactionRow },
  { fromAmountUv, toAmountUv }: CorrectionInput,
  now: Date,
): Refusal | undefined {
  if (supervisor.role !== 'supervisor') return { code: 'forbidden', reason: 'supervisor_required' };
  if (supervisor.hasTemporaryPin) return { code: 'pin_required', reason: 'temporary_pin' };
  if (!isWithinCorrectionWindow(sale.createdAt, now)) {
    return { code: 'conflict', reason: 'sale_too_old' };
  }
  const netAmountUv = -sale.amountUv - sale.reversedUv;
  if (fromAmountUv !== netAmountUv) {
    return { code: 'figures_changed', figures: { fromAmountUv: netAmountUv } };
  }
  if (toAmountUv >= netAmountUv) {
    return { code: 'invalid_request', fields: { toAmountUv: 'not_lower' } };
  }
  // A closed card cannot spend a refund, and its phone number is erased.
  if (card.status === 'closed') return { code: 'conflict', reason: 'card_closed' };
  return undefined;
}

/** Lowers or voids a paid sale, whose request no longer changes, with a reversing entry. */
export function correctSale(
  request: PaymentRequestRow & { transactionId: string },
  input: CorrectionInput,
  pinAttempt: AttendantPinAttempt,
): Operation<SaleCorrection> {
  return defineOperation({
    name: 'correct-sale',
    rows: {
      card: lockRow(cardsTable, request.payingCardId),
      sale: lockRow(transactionsTable, request.transactionId),
      supervisor: lockRow(attendantsTable, pinAttempt.attendantId),
      corrections: readRows(correctionsByRequest, request.id),
    },
    decide({ card, sale, supervisor, corrections }, now) {
      const pinCheck = checkAttendantPin(supervisor, pinAttempt, now);
      if (pinCheck.outcome === 'refused') return pinCheck;
      const refusal = findCorrectionRefusal({ supervisor, card, sale }, input, now);
      if (refusal) return refuseOperation(refusal, pinCheck.writes);

      const { fromAmountUv, toAmountUv, reason } = input;
      const refundUv = fromAmountUv - toAmountUv;
      const lastCorrection = minBy(corrections, ({ netAmountUv }) => netAmountUv);
      const litres = lastCorrection?.netLitres ?? request.litres;
      const { netLitres, removedLitres } = correctLitres(litres, toAmountUv, request.unitPriceUv);
      const payee = getStationAccount(request.stationId);
      const details = { litres: removedLitres, note: reason };
      const refund = refundSale(
        card,
        sale,
        { type: 'fuel_correction', refundUv, payee, details },
        now,
      );

      const correction: SaleCorrectionRow = {
        id: refund.transaction.id,
        requestId: request.id,
        supervisorId: supervisor.id,
        reason,
        netAmountUv: toAmountUv,
        netLitres,
        createdAt: now,
      };
      return acceptOperation(
        toSaleCorrection({ ...correction, supervisorName: supervisor.name, refundUv }),
        [
          ...pinCheck.writes,
          ...refund.writes,
          insertRow(saleCorrectionsTable, correction),
          correctRefuel(sale.id, correction),
        ],
      );
    },
  });
}
