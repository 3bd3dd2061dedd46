import { createApiClient, type ApiClient } from '@fuel-card/client/api-client';
import type { HolderApi, TerminalApi } from '@fuel-card/server/contract';
import type { Config } from '@fuel-card/server/platform/config';
import { connectDatabase, type Database } from '@fuel-card/server/platform/database/connection';
import { startServer } from '@fuel-card/server/start';
import type { StationRow } from '@fuel-card/server/tables/stations';
import { memoize } from 'es-toolkit';
import { getLocalUrl, LOOPBACK_ADDRESS } from '../../local-url.ts';
import { createReadyTerminal } from '../../ready-terminal.ts';
import { createStandIns, type StandIns } from '../../stand-ins/create-stand-ins.ts';

export type HolderClient = ApiClient<HolderApi>;

export type TerminalClient = ApiClient<TerminalApi> & { stationId: string };

export interface ReplayServer extends StandIns, AsyncDisposable {
  config: Config;
  database: Database;
  /** Sets the clock to `time`, unless it is already later. */
  advanceClockTo: (time: Date) => void;
  createHolderClient: (token?: string) => HolderClient;
  getTerminal: (stationName: string) => Promise<TerminalClient>;
}

/** The real server on a private port, with a clock that the caller moves through the past. */
export async function startReplayServer(config: Config, startTime: Date): Promise<ReplayServer> {
  let nowMs = startTime.getTime();
  const clock = { now: () => new Date(nowMs) };
  const database = connectDatabase(config.databaseUrl, { poolSize: 2 });
  const standIns = createStandIns(database, () => baseUrl);
  const server = await startServer({
    ...standIns,
    config: { ...config, host: LOOPBACK_ADDRESS, port: 0, logLevel: 'warn' },
    clock,
  });
  const baseUrl: string = getLocalUrl(LOOPBACK_ADDRESS, server.port);

  async function createTerminal(stationName: string): Promise<TerminalClient> {
    const station = await database<StationRow>('stations').where({ name: stationName }).first();
    if (!station) throw new Error(`No station is named ${stationName}`);
    const fields = { stationId: station.id, name: 'Pompe 2' };
    const { credential, stationId } = await createReadyTerminal(fields, server.services);
    return { ...createApiClient<TerminalApi>({ baseUrl, getToken: () => credential }), stationId };
  }

  return {
    ...standIns,
    config,
    database,
    advanceClockTo(time) {
      nowMs = Math.max(nowMs, time.getTime());
    },
    createHolderClient: (token) => createApiClient({ baseUrl, getToken: () => token }),
    getTerminal: memoize(createTerminal),
    async [Symbol.asyncDispose]() {
      await server.stop();
      await database.destroy();
    },
  };
}
