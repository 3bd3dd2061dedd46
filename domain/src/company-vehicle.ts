import type { FuelType } from './fuel.ts';

export const MAX_COMPANY_VEHICLES = 500;
export const MAX_PLATE_LENGTH = 16;

export interface CompanyVehicleFields {
  plate: string;
  fuelType: FuelType;
  /** An exact decimal. */
  tankLitres: string;
}

export interface CompanyVehicle extends CompanyVehicleFields {
  id: string;
}

/** `ab-1234 rb` and `AB 1234 RB` have the same key. */
export function getPlateKey(plate: string): string {
  return plate.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
}
