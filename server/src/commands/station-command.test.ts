import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DEV_SETTINGS } from '@fuel-card/dev/dev-config';
import { expect, test } from '@jest/globals';
import { createStation } from '../../testing/fixtures.ts';
import { createTerminal } from '../../testing/fuel-fixtures.ts';
import { useTestServer } from '../../testing/test-server.ts';

// The commands read the system's clock.
const server = useTestServer({ now: new Date().toISOString() });

function runCommand(fileName, ...commandArguments) {
  const path = fileURLToPath(new URL(fileName, import.meta.url));
  const env = { ...process.env, ...DEV_SETTINGS, DATABASE_URL: server.config.databaseUrl };
  return promisify(execFile)(process.execPath, [path, ...commandArguments], { env });
}

test('terminal:pair prints a code that pairs a terminal', async () => {
  await createStation(server, { name: 'Bohicon Gare' });
  const { stdout } = await runCommand('create-pairing-code.ts', 'bohicon gare', 'Pump 1');
  const [code] = stdout.match(/\w{4}-\w{4}-\w{4}/);
  expect((await server.anonymous.post('/terminal/pair', { code })).status).toBe(200);
});

test("supervisor:create prints a supervisor's temporary PIN", async () => {
  const terminal = await createTerminal(server);
  const { stdout } = await runCommand('create-supervisor.ts', terminal.stationId, 'Rissi Bio');
  const [pin] = stdout.match(/\d{4}/);
  const { id } = await server
    .database('attendants')
    .where({ name: 'Rissi Bio', role: 'supervisor' })
    .first();
  const { body } = await terminal.post('/terminal/sign-in', { attendantId: id, pin });
  expect(body.reason).toBe('temporary_pin');
});

test("an ambiguous station name fails, with each station's id", async () => {
  const { id } = await createStation(server, { name: 'Centre', city: 'Parakou' });
  await createStation(server, { name: 'Centre', city: 'Ouidah' });
  await expect(runCommand('create-pairing-code.ts', 'Centre', 'Pump 1')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${id}  Parakou`),
  });
});
