import type { FuelType } from '@fuel-card/domain/fuel';
import { defineTable } from '../platform/database/table.ts';

export interface VehicleRow {
  id: string;
  cardId: string;
  label: string;
  litresPerHundredKm: string;
  fuelType: FuelType;
  createdAt: Date;
}

export const vehiclesTable = defineTable<VehicleRow>()({
  name: 'vehicles',
  columns: {
    id: 'uuid',
    cardId: 'uuid',
    label: 'text',
    litresPerHundredKm: 'numeric',
    fuelType: 'text',
    createdAt: 'timestamptz',
  },
  mutableFields: [],
});
