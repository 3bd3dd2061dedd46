import type { Database } from '@fuel-card/server/platform/database/connection';
import { DEMO_OPERATORS } from './operators.ts';
import { listDemoStations } from './stations.ts';

const POINTS_RULE = { pointsPerUvSpent: '0.01', uvPerPoint: '5', minConvert: 100 };

export async function seedNetwork(database: Database): Promise<void> {
  await database('pointsRule').update(POINTS_RULE);
  await database('mobileMoneyOperators').insert(Object.values(DEMO_OPERATORS));
  await database('stations').insert(
    listDemoStations().map((station) => ({ ...station, fuels: JSON.stringify(station.fuels) })),
  );
}
