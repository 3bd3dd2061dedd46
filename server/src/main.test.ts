import { fileURLToPath } from 'node:url';
import { DEV_SETTINGS } from '@fuel-card/dev/dev-config';
import { expect, test } from '@jest/globals';
import { runScript } from '../testing/run-script.ts';

test('with no settings, the server names each missing one and exits 1', async () => {
  const { exitCode, output } = await runScript('main.ts', {});
  expect(exitCode).toBe(1);
  expect(output.match(/^\w+(?= is required)/gm)).toEqual([
    'DATABASE_URL',
    'NETWORK_NAME',
    'NETWORK_COUNTRY',
    'NETWORK_CURRENCY',
    'NETWORK_TIME_ZONE',
    'SESSION_SECRET',
    'PIN_PEPPER',
    'PROVIDERS',
  ]);
});

test('the server names each method that the provider module lacks', async () => {
  const emptyModule = fileURLToPath(new URL('ports/sms-sender.ts', import.meta.url));
  const { output } = await runScript('main.ts', { ...DEV_SETTINGS, PROVIDERS: emptyModule });
  expect(output).toContain('does not export sms.send');
  expect(output).toContain('does not export mobileMoney.getStatus');
});
