import { nameSchema } from '../http/schemas.ts';
import { runDatabaseCommand } from '../platform/command.ts';
import { ConfigError, readConfig } from '../platform/config.ts';
import type { Database } from '../platform/database/connection.ts';
import { systemClock } from '../ports/clock.ts';
import type { Services } from '../services.ts';
import type { StationRow } from '../tables/stations.ts';

async function getStation(idOrName: string, database: Database): Promise<StationRow> {
  const stations = await database<StationRow>('stations').whereRaw(
    'lower(?) in (id::text, lower(name))',
    [idOrName.trim()],
  );
  const [station] = stations;
  if (!station) throw new ConfigError([`No station has the id or name "${idOrName}"`]);
  if (stations.length > 1) {
    throw new ConfigError([
      `Several stations are named "${idOrName}". Pass one of these ids:`,
      ...stations.map(({ id, city }) => `  ${id}  ${city}`),
    ]);
  }
  return station;
}

/** Runs a command whose two arguments are a station's id or name, and a new name. */
export function runStationCommand(
  usage: string,
  main: (
    input: { station: StationRow; name: string },
    dependencies: Pick<Services, 'database' | 'config' | 'clock'>,
  ) => Promise<void>,
): Promise<void> {
  return runDatabaseCommand(async (database) => {
    const [stationArgument, nameArgument, ...extraArguments] = process.argv.slice(2);
    const name = nameSchema.required().validate(nameArgument);
    if (!stationArgument || name.error || extraArguments.length > 0) {
      throw new ConfigError([`Usage: ${usage}`]);
    }
    const config = readConfig(process.env);
    const station = await getStation(stationArgument, database);
    await main({ station, name: name.value }, { database, config, clock: systemClock });
  });
}
