import {
  getPlateKey,
  MAX_COMPANY_VEHICLES,
  type CompanyVehicle,
} from '@fuel-card/domain/company-vehicle';
import {
  acceptOperation,
  defineOperation,
  refuseOperation,
  type Operation,
} from '../../../operations/operation.ts';
import { lockOptionalRow, lockRow, readWithQuery } from '../../../operations/row-requests.ts';
import { insertRow, updateRow } from '../../../platform/database/row-writes.ts';
import { cardsTable } from '../../../tables/cards.ts';
import { selectCompanyVehicles, vehiclesTable, type VehicleRow } from '../../../tables/vehicles.ts';

export function saveCompanyVehicle(
  cardId: string,
  input: CompanyVehicle,
): Operation<CompanyVehicle> {
  const { id, fuelType, tankLitres } = input;
  const plate = input.plate.toUpperCase();
  const plateKey = getPlateKey(plate);
  return defineOperation({
    name: 'save-company-vehicle',
    rows: {
      card: lockRow(cardsTable, cardId),
      existing: lockOptionalRow(vehiclesTable, id),
      vehicles: readWithQuery<VehicleRow[]>((database) => selectCompanyVehicles(database, cardId)),
    },
    decide({ card, existing, vehicles }, now) {
      // The account was deleted meanwhile, and the vehicle would outlive the erasure.
      if (card.status === 'closed') return refuseOperation({ code: 'unauthenticated' });
      if (existing && !vehicles.some((vehicle) => vehicle.id === id)) {
        return refuseOperation({ code: 'not_found' });
      }
      if (plateKey === '') {
        return refuseOperation({ code: 'invalid_request', fields: { plate: 'empty' } });
      }
      const otherVehicles = vehicles.filter((vehicle) => vehicle.id !== id);
      if (otherVehicles.some((vehicle) => vehicle.plateKey === plateKey)) {
        return refuseOperation({ code: 'conflict', reason: 'plate_taken' });
      }
      if (otherVehicles.length >= MAX_COMPANY_VEHICLES) {
        const figures = { limit: MAX_COMPANY_VEHICLES };
        return refuseOperation({ code: 'limit_reached', reason: 'vehicles', figures });
      }

      const fields = { label: plate, plateKey, fuelType, tankLitres };
      const defaults = { id, cardId, litresPerHundredKm: null, createdAt: now, removedAt: null };
      return acceptOperation({ ...input, plate }, [
        existing
          ? updateRow(vehiclesTable, id, fields)
          : insertRow(vehiclesTable, { ...defaults, ...fields }),
      ]);
    },
  });
}
