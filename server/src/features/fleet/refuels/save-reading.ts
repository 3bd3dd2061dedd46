import type { VehicleReading } from '@fuel-card/domain/consumption';
import { acceptOperation, defineOperation, type Operation } from '../../../operations/operation.ts';
import { lockRow, readWithQuery } from '../../../operations/row-requests.ts';
import { writeWithQuery } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import type { RefuelRow } from '../../../tables/refuels.ts';
import type { TransactionRow } from '../../../tables/transactions.ts';
import { vehiclesTable } from '../../../tables/vehicles.ts';
import { reviseRefuel } from '../../../wallet/fleet/refuel-writes.ts';
import { readRefuel } from './read-refuel.ts';

/** Sets or corrects the reading of a paid sale. The odometer that was first typed stays on record. */
export function saveReading(sale: TransactionRow, reading: VehicleReading): Operation<undefined> {
  return defineOperation({
    name: 'save-reading',
    rows: {
      card: lockRow(cardsTable, sale.cardId),
      vehicle: lockRow(vehiclesTable, reading.vehicleId),
      previous: readWithQuery((database) => readRefuel(database, sale)),
    },
    decide({ vehicle, previous }) {
      const firstOdometerKm = previous.originalOdometerKm ?? previous.odometerKm;
      const refuel: RefuelRow = {
        ...previous,
        ...reading,
        isCompany: vehicle.plateKey !== null,
        originalOdometerKm: firstOdometerKm === reading.odometerKm ? null : firstOdometerKm,
      };
      return acceptOperation(undefined, [
        writeWithQuery((database) => reviseRefuel(database, refuel, previous)),
      ]);
    },
  });
}
