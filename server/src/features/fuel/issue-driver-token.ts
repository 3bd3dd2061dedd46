import type { VehicleReading } from '@fuel-card/domain/consumption';
import { RefusalError } from '@fuel-card/domain/refusal';
import type { PinAttempt } from '../../card/pin.ts';
import { createFieldError } from '../../http/validate.ts';
import { extendOperation } from '../../operations/extend-operation.ts';
import { appendWrites, refuseOperation } from '../../operations/operation.ts';
import { readRow } from '../../operations/row-requests.ts';
import type { Database } from '../../platform/database/connection.ts';
import { insertRow } from '../../platform/database/row-writes.ts';
import type { Services } from '../../services.ts';
import { cardsTable } from '../../tables/cards.ts';
import { driversTable, driverTokensTable } from '../../tables/drivers.ts';
import { selectCompanyVehicles } from '../../tables/vehicles.ts';
import { findDriverRefusal } from '../../wallet/fleet/driver-sale.ts';
import type { CompanyCardChoice, PaymentToken } from './contract.ts';
import { issuePaymentToken } from './issue-payment-token.ts';

/** A company that has vehicles requires a reading, or a driver could avoid every warning. */
async function validateReading(
  database: Database,
  ownerCardId: string,
  reading: VehicleReading | undefined,
): Promise<void> {
  const vehicles = selectCompanyVehicles(database, ownerCardId);
  if (!reading) {
    if (await vehicles.first()) throw createFieldError('company.reading', 'required');
  } else if (!(await vehicles.where({ id: reading.vehicleId }).first())) {
    throw createFieldError('company.reading', 'unknown_vehicle');
  }
}

/** Issues a token that the company pays. It takes no lock on the owner's card: the sale checks again. */
export async function issueDriverToken(
  holderCardId: string,
  { driverId, reading }: CompanyCardChoice,
  pinAttempt: PinAttempt,
  { loader, database, runner, config }: Services,
): Promise<PaymentToken> {
  const driverIds = await loader.findRow(driversTable.byId, driverId);
  if (driverIds?.holderCardId !== holderCardId) throw new RefusalError({ code: 'not_found' });
  const payingCardId = driverIds.ownerCardId;
  await validateReading(database, payingCardId, reading);

  return runner.run(
    extendOperation(issuePaymentToken({ holderCardId, payingCardId }, pinAttempt, config), {
      rows: {
        driver: readRow(driversTable, driverId),
        ownerCard: readRow(cardsTable, payingCardId),
      },
      decide({ driver, ownerCard }, issueToken) {
        const refusal = findDriverRefusal(driver, ownerCard);
        if (refusal) return refuseOperation(refusal);
        const decision = issueToken();
        if (decision.outcome === 'refused') return decision;
        const driverToken = { id: decision.result.id, driverId, reading: reading ?? null };
        return appendWrites(decision, [insertRow(driverTokensTable, driverToken)]);
      },
    }),
  );
}
