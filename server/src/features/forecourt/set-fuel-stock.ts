import type { FuelType } from '@fuel-card/domain/fuel';
import type { Database } from '../../platform/database/connection.ts';

/** One statement, so that two terminals can switch two fuels at once. */
export async function setFuelStock(
  stationId: string,
  { fuelType, isInStock }: { fuelType: FuelType; isInStock: boolean },
  database: Database,
): Promise<void> {
  const addedFuels = JSON.stringify(isInStock ? [] : [fuelType]);
  await database('stations')
    .where({ id: stationId })
    .update({
      outOfStockFuels: database.raw('(out_of_stock_fuels - ?::text) || ?::jsonb', [
        fuelType,
        addedFuels,
      ]),
    });
}
