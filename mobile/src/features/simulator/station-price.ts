import type { FuelType } from '@fuel-card/domain/fuel';
import type { StationEntry } from '../../wallet/stations/sort-stations.ts';
import { findPriceUv, hasFuelInStock, type Station } from '../../wallet/stations/station.ts';

export interface StationPrice extends StationEntry {
  priceUv: number;
  /** The first station that sells the fuel, if it has none left. */
  outOfStockStation?: Station;
}

/** The price at the first of `entries` that has the fuel in stock or, failing that, sells it. */
export function findStationPrice(
  entries: StationEntry[],
  fuelType: FuelType,
): StationPrice | undefined {
  const firstSeller = entries.find(({ station }) => findPriceUv(station, fuelType) !== undefined);
  if (!firstSeller) return undefined;
  const firstInStock = entries.find(({ station }) => hasFuelInStock(station, fuelType));
  const entry = firstInStock ?? firstSeller;
  return {
    ...entry,
    priceUv: findPriceUv(entry.station, fuelType) as number,
    outOfStockStation: firstSeller === firstInStock ? undefined : firstSeller.station,
  };
}
