import { authorizeDebit, checkFunds, refuseDebit, type Debit } from '../../card/debit.ts';
import { checkPin, type PinAttempt } from '../../card/pin.ts';
import type { TransactionDraft } from '../../card/transactions.ts';
import { appendWrites, refuseOperation, type Decision } from '../../operations/operation.ts';
import type { TransactionRow } from '../../tables/transactions.ts';
import { checkDriverRules } from '../../wallet/fleet/check-driver-rules.ts';
import { findDriverRefusal, type DriverSale } from '../../wallet/fleet/driver-sale.ts';
import type { SaleRows } from '../../wallet/sale.ts';

/**
 * The rules come before the funds, so that a driver cannot probe the balance beyond their limits.
 * A failed transaction goes into the owner's history, and never into the driver's refusal.
 */
function checkCompanyCard(
  rows: SaleRows,
  driverSale: DriverSale,
  debit: Debit,
  now: Date,
): Decision<TransactionRow> {
  const driverRefusal = findDriverRefusal(driverSale.driver, rows.payingCard);
  if (driverRefusal) return refuseOperation(driverRefusal);

  const rulesCheck = checkDriverRules(rows, driverSale, -debit.draft.amountUv, now);
  if (rulesCheck.outcome === 'refused') {
    return appendWrites(rulesCheck, refuseDebit(debit, { code: 'limit_reached' }, now).writes);
  }
  const fundsCheck = checkFunds(debit, now);
  if (fundsCheck.outcome === 'refused') {
    return refuseOperation({ code: 'forbidden', reason: 'company_declined' }, fundsCheck.writes);
  }
  return appendWrites(fundsCheck, rulesCheck.writes);
}

/** Authorizes the amount of a fixed sale or the ceiling of a fill, on whichever card pays. */
export function authorizeSale(
  rows: SaleRows,
  draft: TransactionDraft,
  pinAttempt: PinAttempt,
  now: Date,
): Decision<TransactionRow> {
  const { holderCard, payingCard, driverSale } = rows;
  const debit = { holderCard, payingCard, pinAttempt, draft };
  if (!driverSale) return authorizeDebit(debit, now);

  // A refusal by the driver's own card leaves no trace on the owner's.
  const pinCheck = checkPin(holderCard, pinAttempt, now);
  if (pinCheck.outcome === 'refused') return pinCheck;
  return appendWrites(checkCompanyCard(rows, driverSale, debit, now), pinCheck.writes);
}
