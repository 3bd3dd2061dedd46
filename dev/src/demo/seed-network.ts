import { readFile } from 'node:fs/promises';
import type { Database } from '@fuel-card/server/platform/database/connection';
import { savePicture } from '@fuel-card/server/tables/pictures';
import { DEMO_OPERATORS } from './operators.ts';
import { DEMO_SHOP_ITEMS } from './shop-items.ts';
import { listDemoStations } from './stations.ts';

const POINTS_RULE = { pointsPerUvSpent: '0.01', uvPerPoint: '5', minConvert: 100 };

/** Returns the URL at which the server serves the picture. */
async function saveDemoPicture(database: Database, name: string): Promise<string> {
  return savePicture(database, await readFile(new URL(`pictures/${name}.png`, import.meta.url)));
}

export async function seedNetwork(database: Database): Promise<void> {
  await database('pointsRule').update(POINTS_RULE);
  await database('stations').insert(
    listDemoStations().map((station) => ({ ...station, fuels: JSON.stringify(station.fuels) })),
  );
  for (const { logo, ...operator } of Object.values(DEMO_OPERATORS)) {
    const logoUrl = logo && (await saveDemoPicture(database, logo));
    await database('mobileMoneyOperators').insert({ ...operator, logoUrl });
  }
  for (const { picture, ...item } of DEMO_SHOP_ITEMS) {
    const imageUrl = await saveDemoPicture(database, picture);
    await database('shopItems').insert({ ...item, imageUrl });
  }
}
