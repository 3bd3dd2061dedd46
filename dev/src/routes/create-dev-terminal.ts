import { RefusalError } from '@fuel-card/domain/refusal';
import type { Services } from '@fuel-card/server/services';
import type { StationRow } from '@fuel-card/server/tables/stations';
import { DEFAULT_STATION_NAME } from '../demo/stations.ts';
import { createReadyTerminal } from '../ready-terminal.ts';

/** Without `stationId`, the terminal is at the default station, or else at any active one. */
export async function createDevTerminal(
  stationId: string | undefined,
  services: Services,
): ReturnType<typeof createReadyTerminal> {
  const station = await services
    .database<StationRow>('stations')
    .where(stationId ? { id: stationId } : { active: true })
    .orderByRaw('name = ? desc, name', [DEFAULT_STATION_NAME])
    .first();
  if (!station) throw new RefusalError({ code: 'not_found', reason: 'unknown_station' });
  return createReadyTerminal({ stationId: station.id, name: 'Pompe 1' }, services);
}
