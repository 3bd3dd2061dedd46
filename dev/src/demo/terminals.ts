import { RefusalError } from '@fuel-card/domain/refusal';
import { registerTerminal } from '@fuel-card/server/access/terminal-access';
import type { Services } from '@fuel-card/server/services';
import type { StationRow } from '@fuel-card/server/tables/stations';
import { DEFAULT_STATION_NAME } from './stations.ts';

/** Without `stationId`, the terminal is at the default station, or else at any active one. */
export async function createReadyTerminal(
  { database, clock }: Services,
  stationId?: string,
): Promise<{ id: string; credential: string; stationId: string }> {
  const station = await database<StationRow>('stations')
    .where(stationId ? { id: stationId } : { active: true })
    .orderByRaw('name = ? desc, name', [DEFAULT_STATION_NAME])
    .first();
  if (!station) throw new RefusalError({ code: 'not_found', reason: 'unknown_station' });
  const fields = { stationId: station.id, name: 'Pompe 1', createdAt: clock.now() };
  return { ...(await registerTerminal(database, fields)), stationId: station.id };
}
