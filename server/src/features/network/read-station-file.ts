import {
  COORDINATE_DECIMALS,
  MAX_FUEL_PRICE_UV,
  MAX_LATITUDE,
  MAX_LONGITUDE,
} from '@fuel-card/domain/network-limits';
import { MAX_NAME_LENGTH } from '@fuel-card/domain/profile';
import { memoize } from 'es-toolkit';
import {
  acceptCell,
  createDecimalParser,
  createIdentifierParser,
  createTextParser,
  parseAmountCell,
  refuseCell,
  type Cell,
  type CellParser,
} from '../../documents/import/cells.ts';
import type { ImportRequest } from '../../documents/import/contract.ts';
import { readImport, type ImportResult } from '../../documents/import/read-import.ts';
import type { PriceField, StationImportField } from './contract.ts';
import { getIdentityKey, type StationIdentity } from './match-stations.ts';
import { MAX_CODE_LENGTH, parseHoursForStorage } from './stations.ts';

/** A spreadsheet's number format may write a western longitude as `(4.02)` or `4.02-`. */
const ACCOUNTING_NEGATIVE = /^\((.+)\)$|^(.+)-$/;

/** The field of an empty cell is absent. */
export interface StationFileRow extends StationIdentity, Partial<Record<PriceField, number>> {
  openingHours?: string;
}

function createCoordinateParser(maxDegrees: number): CellParser<number> {
  const parseDegrees = createDecimalParser({
    min: -maxDegrees,
    max: maxDegrees,
    decimalCount: COORDINATE_DECIMALS,
  });
  return (cell, format) => {
    const result = parseDegrees(String(cell).replace(ACCOUNTING_NEGATIVE, '-$1$2'), format);
    return result.isValid ? acceptCell(Number(result.value)) : result;
  };
}

const parsePriceCell: CellParser<number> = (cell, format) => {
  const result = parseAmountCell(cell, format);
  const isOutOfRange = result.isValid && (result.value < 1 || result.value > MAX_FUEL_PRICE_UV);
  return isOutOfRange ? refuseCell('out_of_range') : result;
};

function listPriceHeaders(fuelNames: string[]): string[] {
  return fuelNames.flatMap((name) => [
    `prix ${name}`,
    `${name} price`,
    `price ${name}`,
    `${name} price uv`,
    name,
  ]);
}

export function readStationFile(
  request: ImportRequest<StationImportField>,
): Promise<ImportResult<StationFileRow>> {
  const rowNumbersByIdentity = new Map<string, number>();
  return readImport<StationFileRow>(request, {
    fields: {
      name: {
        headers: ['nom', 'name', 'nom de la station', 'nom station', 'station name', 'station'],
        isRequired: true,
        parse: createTextParser(MAX_NAME_LENGTH),
      },
      city: {
        headers: ['ville', 'city', 'town', 'commune', 'localité'],
        isRequired: true,
        parse: createTextParser(MAX_NAME_LENGTH),
      },
      lat: {
        headers: ['latitude', 'lat'],
        isRequired: true,
        parse: createCoordinateParser(MAX_LATITUDE),
      },
      lng: {
        headers: ['longitude', 'lng', 'lon', 'long'],
        isRequired: true,
        parse: createCoordinateParser(MAX_LONGITUDE),
      },
      openingHours: {
        headers: [
          'horaires',
          'horaire',
          'horaires d’ouverture',
          'heures d’ouverture',
          'opening hours',
          'hours',
        ],
        // Parsing is slow, and a file repeats a few schedules.
        parse: memoize((cell: Cell) => parseHoursForStorage(String(cell))),
      },
      petrolPriceUv: {
        headers: listPriceHeaders(['essence', 'petrol', 'super', 'gasoline']),
        parse: parsePriceCell,
      },
      dieselPriceUv: {
        headers: listPriceHeaders(['gasoil', 'diesel', 'gazole', 'gazoil']),
        parse: parsePriceCell,
      },
      code: {
        headers: ['code station', 'station code', 'code'],
        parse: createIdentifierParser(MAX_CODE_LENGTH),
      },
    },
    findRowError(row) {
      const identityKey = getIdentityKey(row);
      const firstRowNumber = rowNumbersByIdentity.get(identityKey);
      if (firstRowNumber) return { problem: 'repeated_station', value: String(firstRowNumber) };
      rowNumbersByIdentity.set(identityKey, row.rowNumber);
      return undefined;
    },
  });
}
