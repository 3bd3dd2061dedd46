import type { FuelPrice, FuelType } from '@fuel-card/domain/fuel';
import { defineTable } from '../platform/database/table.ts';

export interface StationRow {
  id: string;
  name: string;
  city: string;
  lat: string;
  lng: string;
  openingHours: string;
  fuels: FuelPrice[];
  outOfStockFuels: FuelType[];
  active: boolean;
}

export const stationsTable = defineTable<StationRow>()({
  name: 'stations',
  columns: {
    id: 'uuid',
    name: 'text',
    city: 'text',
    lat: 'numeric',
    lng: 'numeric',
    openingHours: 'text',
    fuels: 'jsonb',
    outOfStockFuels: 'jsonb',
    active: 'boolean',
  },
  mutableFields: ['outOfStockFuels'],
});
