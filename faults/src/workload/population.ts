import { randomUUID } from 'node:crypto';
import { createReadyTerminal, type ReadyTerminal } from '@fuel-card/dev/ready-terminal';
import { createSignedInHolders, type SignedInHolder } from '@fuel-card/dev/signed-in-holders';
import { addSeconds, DAY_SECONDS } from '@fuel-card/domain/time';
import { openStaffSession } from '@fuel-card/server/access/staff-access';
import { createStaffMember } from '@fuel-card/server/access/staff-accounts';
import type { BackOfficeApi, HolderApi, TerminalApi } from '@fuel-card/server/contract';
import type { CompanyCardChoice } from '@fuel-card/server/features/fuel/contract';
import type { Database } from '@fuel-card/server/platform/database/connection';
import type { Services } from '@fuel-card/server/services';
import { range } from 'es-toolkit';
import { UNSIGNED_OPERATOR_CODE } from '../gateway/adapter.ts';
import { createCaller, type Caller, type CallerOptions } from './caller.ts';
import { createCompanyDrivers, type CompanyDriver } from './companies.ts';

const HOT_CARD_COUNT = 8;
const COLD_CARD_COUNT = 1_000;
const STATION_COUNT = 16;
const TERMINALS_PER_STATION = 4;
const SHOP_ITEM_COUNT = 20;

export const DIESEL_PRICE_UV = 750;
export const OPERATOR_RATE_PERCENT = '2';
export const POINTS_RULE = { pointsPerUvSpent: '0.01', uvPerPoint: '5', minConvert: 5 };

export type Holder = SignedInHolder & Caller<HolderApi> & { company?: CompanyCardChoice };
export type Terminal = ReadyTerminal & Caller<TerminalApi>;

export interface Population {
  hotHolders: Holder[];
  coldHolders: Holder[];
  companyDrivers: CompanyDriver[];
  terminals: Terminal[];
  requester: Caller<BackOfficeApi>;
  approver: Caller<BackOfficeApi>;
  operators: { id: string }[];
  shopItems: { id: string; priceUv: number }[];
}

type Dependencies = Pick<Services, 'database' | 'config' | 'clock'>;

async function createTerminals(dependencies: Dependencies): Promise<ReadyTerminal[]> {
  const stations = range(STATION_COUNT).map((index) => ({
    id: randomUUID(),
    name: `Station ${index}`,
    city: 'Cotonou',
    lat: 6.4,
    lng: 2.4,
    fuels: JSON.stringify([{ fuelType: 'diesel', priceUv: DIESEL_PRICE_UV }]),
  }));
  await dependencies.database('stations').insert(stations);
  return Promise.all(
    stations.flatMap(({ id }) =>
      range(TERMINALS_PER_STATION).map((index) =>
        createReadyTerminal({ stationId: id, name: `Pump ${index}` }, dependencies),
      ),
    ),
  );
}

async function createFinanceToken(database: Database, fullName: string): Promise<string> {
  const identity = { email: `${randomUUID()}@example.com`, fullName, role: 'finance' as const };
  const staffId = await createStaffMember(database, identity, new Date());
  // Postdated, because the servers' fast clock would expire the session during a long run.
  return openStaffSession(database, staffId, addSeconds(new Date(), 30 * DAY_SECONDS));
}

export async function createPopulation(
  dependencies: Dependencies,
  callerOptions: CallerOptions,
): Promise<Population> {
  const { database } = dependencies;
  const operators = ['signed', UNSIGNED_OPERATOR_CODE].map((code) => ({
    id: randomUUID(),
    name: code,
    code,
    ratePercent: OPERATOR_RATE_PERCENT,
    minAmount: 100,
    maxAmount: 1_000_000,
  }));
  const shopItems = range(SHOP_ITEM_COUNT).map((index) => ({
    id: randomUUID(),
    name: `Item ${index}`,
    priceUv: 500 + index * 137,
    stock: 1_000_000,
  }));
  await database('mobileMoneyOperators').insert(operators);
  await database('shopItems').insert(shopItems);
  await database('pointsRule').update(POINTS_RULE);

  const holders = (await createSignedInHolders(dependencies, HOT_CARD_COUNT + COLD_CARD_COUNT)).map(
    (holder) => ({ ...holder, ...createCaller<HolderApi>(holder.token, callerOptions) }),
  );
  const hotHolders = holders.slice(0, HOT_CARD_COUNT);
  const coldHolders = holders.slice(HOT_CARD_COUNT);
  return {
    hotHolders,
    coldHolders,
    companyDrivers: await createCompanyDrivers(database, hotHolders, coldHolders),
    terminals: (await createTerminals(dependencies)).map((terminal) => ({
      ...terminal,
      ...createCaller<TerminalApi>(terminal.credential, callerOptions),
    })),
    requester: createCaller(await createFinanceToken(database, 'Koffi Mensah'), callerOptions),
    approver: createCaller(await createFinanceToken(database, 'Reine Agbo'), callerOptions),
    operators,
    shopItems,
  };
}
