import { FUEL_NAMES } from '@fuel-card/domain/fuel';
import type { Language, Localized } from '@fuel-card/domain/language';
import type { VehicleRecord } from '@fuel-card/domain/vehicle';

const MOTORBIKE_NAMES: Localized<string> = { fr: 'Moto', en: 'Motorbike' };

/** Makes that are not written with just an initial capital. */
const IRREGULAR_MAKES = ['BMW', 'DS', 'GMC', 'LTI', 'McLaren', 'MG', 'SEAT', 'SRT', 'SsangYong'];

export function formatMake(make: string, language: Language): string {
  if (make === 'motorbike') return MOTORBIKE_NAMES[language];
  return (
    IRREGULAR_MAKES.find((name) => name.toLowerCase() === make) ??
    make.replace(/(?:^|[ -])./g, (initial) => initial.toUpperCase())
  );
}

export function formatModel(
  { make, model }: Pick<VehicleRecord, 'make' | 'model'>,
  language: Language,
): string {
  const makeName = formatMake(make, language);
  // Mazda3 and DS4 already hold their make.
  return model.startsWith(makeName) ? model : `${makeName} ${model}`;
}

/** Formats as `Toyota Corolla 2015`. */
export function formatVehicle(record: VehicleRecord, language: Language): string {
  return `${formatModel(record, language)} ${record.year}`;
}

/** Formats as `1.8 Hybrid · Petrol`. */
export function formatEngine({ trim, fuelType }: VehicleRecord, language: Language): string {
  const engine = language === 'fr' ? trim.replace('Hybrid', 'hybride') : trim;
  return `${engine} · ${FUEL_NAMES[language][fuelType]}`;
}
