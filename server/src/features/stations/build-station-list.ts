import { hash } from 'node:crypto';
import { uniq } from 'es-toolkit';
import { parseOpeningHours } from '../../documents/opening-hours.ts';
import type { Services } from '../../services.ts';
import type { StationRow } from '../../tables/stations.ts';
import type { StationList } from './contract.ts';

// The database's own collation may sort accents and lower case last.
const collator = new Intl.Collator('fr', { sensitivity: 'base', numeric: true });

function compareByCityAndName(first: StationRow, second: StationRow): number {
  return collator.compare(first.city, second.city) || collator.compare(first.name, second.name);
}

export async function buildStationList({ database, config }: Services): Promise<StationList> {
  const rows = await database<StationRow>('stations').where({ active: true }).orderBy('id');
  const hoursTexts = uniq(rows.map((row) => row.openingHours));
  const content = {
    timeZone: config.network.timeZone,
    openingHours: hoursTexts.map((text) => ({ text, week: parseOpeningHours(text) })),
    items: rows.sort(compareByCityAndName).map((row) => ({
      id: row.id,
      name: row.name,
      city: row.city,
      lat: Number(row.lat),
      lng: Number(row.lng),
      openingHoursIndex: hoursTexts.indexOf(row.openingHours),
      fuels: row.fuels,
      outOfStockFuels: row.outOfStockFuels,
    })),
  };
  return { version: hash('sha256', JSON.stringify(content), 'base64url'), ...content };
}
