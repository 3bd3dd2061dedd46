import { isRefusal } from '@fuel-card/domain/refusal';
import { createAttendant } from '../access/attendants.ts';
import { ConfigError } from '../platform/config.ts';
import { runStationCommand } from './station-command.ts';

const USAGE = 'npm run supervisor:create -- "<station id or name>" "<full name>"';

await runStationCommand(USAGE, async ({ station, name }, dependencies) => {
  try {
    const supervisor = { stationId: station.id, name, role: 'supervisor' as const };
    const { temporaryPin } = await createAttendant(supervisor, dependencies);
    console.log(`Temporary PIN for ${name} at ${station.name}: ${temporaryPin}`);
    console.log('The terminal asks for a new PIN at the first sign-in.');
  } catch (error) {
    if (!isRefusal(error, 'conflict')) throw error;
    throw new ConfigError([`${station.name} already has an attendant named "${name}"`]);
  }
});
