import { createPairingCode } from '../access/pairing-codes.ts';
import { runStationCommand } from './station-command.ts';

const USAGE = 'npm run terminal:pair -- "<station id or name>" "<terminal name>"';

await runStationCommand(USAGE, async ({ station, name }, dependencies) => {
  const terminal = { stationId: station.id, terminalName: name };
  const { code, expiresAt } = await createPairingCode(terminal, dependencies);
  console.log(`Pairing code for ${name} at ${station.name}: ${code}`);
  console.log(`It works once, until ${expiresAt.toISOString()}.`);
});
