import { describeChanges, insertStaffLog } from '../../access/staff-log.ts';
import type { Services } from '../../services.ts';
import type { PriceChange, PriceField } from './contract.ts';
import { describeAction } from './records.ts';
import { lockStations, updatePrices } from './stations.ts';

/** Sets one fuel's price at many stations, all or none, and returns how many changed. */
export function changePrices(
  staffId: string,
  { fuelType, priceUv, stationIds, addsMissingFuel = false }: PriceChange,
  { database, clock }: Services,
): Promise<number> {
  const priceField: PriceField = `${fuelType}PriceUv`;
  const changes = { [priceField]: priceUv };
  return database.transaction(async (transaction) => {
    const query = lockStations(transaction);
    const candidates = await (stationIds ? query.whereIn('id', stationIds) : query);
    const stations = candidates.filter(({ [priceField]: currentPriceUv }) =>
      currentPriceUv === null ? addsMissingFuel : currentPriceUv !== priceUv,
    );
    await updatePrices(
      transaction,
      stations.map((station) => ({ ...station, ...changes })),
    );
    const actions = stations.map((station) =>
      describeAction(staffId, 'price_changed', station, describeChanges(station, changes)),
    );
    await insertStaffLog(transaction, actions, clock.now());
    return stations.length;
  });
}
